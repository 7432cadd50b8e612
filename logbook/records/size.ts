import type {Logbook} from './logbook';
import {mergeLogbooks} from './merge';
import {purges} from './purge';

export const MEGABYTE = 1_000_000;

/** Android cannot read back a stored value of more than about 2 MB. */
export const MAX_LOGBOOK_BYTES = 1_800_000;

export class LogbookFullError extends Error {}

const MAX_BYTES_PER_CHARACTER = 3;

const bytesOf = (json: string): number => new TextEncoder().encode(json).length;

const fitsIn = (limit: number, logbook: Logbook): boolean => {
  const json = JSON.stringify(logbook);
  return (
    json.length * MAX_BYTES_PER_CHARACTER <= limit || bytesOf(json) <= limit
  );
};

/**
 * The logbook to store. When it is too large, deleted records are purged ahead
 * of time. If that is not enough, only a change that makes it smaller passes.
 */
export const withinSizeLimit = (after: Logbook, before: Logbook): Logbook => {
  if (fitsIn(MAX_LOGBOOK_BYTES, after)) {
    return after;
  }
  const purged = mergeLogbooks(
    after,
    purges(after, () => true),
  );
  if (
    !fitsIn(
      Math.max(MAX_LOGBOOK_BYTES, bytesOf(JSON.stringify(before))),
      purged,
    )
  ) {
    throw new LogbookFullError('The logbook would pass its size limit');
  }
  return purged;
};
