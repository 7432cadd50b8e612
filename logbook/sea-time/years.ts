import {type Day, plusDays} from '../days';
import type {Contract} from '../records/contract';
import type {YearStart} from '../records/preferences';
import {earningsWithin} from './earnings';
import type {Period} from './periods';
import {servedPeriod} from './seaDays';

const MOST_YEARS_AWAY = 100;

/** A year is known by the calendar year in which it starts. */
export const yearOf = (day: Day, start: YearStart): number =>
  Number(day.slice(0, 4)) - (day.slice(5) < start ? 1 : 0);

export const yearPeriod = (year: number, start: YearStart): Period => ({
  from: `${year}-${start}`,
  to: plusDays(`${year + 1}-${start}`, -1),
});

/** "2026" for a calendar year, and "2026/27" for any other. */
export const yearName = (year: number, start: YearStart): string =>
  start === '01-01' ? String(year) : `${year}/${String(year + 1).slice(2)}`;

/** The years with a sign-on, a day at sea or an advance, the latest first. */
export const yearsOf = (
  contracts: Contract[],
  start: YearStart,
  today: Day,
): number[] => {
  const thisYear = yearOf(today, start);
  const years = new Set<number>();
  for (const contract of contracts) {
    const last = yearOf(
      servedPeriod(contract, today)?.to ?? contract.signOn,
      start,
    );
    for (let year = yearOf(contract.signOn, start); year <= last; year++) {
      years.add(year);
    }
    if (contract.signOn > today && earningsWithin(contract, today)) {
      years.add(thisYear);
    }
  }
  // A backup can bring any year at all.
  return [...years]
    .filter(year => Math.abs(year - thisYear) <= MOST_YEARS_AWAY)
    .sort((a, b) => b - a);
};
