import {differenceInCalendarMonths} from 'date-fns/differenceInCalendarMonths';
import {
  type Day,
  daysBetween,
  lastDayOfMonths,
  localTimeOn,
  plusDays,
} from '../days';
import {memoised} from '../memoised';
import type {CountingMethod} from '../records/preferences';
import {type Period, totalDays} from './periods';

export const DAYS_IN_MONTH = 30;

export interface MonthsAndDays {
  months: number;
  days: number;
}

export const inMonthsAndDays = (days: number): MonthsAndDays => ({
  months: Math.floor(days / DAYS_IN_MONTH),
  days: days % DAYS_IN_MONTH,
});

const wholeMonths = (from: Day, to: Day): number => {
  const months = differenceInCalendarMonths(
    localTimeOn(plusDays(to, 1), 12),
    localTimeOn(from, 12),
  );
  return lastDayOfMonths(from, months) <= to ? months : months - 1;
};

// A breakdown asks about the same period under its rank, its type and its flag.
const calendarCredit = memoised((period: `${Day}/${Day}`): number => {
  const [from, to] = period.split('/');
  const months = wholeMonths(from, to);
  return (
    months * DAYS_IN_MONTH + daysBetween(lastDayOfMonths(from, months), to)
  );
});

/**
 * Service in days at 30 to a month. The calendar method (UK MCA) credits each
 * whole calendar month as one month, however long; the thirty-day method (US
 * Coast Guard) takes the days as they are.
 */
export const creditedDays = (
  periods: Period[],
  method: CountingMethod,
): number =>
  method === 'thirtyDay'
    ? totalDays(periods)
    : periods.reduce(
        (sum, {from, to}) => sum + calendarCredit(`${from}/${to}`),
        0,
      );
