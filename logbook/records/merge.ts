import type {Instant} from './fields';
import {COLLECTIONS, type Logbook} from './logbook';
import {isBlank, type Profile} from './profile';
import {orphanTest} from './purge';
import {isTombstone, type Stamped} from './stamps';

interface Version {
  updatedAt: Instant;
  deleted?: boolean;
}

const withSortedKeys = (_key: string, value: unknown): unknown =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort())
    : value;

const contentOf = (record: Version): string =>
  JSON.stringify(record, withSortedKeys);

/**
 * A tie goes to the deletion, then to the purge, then to a fixed order of
 * content, so that two devices choose alike. Equal copies give back `ours`.
 */
export const newerOf = <T extends Version>(ours: T, theirs: T): T => {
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

/** 0 after onboarding, 1 with a changed preference, 2 with edited details. */
const effortIn = ({onboardedAt, updatedAt}: Profile): number => {
  if (!onboardedAt) {
    return 2;
  }
  return updatedAt === onboardedAt ? 0 : 1;
};

/** A profile fresh from onboarding never overwrites an established one. */
export const newerProfile = (ours: Profile, theirs: Profile): Profile => {
  if (isBlank(ours) || ours.onboardedAt === theirs.onboardedAt) {
    return newerOf(ours, theirs);
  }
  if (effortIn(ours) !== effortIn(theirs)) {
    return effortIn(ours) > effortIn(theirs) ? ours : theirs;
  }
  return (ours.onboardedAt ?? '') < (theirs.onboardedAt ?? '') ? ours : theirs;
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
  const documents = mergeRecords(ours.documents, theirs.documents);
  const isOrphan = orphanTest(documents);
  const mergeChildren = <T extends Stamped>(known: T[], offered?: T[]): T[] =>
    mergeRecords(
      known.some(isOrphan) ? known.filter(record => !isOrphan(record)) : known,
      offered?.filter(record => !isOrphan(record)),
    );
  const merged: Logbook = {
    profile: newerProfile(ours.profile, theirs.profile ?? ours.profile),
    documents,
    reminderRules: mergeChildren(ours.reminderRules, theirs.reminderRules),
    contracts: mergeRecords(ours.contracts, theirs.contracts),
    scans: mergeChildren(ours.scans, theirs.scans),
  };
  const unchanged =
    merged.profile === ours.profile &&
    COLLECTIONS.every(name => merged[name] === ours[name]);
  return unchanged ? ours : merged;
};
