import {keptScans} from '../documents/current';
import type {Logbook} from '../records/logbook';
import {live, type Stamped} from '../records/stamps';
import {mergedWithBackup} from './restore';

/** The kinds of record that users count. */
type Counted = 'documents' | 'contracts' | 'scans';

export type Tally = Record<'added' | 'updated' | 'skipped' | 'removed', number>;

export type RestoreOutcome = Record<Counted, Tally>;

export const countedRecords = (
  logbook: Logbook,
): Record<Counted, Stamped[]> => ({
  documents: live(logbook.documents),
  contracts: live(logbook.contracts),
  scans: keptScans(logbook.scans, logbook.documents),
});

const tally = (
  before: Stamped[],
  offered: Stamped[],
  after: Stamped[],
): Tally => {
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
    documents: tally(before.documents, offered.documents, after.documents),
    contracts: tally(before.contracts, offered.contracts, after.contracts),
    scans: tally(before.scans, offered.scans, after.scans),
  };
};

/** A backup carries deletions too, so even Merge can take something away. */
export const mergeRemoves = (ours: Logbook, backup: Logbook): boolean =>
  Object.values(
    restoreOutcome(ours, backup, mergedWithBackup(ours, backup)),
  ).some(({removed}) => removed > 0);
