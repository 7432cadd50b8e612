import type {Day} from '../days';
import type {Contract} from '../records/contract';
import type {CountingMethod} from '../records/profile';
import {fold, tidy} from '../text';
import {newestFirst} from './contracts';
import {
  creditedDays,
  inMonthsAndDays,
  type MonthsAndDays,
} from './monthsAndDays';
import {totalDays} from './periods';
import {periodsAtSea} from './seaDays';

interface SeaTime {
  seaDays: number;
  length: MonthsAndDays;
}

export interface SeaTimeGroup extends SeaTime {
  /** As the latest contract spells it, and empty where nothing was entered. */
  name: string;
}

export type Grouping = 'rank' | 'vesselType' | 'flag';

export const seaTimeOf = (
  contracts: Contract[],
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
  const groups = new Map<string, Contract[]>();
  for (const contract of newestFirst(contracts)) {
    const key = fold(contract[grouping]);
    const members = groups.get(key) ?? [];
    members.push(contract);
    groups.set(key, members);
  }
  return [...groups.values()]
    .map(members => ({
      name: tidy(members[0][grouping]),
      ...seaTimeOf(members, method, today),
    }))
    .filter(group => group.seaDays > 0)
    .sort((a, b) => b.seaDays - a.seaDays);
};
