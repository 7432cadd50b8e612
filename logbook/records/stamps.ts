import * as v from 'valibot';
import {anyId, instant, type Instant} from './fields';

export interface Stamped {
  id: string;
  updatedAt: Instant;
  deleted: boolean;
}

export const tombstoneSchema = v.object({
  id: anyId,
  updatedAt: instant,
  deleted: v.literal(true),
  purged: v.literal(true),
});

/** What remains of a deleted record once its content has been purged. */
export type Tombstone = v.InferOutput<typeof tombstoneSchema>;

export const tombstoneOf = (record: Omit<Stamped, 'deleted'>): Tombstone => ({
  id: record.id,
  updatedAt: record.updatedAt,
  deleted: true,
  purged: true,
});

export const isTombstone = (record: object): record is Tombstone =>
  'purged' in record;

export const live = <T extends Stamped>(
  records: readonly T[],
): Exclude<T, Tombstone>[] =>
  records.filter((record): record is Exclude<T, Tombstone> => !record.deleted);

/** Ship's clocks get set back, yet an edit must outrank what it edits. */
export const stampAfter = (previous: Instant | undefined, now: Date): Instant =>
  new Date(
    Math.max(now.getTime(), previous ? Date.parse(previous) + 1 : 0),
  ).toISOString();

export const edited = <T extends {updatedAt: Instant}>(
  record: T,
  changes: Partial<T>,
  now: Date,
): T => ({...record, ...changes, updatedAt: stampAfter(record.updatedAt, now)});

/**
 * What an edit of the shown record starts from. Sync may have changed or even
 * deleted it while its form was open, and the edit must outrank that too.
 */
export const latestCopy = <T extends Stamped>(
  shown: T,
  records: (T | Tombstone)[],
): T => {
  const stored = records.find(record => record.id === shown.id) ?? shown;
  return {
    ...(isTombstone(stored) ? shown : stored),
    updatedAt: stored.updatedAt,
    deleted: false,
  };
};

/** The record to save for a form's changes, and none if there is nothing to change or revive. */
export const editsOnLatest = <T extends Stamped>(
  shown: T,
  changes: Partial<T>,
  records: (T | Tombstone)[],
  now: Date,
): T[] => {
  const isLive = records.some(({id, deleted}) => id === shown.id && !deleted);
  return isLive && Object.keys(changes).length === 0
    ? []
    : [edited(latestCopy(shown, records), changes, now)];
};
