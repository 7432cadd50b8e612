import {contentOf} from './content';
import {
  type AnyRecord,
  type Logbook,
  mapRecords,
  RECORD_KINDS,
} from './logbook';
import {mergeProfiles} from './mergeProfiles';
import {ownedBy} from './owners';
import {isTombstone, type Stamped} from './stamps';

/**
 * A tie goes to the deletion, then to the purge, then to a fixed order of
 * content, so that two devices choose alike. Equal copies give back `ours`.
 */
export const newerOf = <T extends Stamped>(ours: T, theirs: T): T => {
  if (ours.updatedAt !== theirs.updatedAt) {
    return ours.updatedAt > theirs.updatedAt ? ours : theirs;
  }
  if (ours.deleted !== theirs.deleted) {
    return ours.deleted ? ours : theirs;
  }
  if (isTombstone(ours) !== isTombstone(theirs)) {
    return isTombstone(ours) ? ours : theirs;
  }
  // Nearly every tie is between equal copies, and this test is far quicker.
  if (JSON.stringify(ours) === JSON.stringify(theirs)) {
    return ours;
  }
  return contentOf(ours) >= contentOf(theirs) ? ours : theirs;
};

/** Gives back `ours` itself when nothing in `theirs` is new. */
const mergeRecords = <T extends Stamped>(
  ours: T[],
  theirs: readonly T[] = [],
): T[] => {
  if (theirs.length === 0) {
    return ours;
  }
  const byId = new Map(ours.map(record => [record.id, record]));
  let changed = false;
  for (const record of theirs) {
    const known = byId.get(record.id);
    if (!known || newerOf(known, record) !== known) {
      byId.set(record.id, record);
      changed = true;
    }
  }
  return changed ? [...byId.values()] : ours;
};

/** The one way in for an edit, an imported file and what sync brings. */
export const mergeLogbooks = (
  ours: Logbook,
  theirs: Partial<Logbook>,
): Logbook => {
  const newest = mapRecords(kind =>
    mergeRecords<AnyRecord>(ours[kind], theirs[kind]),
  );
  // What belonged to a purged record is dropped with no tombstone of its own,
  // so that a later edit elsewhere revives its owner whole.
  const isOrphan = ownedBy(newest, isTombstone);
  const withoutOrphans = (records: AnyRecord[] = []): AnyRecord[] =>
    records.some(isOrphan)
      ? records.filter(record => !isOrphan(record))
      : records;
  const merged: Logbook = {
    profile: theirs.profile
      ? mergeProfiles(ours.profile, theirs.profile)
      : ours.profile,
    ...mapRecords(kind =>
      newest[kind].some(isOrphan)
        ? mergeRecords(withoutOrphans(ours[kind]), withoutOrphans(theirs[kind]))
        : newest[kind],
    ),
  };
  const unchanged =
    merged.profile === ours.profile &&
    RECORD_KINDS.every(kind => merged[kind] === ours[kind]);
  return unchanged ? ours : merged;
};
