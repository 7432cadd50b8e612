import type {Day} from '../days';
import {groupBy} from '../groupBy';
import {memoised} from '../memoised';
import type {Contract} from '../records/contract';
import type {CountingMethod} from '../records/preferences';
import {plainWords, tidy} from '../text';
import {type ContractFields, newestFirst} from './contracts';
import {
  creditedDays,
  inMonthsAndDays,
  type MonthsAndDays,
} from './monthsAndDays';
import {totalDays} from './periods';
import {recogniseRank} from './ranks';
import {periodsAtSea} from './seaDays';
import {recogniseVesselType} from './vesselTypes';

interface SeaTime {
  seaDays: number;
  length: MonthsAndDays;
}

export interface SeaTimeGroup extends SeaTime {
  /** As the latest contract spells it, and empty where nothing was entered. */
  name: string;
}

export type Grouping = 'rank' | 'vesselType' | 'flag' | 'company';

const plainWordsOf = memoised(plainWords);

/** Contracts with the same key are one group. */
export const GROUP_KEYS: Record<Grouping, (contract: Contract) => unknown> = {
  rank: ({rank}) => recogniseRank(rank) ?? plainWordsOf(rank),
  vesselType: ({vesselType}) =>
    recogniseVesselType(vesselType) ?? plainWordsOf(vesselType),
  flag: ({flag}) => flag,
  company: ({company}) => plainWordsOf(company),
};

export const seaTimeOf = (
  contracts: ContractFields[],
  method: CountingMethod,
  today: Day,
): SeaTime => {
  const periods = periodsAtSea(contracts, today);
  return {
    seaDays: totalDays(periods),
    length: inMonthsAndDays(creditedDays(periods, method)),
  };
};

/** The longest first. */
export const seaTimeBy = (
  grouping: Grouping,
  contracts: Contract[],
  method: CountingMethod,
  today: Day,
): SeaTimeGroup[] => {
  const groups = groupBy(newestFirst(contracts), GROUP_KEYS[grouping]);
  return [...groups.values()]
    .map(members => ({
      name: tidy(members[0][grouping]),
      ...seaTimeOf(members, method, today),
    }))
    .filter(group => group.seaDays > 0)
    .sort((a, b) => b.seaDays - a.seaDays);
};
