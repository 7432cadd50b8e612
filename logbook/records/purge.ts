import {subDays} from 'date-fns/subDays';
import type {Logbook} from './logbook';
import {isTombstone, type Stamped, type Tombstone, tombstoneOf} from './stamps';

const PURGE_AFTER_DAYS = 30;

const tombstonesFor = <T extends Stamped>(
  records: (T | Tombstone)[],
  isDue: (record: T) => boolean,
): Tombstone[] =>
  records
    .filter(record => !isTombstone(record) && isDue(record))
    .map(tombstoneOf);

/**
 * The tombstones that replace what was deleted over 30 days ago. Ids and times
 * stay for good, or a tablet left ashore would bring the records back.
 *
 * A deleted document's rules and scans go with it only now, so that they are
 * still there if a later edit on another device revives it.
 */
export const duePurges = (logbook: Logbook, now: Date): Partial<Logbook> => {
  const cutoff = subDays(now, PURGE_AFTER_DAYS).toISOString();
  const isDue = (record: Stamped): boolean =>
    record.deleted && record.updatedAt <= cutoff;
  const gone = new Set(logbook.documents.filter(isDue).map(({id}) => id));
  const isDueOrOrphaned = (record: Stamped & {documentId: string}): boolean =>
    isDue(record) || gone.has(record.documentId);
  return {
    documents: tombstonesFor(logbook.documents, isDue),
    contracts: tombstonesFor(logbook.contracts, isDue),
    reminderRules: tombstonesFor(logbook.reminderRules, isDueOrOrphaned),
    scans: tombstonesFor(logbook.scans, isDueOrOrphaned),
  };
};
