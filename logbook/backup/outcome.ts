import {liveAttachments} from '../documents/current';
import type {Logbook} from '../records/logbook';
import {live, type Stamped} from '../records/stamps';
import {mergedWithBackup} from './restore';

/** The kinds of record that users count. */
type Counted = 'documents' | 'contracts' | 'scans';

export type RecordCounts = Record<
  'added' | 'updated' | 'skipped' | 'removed',
  number
>;

export type RestoreOutcome = Record<Counted, RecordCounts>;

export const countedRecords = (
  logbook: Logbook,
): Record<Counted, Stamped[]> => ({
  documents: live(logbook.documents),
  contracts: live(logbook.contracts),
  scans: liveAttachments(logbook.scans, logbook.documents),
});

const counts = (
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
  const [before, offered, after] = [ours, backup, result].map(countedRecords);
  return {
    documents: counts(before.documents, offered.documents, after.documents),
    contracts: counts(before.contracts, offered.contracts, after.contracts),
    scans: counts(before.scans, offered.scans, after.scans),
  };
};

/** A backup carries deletions too, so even Merge can take something away. */
export const mergeRemoves = (ours: Logbook, backup: Logbook): boolean =>
  Object.values(
    restoreOutcome(ours, backup, mergedWithBackup(ours, backup)),
  ).some(({removed}) => removed > 0);
