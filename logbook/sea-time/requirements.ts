import type {Contract} from '../records/contract';
import type {CountingMethod} from '../records/preferences';
import {
  creditedDays,
  DAYS_IN_MONTH,
  inMonthsAndDays,
  type MonthsAndDays,
} from './monthsAndDays';
import type {Period} from './periods';
import {periodsAtSea} from './seaDays';

/** So many months of the service that `counts` picks out. */
export interface Requirement {
  months: number;
  counts(contract: Contract): boolean;
}

export interface RouteProgress {
  isMet: boolean;
  served: MonthsAndDays;
  toGo: MonthsAndDays;
  percent: number;
}

/** The progress of whichever requirement has the most to go, or else of the first. Shared days count once. */
export const routeProgress = (
  requirements: Requirement[],
  contracts: Contract[],
  method: CountingMethod,
  within: Period,
): RouteProgress => {
  const [{needed, served, toGo}] = requirements
    .map(({months, counts}) => ({
      needed: months * DAYS_IN_MONTH,
      served: creditedDays(
        periodsAtSea(contracts.filter(counts), within.to, within),
        method,
      ),
    }))
    .map(days => ({...days, toGo: Math.max(0, days.needed - days.served)}))
    .sort((a, b) => b.toGo - a.toGo);
  return {
    isMet: toGo === 0,
    served: inMonthsAndDays(served),
    toGo: inMonthsAndDays(toGo),
    percent: Math.min(100, Math.floor((100 * served) / needed)),
  };
};
