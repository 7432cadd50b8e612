import {subDays} from 'date-fns/subDays';
import type {Logbook} from './logbook';
import {isTombstone, type Stamped, type Tombstone, tombstoneOf} from './stamps';

const PURGE_AFTER_DAYS = 30;

/**
 * The tombstones that replace what was deleted over 30 days ago. Ids and times
 * stay for good, or a tablet left ashore would bring the records back.
 */
export const duePurges = (logbook: Logbook, now: Date): Partial<Logbook> => {
  const cutoff = subDays(now, PURGE_AFTER_DAYS).toISOString();
  const dueIn = (records: Stamped[]): Tombstone[] =>
    records
      .filter(
        record =>
          record.deleted && !isTombstone(record) && record.updatedAt <= cutoff,
      )
      .map(tombstoneOf);
  return {
    documents: dueIn(logbook.documents),
    reminderRules: dueIn(logbook.reminderRules),
    contracts: dueIn(logbook.contracts),
    scans: dueIn(logbook.scans),
  };
};

/**
 * A test for the rules and scans of a purged document. They are dropped with no
 * tombstone of their own, so that a later edit elsewhere revives it whole.
 */
export const orphanTest = (
  documents: Stamped[],
): ((record: {id: string; documentId?: string}) => boolean) => {
  const purgedIds = new Set(documents.filter(isTombstone).map(({id}) => id));
  return ({documentId}) =>
    documentId !== undefined && purgedIds.has(documentId);
};
