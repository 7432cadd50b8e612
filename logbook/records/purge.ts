import {subDays} from 'date-fns/subDays';
import {type Logbook, mapRecords, type Records} from './logbook';
import {isTombstone, type Stamped, tombstoneOf} from './stamps';

export const PURGE_AFTER_DAYS = 30;

/**
 * The tombstones that replace deleted records. Ids and times stay for good, or a
 * tablet left ashore would bring the records back.
 */
export const purges = (
  logbook: Logbook,
  isDue: (record: Stamped) => boolean,
): Records =>
  mapRecords(kind =>
    logbook[kind]
      .filter(record => record.deleted && !isTombstone(record) && isDue(record))
      .map(tombstoneOf),
  );

export const duePurges = (logbook: Logbook, now: Date): Records => {
  const cutoff = subDays(now, PURGE_AFTER_DAYS).toISOString();
  return purges(logbook, ({updatedAt}) => updatedAt <= cutoff);
};
