import type {Day} from '../days';
import type {Contract} from '../records/contract';
import type {ContractFields} from './contracts';
import {
  ALL_TIME,
  mergePeriods,
  overlapOf,
  type Period,
  totalDays,
} from './periods';

/** Only days up to today count, so a planned contract has none yet. */
export const servedPeriod = (
  {signOn, signOff}: ContractFields,
  today: Day,
  within: Period = ALL_TIME,
): Period | undefined =>
  overlapOf(
    {from: signOn, to: signOff && signOff < today ? signOff : today},
    within,
  );

/** The time at sea with no day in it twice. */
export const periodsAtSea = (
  contracts: (ContractFields & {deleted?: boolean})[],
  today: Day,
  within?: Period,
): Period[] =>
  mergePeriods(
    contracts
      .filter(({deleted}) => !deleted)
      .flatMap(contract => servedPeriod(contract, today, within) ?? []),
  );

export const totalSeaDays = (
  contracts: Contract[],
  today: Day,
  within?: Period,
): number => totalDays(periodsAtSea(contracts, today, within));
