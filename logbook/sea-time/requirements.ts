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

/** The progress of whichever requirement has the most to go. Shared days count once. */
export const routeProgress = (
  requirements: Requirement[],
  contracts: Contract[],
  method: CountingMethod,
  within: Period,
): RouteProgress => {
  const [{needed, served}] = requirements
    .map(({months, counts}) => ({
      needed: months * DAYS_IN_MONTH,
      served: creditedDays(
        periodsAtSea(contracts.filter(counts), within.to, within),
        method,
      ),
    }))
    .sort((a, b) => b.needed - b.served - (a.needed - a.served));
  return {
    isMet: served >= needed,
    served: inMonthsAndDays(served),
    toGo: inMonthsAndDays(Math.max(0, needed - served)),
    percent: Math.min(100, Math.floor((100 * served) / needed)),
  };
};
