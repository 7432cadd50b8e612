import {type Day, plusMonths} from '../days';
import {endsOnBoard, leavesEndEmpty} from './cellDates';
import type {Cell} from './cells';
import {saysOnBoard} from './cellWords';
import type {Entry, ReportProblem} from './entries';
import type {ProblemReason} from './types';

export interface DateContext {
  today: Day;
  /** A cell's dates in the file's order. One that the order cannot read is undefined. */
  daysIn(cell: Cell): (Day | undefined)[];
  /** The file's latest sign-on up to today. */
  latestSignOn?: Day;
}

interface ServiceDates {
  signOn: Day;
  signOff?: Day;
}

const EARLIEST_YEAR = 1950;
const MOST_YEARS_AHEAD = 3;
/** After so long, an empty sign-off was forgotten. */
const LONGEST_OPEN_MONTHS = 18;

const yearOf = (day: Day): number => parseInt(day, 10);

const problemOf = (
  day: Day | undefined,
  today: Day,
  signOn?: Day,
): ProblemReason | undefined => {
  if (!day) {
    return 'notADate';
  }
  if (
    yearOf(day) < EARLIEST_YEAR ||
    yearOf(day) > yearOf(today) + MOST_YEARS_AHEAD
  ) {
    return 'impossibleYear';
  }
  return signOn && day < signOn ? 'beforeSignOn' : undefined;
};

const onlyDayIn = (cell: Cell, {daysIn}: DateContext): Day | undefined => {
  const days = daysIn(cell);
  return days.length === 1 ? days[0] : undefined;
};

/** A sign-off as it is written: a day, words for "on board", nothing, or something unreadable. */
type Ending = {day?: Day} | 'onBoard' | 'empty';

const endingOf = (
  {cells: {period, signOff}}: Entry,
  context: DateContext,
): Ending => {
  if (period) {
    const days = context.daysIn(period);
    if (days.length === 1 && endsOnBoard(period.text)) {
      return 'onBoard';
    }
    return days.length === 1 && leavesEndEmpty(period.text)
      ? 'empty'
      : {day: days[1]};
  }
  if (!signOff) {
    return 'empty';
  }
  return !signOff.day && saysOnBoard(signOff.text)
    ? 'onBoard'
    : {day: onlyDayIn(signOff, context)};
};

const couldStillBeOpen = (
  signOn: Day,
  {today, latestSignOn = signOn}: DateContext,
): boolean =>
  signOn >= latestSignOn && plusMonths(signOn, LONGEST_OPEN_MONTHS) >= today;

/** Gives nothing, and reports why, unless both ends of the contract are clear. */
export const readServiceDates = (
  entry: Entry,
  context: DateContext,
  report: ReportProblem,
): ServiceDates | undefined => {
  const {cells, headings} = entry;
  const inOneCell = headings.period !== undefined;
  const signOn = cells.period
    ? context.daysIn(cells.period)[0]
    : cells.signOn && onlyDayIn(cells.signOn, context);
  const startProblem =
    cells.period || cells.signOn ? problemOf(signOn, context.today) : 'missing';
  if (!signOn || startProblem) {
    report(inOneCell ? 'period' : 'signOn', startProblem ?? 'notADate');
    return undefined;
  }
  const ending = endingOf(entry, context);
  const endField = inOneCell ? 'period' : 'signOff';
  const isLeftOpen =
    ending === 'empty' &&
    headings[endField] !== undefined &&
    couldStillBeOpen(signOn, context);
  if (ending === 'onBoard' || isLeftOpen) {
    return {signOn};
  }
  if (ending === 'empty') {
    report(endField, 'missing');
    return undefined;
  }
  const endProblem = problemOf(ending.day, context.today, signOn);
  if (endProblem) {
    report(endField, endProblem);
    return undefined;
  }
  return {signOn, signOff: ending.day};
};

export const readPlannedEnd = (
  {cells}: Entry,
  signOn: Day,
  context: DateContext,
  report: ReportProblem,
): Day | undefined => {
  if (!cells.plannedEnd) {
    return undefined;
  }
  const day = onlyDayIn(cells.plannedEnd, context);
  const problem = problemOf(day, context.today, signOn);
  if (problem) {
    report('plannedEnd', problem);
    return undefined;
  }
  return day;
};
