import {contentOf} from '../records/content';
import type {Contract} from '../records/contract';
import type {Document} from '../records/document';
import {byKind, type Logbook, type RecordKind} from '../records/logbook';
import {OWNER_KINDS, visibleRecords} from '../records/owners';
import {PROFILE_FIELDS} from '../records/profile';
import {live, type Stamped, type Tombstone} from '../records/stamps';
import {mergedWithBackup} from './restore';

export type RecordCounts = Record<
  'added' | 'updated' | 'skipped' | 'removed',
  number
>;

export interface RestoreOutcome extends Record<RecordKind, RecordCounts> {
  /** How many of the profile's details and preferences changed. */
  profileChanges: number;
}

const countsOf = (
  before: Stamped[],
  offered: Stamped[],
  after: Stamped[],
): RecordCounts => {
  const known = new Map(before.map(record => [record.id, record]));
  const changed = after.filter(record => known.get(record.id) !== record);
  const changedIds = new Set(changed.map(({id}) => id));
  const added = changed.filter(({id}) => !known.has(id)).length;
  return {
    added,
    updated: changed.length - added,
    skipped: offered.filter(({id}) => !changedIds.has(id)).length,
    removed: before.length + added - after.length,
  };
};

export const restoreOutcome = (
  ours: Logbook,
  backup: Logbook,
  result: Logbook,
): RestoreOutcome => {
  const [before, offered, after] = [ours, backup, result].map(visibleRecords);
  return {
    ...byKind(kind => countsOf(before[kind], offered[kind], after[kind])),
    profileChanges: PROFILE_FIELDS.filter(
      field =>
        contentOf(ours.profile[field]) !== contentOf(result.profile[field]),
    ).length,
  };
};

export interface MergePreview {
  outcome: RestoreOutcome;
  /** The backup's documents and contracts that Merge skips, because they were deleted here. */
  deletedHere: (Document | Contract)[];
}

export const mergePreview = (
  ours: Logbook,
  backup: Logbook,
  now: Date,
): MergePreview => {
  const merged = mergedWithBackup(ours, backup, [], now);
  return {
    outcome: restoreOutcome(ours, backup, merged),
    deletedHere: OWNER_KINDS.flatMap(kind => {
      const deletedIds = new Set(
        merged[kind].filter(({deleted}) => deleted).map(({id}) => id),
      );
      return live<Document | Contract | Tombstone>(backup[kind]).filter(
        ({id}) => deletedIds.has(id),
      );
    }),
  };
};
