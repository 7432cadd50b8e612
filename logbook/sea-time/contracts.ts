import {type Day, daysBetween} from '../days';
import type {Contract} from '../records/contract';
import {compareText, fold} from '../text';
import {daysIn, overlapOf, type Period} from './periods';

/** What the user types about a contract. */
export type ContractFields = Omit<Contract, 'id' | 'updatedAt' | 'deleted'>;

type ContractDates = Pick<Contract, 'signOn' | 'signOff' | 'plannedEnd'>;

type Phase = 'planned' | 'ongoing' | 'finished';

export const phaseOf = (
  {signOn, signOff}: ContractDates,
  today: Day,
): Phase => {
  if (signOn > today) {
    return 'planned';
  }
  return signOff && signOff <= today ? 'finished' : 'ongoing';
};

/** Still open past its planned end: the sign-off may have been forgotten. */
export const isOverdue = (
  {signOff, plannedEnd}: ContractDates,
  today: Day,
): boolean => !signOff && plannedEnd !== undefined && plannedEnd < today;

/** An open contract that is overdue, or that a later one has already followed. */
export const forgottenSignOff = (
  contracts: Contract[],
  today: Day,
): Contract | undefined =>
  contracts.find(
    contract =>
      isOverdue(contract, today) ||
      (!contract.signOff &&
        contracts.some(
          ({signOn}) => contract.signOn < signOn && signOn <= today,
        )),
  );

export const progressPercent = (
  contract: ContractDates,
  today: Day,
): number | undefined => {
  const {signOn, plannedEnd} = contract;
  if (
    !plannedEnd ||
    plannedEnd < signOn ||
    phaseOf(contract, today) !== 'ongoing'
  ) {
    return undefined;
  }
  const share =
    daysBetween(signOn, today) / daysIn({from: signOn, to: plannedEnd});
  return Math.min(100, Math.round(share * 100));
};

/** The days that a contract has taken or is expected to take. */
export const bookedPeriod = (
  {signOn, signOff, plannedEnd}: ContractDates,
  today: Day,
): Period => {
  const expectedEnd = plannedEnd ?? signOn;
  return {
    from: signOn,
    to: signOff ?? (expectedEnd > today ? expectedEnd : today),
  };
};

export const contractsWithin = (
  contracts: Contract[],
  period: Period,
  today: Day,
): Contract[] =>
  contracts.filter(contract =>
    overlapOf(bookedPeriod(contract, today), period),
  );

export const newestFirst = (contracts: Contract[]): Contract[] =>
  [...contracts].sort((a, b) => compareText(b.signOn, a.signOn));

/** The latest contract on each ship, the latest ship first. */
export const shipsSailed = (contracts: Contract[]): Contract[] => {
  const byName = new Map<string, Contract>();
  for (const contract of newestFirst(contracts)) {
    const name = fold(contract.vesselName);
    byName.set(name, byName.get(name) ?? contract);
  }
  return [...byName.values()];
};
