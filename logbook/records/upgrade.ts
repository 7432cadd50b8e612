import * as v from 'valibot';
import {byKind, type RecordKind} from './logbook';
import {fromVersion1} from './version1';

/** A logbook as it was read, before the schema has checked it. */
export type UncheckedLogbook = Record<string, unknown>;

/** The first step takes version 1 to 2, the next 2 to 3, and so on. */
const STEPS = [fromVersion1];

/** Stored state, backups and iCloud files all carry this number. */
export const LOGBOOK_VERSION = STEPS.length + 1;

/** The version that brought each kind. An earlier logbook gets an empty list of it. */
const FIRST_VERSIONS: Record<RecordKind, number> = {
  documents: 1,
  reminderRules: 1,
  contracts: 1,
  attachments: 1,
};

export const versionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

/** Brings a logbook of an earlier version to today's. It never throws. */
export const upgrade = (
  logbook: UncheckedLogbook,
  version: number,
): UncheckedLogbook => {
  const upgraded = STEPS.slice(version - 1).reduce(
    (older, step) => step(older),
    logbook,
  );
  return {
    ...upgraded,
    ...byKind(kind => (version < FIRST_VERSIONS[kind] ? [] : upgraded[kind])),
  };
};
