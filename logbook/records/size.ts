import {memoised} from '../memoised';
import type {Logbook} from './logbook';
import {mergeLogbooks} from './merge';
import {purges} from './purge';

export const MEGABYTE = 1_000_000;

/** Android cannot read back a stored value of more than about 2 MB. */
export const MAX_LOGBOOK_BYTES = 1_800_000;

export class LogbookFullError extends Error {}

// A list never changes in place, so an edit measures only the list that it touches.
const bytesOfPart = memoised(
  (part: object) => new TextEncoder().encode(JSON.stringify(part)).length,
  new WeakMap(),
);

const bytesOf = (logbook: Logbook): number =>
  Object.values(logbook).reduce((sum, part) => sum + bytesOfPart(part), 0);

/**
 * The logbook to store. When it is too large, deleted records are purged ahead
 * of time. If that is not enough, only a change that makes it smaller passes.
 */
export const withinSizeLimit = (after: Logbook, before: Logbook): Logbook => {
  if (bytesOf(after) <= MAX_LOGBOOK_BYTES) {
    return after;
  }
  const purged = mergeLogbooks(
    after,
    purges(after, () => true),
  );
  if (bytesOf(purged) > Math.max(MAX_LOGBOOK_BYTES, bytesOf(before))) {
    throw new LogbookFullError('The logbook would pass its size limit');
  }
  return purged;
};
