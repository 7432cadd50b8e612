import type {Logbook} from '../records/logbook';
import {mergeLogbooks, newerOf} from '../records/merge';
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

const stampedAfter = <T extends Stamped>(
  rival: T | undefined,
  record: T,
  now: Date,
): T => ({
  ...record,
  updatedAt: stampAfter(newerOf(record, rival ?? record).updatedAt, now),
});

const revived = <T extends Stamped>(ours: T[], backup: T[], now: Date): T[] => {
  const deletions = new Map(
    ours.filter(record => record.deleted).map(record => [record.id, record]),
  );
  return backup.map(record => {
    const deletion = deletions.get(record.id);
    return deletion && !record.deleted
      ? stampedAfter(deletion, record, now)
      : record;
  });
};

/** Replace all. What it brings back from deletion no later merge deletes again. */
export const replacedHere = (
  ours: Logbook,
  backup: Logbook,
  now: Date,
): Logbook => ({
  profile: backup.profile,
  documents: revived(ours.documents, backup.documents, now),
  reminderRules: revived(ours.reminderRules, backup.reminderRules, now),
  contracts: revived(ours.contracts, backup.contracts, now),
  scans: revived(ours.scans, backup.scans, now),
});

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
    byId.set(record.id, stampedAfter(byId.get(record.id), record, now));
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
