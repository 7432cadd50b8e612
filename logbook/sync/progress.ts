import * as v from 'valibot';
import type {Logbook} from '../records/logbook';
import {isTombstone} from '../records/stamps';
import {syncKeyOf, type SyncRecord, toSyncRecords} from './records';

export const syncProgressSchema = v.object({
  /** The store's own note of what this device has pulled. */
  marker: v.optional(v.string()),
  /** The version in which each record was last pushed, by its key. */
  pushed: v.record(v.string(), v.string()),
});

export type SyncProgress = v.InferOutput<typeof syncProgressSchema>;

export const nothingSynced = (): SyncProgress => ({pushed: {}});

// A purge keeps the time of the deletion, yet has to be pushed.
const versionOf = ({record}: SyncRecord): string =>
  isTombstone(record) ? `${record.updatedAt} purged` : record.updatedAt;

/** The queue is derived, so it survives a restart and cannot miss an edit. */
export const waitingRecords = (
  logbook: Logbook,
  pushed: SyncProgress['pushed'],
): SyncRecord[] =>
  toSyncRecords(logbook).filter(
    record => pushed[syncKeyOf(record)] !== versionOf(record),
  );

export const versionsIn = (logbook: Logbook): SyncProgress['pushed'] =>
  Object.fromEntries(
    toSyncRecords(logbook).map(record => [
      syncKeyOf(record),
      versionOf(record),
    ]),
  );
