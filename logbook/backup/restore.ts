import {keptScans} from '../documents/current';
import type {Logbook} from '../records/logbook';
import {mergeLogbooks} from '../records/merge';
import {edited, live, stampAfter, type Stamped} from '../records/stamps';

/** A scan never changes, so one that is here already keeps its file. */
export const mergedWithBackup = (ours: Logbook, backup: Logbook): Logbook => {
  const ourPaths = new Map(
    live(ours.scans).map(scan => [scan.id, scan.filePath]),
  );
  const scans = backup.scans.map(scan => {
    const filePath = ourPaths.get(scan.id);
    return filePath && !scan.deleted ? {...scan, filePath} : scan;
  });
  return mergeLogbooks(ours, {...backup, scans});
};

const overruled = <T extends Stamped>(
  ours: T[],
  backup: T[],
  now: Date,
): T[] => {
  const byId = new Map(
    ours.map(record => [
      record.id,
      record.deleted ? record : {...edited(record, {}, now), deleted: true},
    ]),
  );
  for (const record of live(backup)) {
    const stamps = [record.updatedAt, byId.get(record.id)?.updatedAt ?? ''];
    byId.set(record.id, {
      ...record,
      updatedAt: stampAfter(stamps.sort().at(-1), now),
    });
  }
  return [...byId.values()];
};

/** Replace all, as a set of fresh edits that also win on the other device. */
export const replacedEverywhere = (
  ours: Logbook,
  backup: Logbook,
  now: Date,
): Logbook => ({
  profile: {
    ...backup.profile,
    onboardedAt: undefined,
    updatedAt: stampAfter(ours.profile.updatedAt, now),
  },
  documents: overruled(ours.documents, backup.documents, now),
  reminderRules: overruled(ours.reminderRules, backup.reminderRules, now),
  contracts: overruled(ours.contracts, backup.contracts, now),
  scans: overruled(ours.scans, backup.scans, now),
});

/** The kinds of record that users count. */
type Counted = 'documents' | 'contracts' | 'scans';

export const countedRecords = (
  logbook: Logbook,
): Record<Counted, Stamped[]> => ({
  documents: live(logbook.documents),
  contracts: live(logbook.contracts),
  scans: keptScans(logbook.scans, logbook.documents),
});

export type Tally = Record<'added' | 'updated' | 'skipped' | 'removed', number>;

export type RestoreOutcome = Record<Counted, Tally>;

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
