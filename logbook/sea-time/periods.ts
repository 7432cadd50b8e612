import {type Day, daysBetween} from '../days';
import {compareText} from '../text';

/** Both ends are part of it. */
export interface Period {
  from: Day;
  to: Day;
}

export const ALL_TIME: Period = {from: '1000-01-01', to: '9999-12-31'};

export const daysIn = ({from, to}: Period): number => daysBetween(from, to) + 1;

export const totalDays = (periods: Period[]): number =>
  periods.reduce((sum, period) => sum + daysIn(period), 0);

export const overlapOf = (a: Period, b: Period): Period | undefined => {
  const from = a.from > b.from ? a.from : b.from;
  const to = a.to < b.to ? a.to : b.to;
  return from <= to ? {from, to} : undefined;
};

/** Joins periods that overlap or follow one another without a day ashore. */
export const mergePeriods = (periods: Period[]): Period[] => {
  const merged: Period[] = [];
  for (const period of [...periods].sort((a, b) =>
    compareText(a.from, b.from),
  )) {
    const last = merged.at(-1);
    if (!last || daysBetween(last.to, period.from) > 1) {
      merged.push({...period});
    } else if (period.to > last.to) {
      last.to = period.to;
    }
  }
  return merged;
};
