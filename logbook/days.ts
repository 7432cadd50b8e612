import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {formatISO} from 'date-fns/formatISO';
import {memoised} from './memoised';

/**
 * A calendar day as `yyyy-MM-dd`. It is never an instant, so it is the same in
 * every time zone, and days compare and sort as strings.
 */
export type Day = string;

/** The day that it is on this device at the given moment. */
export const dayOf = (moment: Date): Day =>
  formatISO(moment, {representation: 'date'});

// As `parseISO` gives it, in a fraction of the time.
const startOf = (day: Day): Date => {
  const parts = day.split('-');
  return new Date(Number(parts[0]), Number(parts[1]) - 1, Number(parts[2]));
};

/** The moment when this device's clock shows the hour on that day. */
export const localTimeOn = (day: Day, hour: number): Date => {
  const moment = startOf(day);
  moment.setHours(hour);
  return moment;
};

/** For checking and printing a day in UTC, where no day was ever skipped. */
export const utcNoonOn = (day: Day): Date => new Date(`${day}T12:00:00Z`);

// The pattern bounds the month, since Hermes's Date would roll a 13th over.
export const isDay = (text: string): boolean =>
  /^[1-9]\d{3}-(0[1-9]|1[0-2])-[0-3]\d$/.test(text) &&
  utcNoonOn(text).getUTCDate() === Number(text.slice(8));

// Totals ask about the same few hundred days over and over, and parsing is slow.
const dayNumberOf = memoised((day: Day) =>
  differenceInCalendarDays(startOf(day), new Date(2000, 0)),
);

export const daysBetween = (from: Day, to: Day): number =>
  dayNumberOf(to) - dayNumberOf(from);

export const plusDays = (day: Day, days: number): Day =>
  dayOf(addDays(startOf(day), days));

/** Ends on the last day of a month that is too short. */
export const plusMonths = (day: Day, months: number): Day =>
  dayOf(addMonths(startOf(day), months));

/**
 * The last day of so many whole months that begin on `from`: the eve of the same
 * date, or the end of a month that has no such date.
 */
export const lastDayOfMonths = (from: Day, months: number): Day => {
  const later = plusMonths(from, months);
  return later.slice(8) === from.slice(8) ? plusDays(later, -1) : later;
};

/** True also when either day is missing. */
export const inOrder = (first?: Day, second?: Day): boolean =>
  !first || !second || first <= second;

/** A date field holds whatever was typed until that is a day. */
export const asDay = (text: string | undefined): Day | undefined =>
  text && isDay(text) ? text : undefined;
