import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import * as v from 'valibot';
import {isDay} from '../days';

/** A moment in UTC as `toISOString` writes it, so instants compare as strings. */
export type Instant = string;

/** The most that a form takes in a one-line field. A backup may bring more. */
export const MAX_LINE_LENGTH = 200;

const ISO_INSTANT =
  /^\d{4}-\d\d-\d\d[T ]([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/;

const OWN_INSTANT = /T.{8}\.\d{3}Z$/;

// An edit is stamped after what it edits, and the year 10000 cannot be written.
const LAST_YEAR = '9999';
const INSTEAD_OF_LAST_YEAR = '9998-01-01T00:00:00.000Z';

const LEADING_UUID = /^[0-9a-f-]{36}/i;

// Parsing is slow, and a launch meets hundreds that are in our own form already.
const inOwnForm = (iso: string): string => {
  if (iso.startsWith(LAST_YEAR)) {
    return INSTEAD_OF_LAST_YEAR;
  }
  if (OWN_INSTANT.test(iso)) {
    return iso;
  }
  const moment = parseISO(iso);
  return isValid(moment) ? moment.toISOString() : '';
};

/** A uuid is the same in either letter case. */
const idUpTo = (maxLength: number): v.GenericSchema<string> =>
  v.pipe(
    v.string(),
    v.nonEmpty(),
    v.maxLength(maxLength),
    v.transform(value =>
      LEADING_UUID.test(value) ? value.toLowerCase() : value,
    ),
  );

const MAX_ID_LENGTH = 100;

export const id = idUpTo(MAX_ID_LENGTH);

/** Also a rule's, which is its document's id and `:365`. */
export const anyId = idUpTo(MAX_ID_LENGTH + ':365'.length);

export const day = v.pipe(v.string(), v.trim(), v.check(isDay));

export const instant = v.pipe(
  v.string(),
  v.trim(),
  v.regex(ISO_INSTANT),
  v.transform(inOwnForm),
  v.check(iso => isDay(iso.slice(0, 10))),
);

/** Text that is empty when absent. Only the logbook's size bounds it. */
export const text = v.optional(v.pipe(v.string(), v.trim()), '');

/** An emoji is one character, though JavaScript counts two. */
export const textUpTo = (maxLength: number): v.GenericSchema<string> =>
  v.pipe(
    v.string(),
    v.trim(),
    v.check(
      value =>
        value.length <= maxLength ||
        [...value.slice(0, 2 * maxLength + 1)].length <= maxLength,
    ),
  );

/** What every record carries so that two copies of it can be merged. */
export const stamp = {
  id,
  updatedAt: instant,
  deleted: v.optional(v.boolean(), false),
};
