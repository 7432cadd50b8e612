import {type Day, plusDays, plusMonths} from '../days';
import type {Contract} from '../records/contract';
import type {CountingMethod} from '../records/profile';
import {
  creditedDays,
  DAYS_IN_MONTH,
  inMonthsAndDays,
  type MonthsAndDays,
} from './monthsAndDays';
import {periodsAtSea} from './seaDays';

/** The two sea-service routes of the STCW Code, section A-I/11. */
const ROUTES = {
  fiveYears: {monthsNeeded: 12, withinMonths: 60},
  sixMonths: {monthsNeeded: 3, withinMonths: 6},
};

export interface RouteProgress {
  isMet: boolean;
  served: MonthsAndDays;
  toGo: MonthsAndDays;
  percent: number;
}

export const revalidationProgress = (
  route: keyof typeof ROUTES,
  contracts: Contract[],
  method: CountingMethod,
  today: Day,
): RouteProgress => {
  const {monthsNeeded, withinMonths} = ROUTES[route];
  const from = plusDays(plusMonths(today, -withinMonths), 1);
  const served = creditedDays(
    periodsAtSea(contracts, today, {from, to: today}),
    method,
  );
  const needed = monthsNeeded * DAYS_IN_MONTH;
  return {
    isMet: served >= needed,
    served: inMonthsAndDays(served),
    toGo: inMonthsAndDays(Math.max(0, needed - served)),
    percent: Math.min(100, Math.floor((100 * served) / needed)),
  };
};
