import {type AnyRecord, type Logbook, mapRecords} from '../records/logbook';
import {mergeLogbooks, newerOf} from '../records/merge';
import {ownedBy, visibleRecords} from '../records/owners';
import {editedProfile, PROFILE_FIELDS} from '../records/profile';
import {
  edited,
  latestCopy,
  live,
  stampAfter,
  type Stamped,
} from '../records/stamps';

const byId = (records: AnyRecord[]): Map<string, AnyRecord> =>
  new Map(records.map(record => [record.id, record]));

/** The record, stamped so that it wins over itself and over `other`. */
const stampedAfter = (
  other: Stamped | undefined,
  record: AnyRecord,
  now: Date,
): AnyRecord => ({
  ...record,
  updatedAt: stampAfter(newerOf(record, other ?? record).updatedAt, now),
});

/** An attachment never changes, so one that is here already keeps its file. */
const withOurFiles = (ours: Logbook, backup: Logbook): Logbook => {
  const known = new Map(live(ours.attachments).map(each => [each.id, each]));
  const attachments = backup.attachments.map(attachment => {
    const here = known.get(attachment.id);
    return here && !attachment.deleted
      ? {...attachment, filePath: here.filePath, mime: here.mime}
      : attachment;
  });
  return {...backup, attachments};
};

/** Merge. The backup's records in `broughtBack` return although they were deleted here. */
export const mergedWithBackup = (
  ours: Logbook,
  backup: Logbook,
  broughtBack: Stamped[],
  now: Date,
): Logbook => {
  const theirs = withOurFiles(ours, backup);
  return mergeLogbooks(ours, {
    profile: theirs.profile,
    ...mapRecords(kind =>
      theirs[kind].map(record =>
        broughtBack.includes(record)
          ? edited(latestCopy<AnyRecord>(record, ours[kind]), {}, now)
          : record,
      ),
    ),
  });
};

/** Replace all. What it brings back from deletion no later merge deletes again. */
export const replacedHere = (
  ours: Logbook,
  backup: Logbook,
  now: Date,
): Logbook => ({
  profile: backup.profile,
  ...mapRecords(kind => {
    const known = byId(ours[kind]);
    return backup[kind].map(record =>
      known.get(record.id)?.deleted && !record.deleted
        ? stampedAfter(known.get(record.id), record, now)
        : record,
    );
  }),
});

/** Replace all, as a set of fresh edits that also win on the other device. */
export const replacedEverywhere = (
  ours: Logbook,
  backup: Logbook,
  now: Date,
): Logbook => {
  const kept = visibleRecords(backup);
  const hasOwner = ownedBy(ours, () => true);
  const hasKeptOwner = ownedBy(kept, () => true);
  // As with Delete, what belongs to a deleted record is left as it is, so that a
  // later edit on the other device revives that record whole.
  const deleted = (record: AnyRecord): AnyRecord =>
    record.deleted || (hasOwner(record) && !hasKeptOwner(record))
      ? record
      : edited(record, {deleted: true}, now);
  const everyField = PROFILE_FIELDS.map(field => [
    field,
    backup.profile[field],
  ]);
  return {
    profile: editedProfile(ours.profile, Object.fromEntries(everyField), now),
    ...mapRecords(kind => {
      const records = byId(ours[kind].map(deleted));
      for (const record of kept[kind]) {
        records.set(
          record.id,
          stampedAfter(records.get(record.id), record, now),
        );
      }
      return [...records.values()];
    }),
  };
};
