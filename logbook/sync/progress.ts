import * as v from 'valibot';
import {contentOf} from '../records/content';
import type {Instant} from '../records/fields';
import type {Logbook} from '../records/logbook';
import {OWNER_KINDS} from '../records/owners';
import {isTombstone} from '../records/stamps';
import {syncKeyOf, type SyncRecord, toSyncRecords} from './records';

export const syncProgressSchema = v.object({
  /** The store's own note of what this device has pulled. */
  marker: v.optional(v.string()),
  /** The version in which each record was last pushed, by its key. */
  pushed: v.record(v.string(), v.string()),
  /** Outlasts a restart, so that a change of account is noticed even then. */
  hasPushed: v.boolean(),
});

export type SyncProgress = v.InferOutput<typeof syncProgressSchema>;

export type Versions = SyncProgress['pushed'];

export const nothingSynced = (): SyncProgress => ({
  pushed: {},
  hasPushed: false,
});

/** With this progress, everything is pulled and compared again. */
export const restarted = ({hasPushed}: SyncProgress): SyncProgress => ({
  pushed: {},
  hasPushed,
});

/** Begins with the time. A purge and a merged profile keep theirs, yet have to be pushed. */
const versionOf = ({kind, record}: SyncRecord): string => {
  if (kind === 'profile') {
    return `${record.updatedAt} ${contentOf({...record, photo: undefined})}`;
  }
  return isTombstone(record) ? `${record.updatedAt} purged` : record.updatedAt;
};

const timeOf = (version: string = ''): Instant => version.split(' ', 1)[0];

export const versionsOf = (records: SyncRecord[]): Versions =>
  Object.fromEntries(
    records.map(record => [syncKeyOf(record), versionOf(record)]),
  );

/** The queue is derived, so it survives a restart and cannot miss an edit. */
export const waitingRecords = (
  logbook: Logbook,
  pushed: Versions,
): SyncRecord[] =>
  toSyncRecords(logbook).filter(
    record => pushed[syncKeyOf(record)] !== versionOf(record),
  );

// The other kinds may rightly be gone, dropped along with their owner.
const NEVER_DROPPED = ['profile', ...OWNER_KINDS];

/** Whether the records still have all that was pushed, in that version or a later one. */
export const includesPushed = (
  records: SyncRecord[],
  pushed: Versions,
): boolean => {
  const versions = versionsOf(
    records.filter(({kind}) => NEVER_DROPPED.includes(kind)),
  );
  return Object.keys(pushed).every(
    key =>
      versions[key] === pushed[key] ||
      !NEVER_DROPPED.includes(key.split('/', 1)[0]) ||
      timeOf(versions[key]) >= timeOf(pushed[key]),
  );
};
