import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import * as v from 'valibot';
import {isDay} from '../days';

/** A moment in UTC as `toISOString` writes it, so instants compare as strings. */
export type Instant = string;

export const MAX_LINE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 2000;

const ISO_INSTANT =
  /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/;

const OWN_INSTANT = /\.\d{3}Z$/;

// Parsing is slow, and a launch meets hundreds that are in our own form already.
const inOwnForm = (iso: string): string => {
  if (OWN_INSTANT.test(iso)) {
    return iso;
  }
  const moment = parseISO(iso);
  return isValid(moment) ? moment.toISOString() : '';
};

export const id = v.pipe(v.string(), v.nonEmpty(), v.maxLength(100));

export const day = v.pipe(v.string(), v.trim(), v.check(isDay));

export const instant = v.pipe(
  v.string(),
  v.trim(),
  v.regex(ISO_INSTANT),
  v.transform(inOwnForm),
  v.check(iso => isDay(iso.slice(0, 10))),
);

/** Text that is empty when absent. */
export const text = (
  maxLength: number = MAX_LINE_LENGTH,
): v.OptionalSchema<v.GenericSchema<string>, ''> =>
  v.optional(v.pipe(v.string(), v.trim(), v.maxLength(maxLength)), '');

/** What every record carries so that two copies of it can be merged. */
export const stamp = {
  id,
  updatedAt: instant,
  deleted: v.optional(v.boolean(), false),
};
