import {type Day, dayOf, plusDays} from '../days';
import type {Instant} from '../records/fields';
import {type Logbook, RECORD_KINDS} from '../records/logbook';
import {live} from '../records/stamps';

const LEAST_RECORDS = 5;
const MOST_DAYS_WAITING = 90;

/** Once there is enough to lose and no backup, or a change has gone long without one. */
export const isBackupDue = (
  logbook: Logbook,
  lastBackupAt: Instant | undefined,
  today: Day,
): boolean => {
  if (!lastBackupAt) {
    return (
      live(logbook.documents).length + live(logbook.contracts).length >=
      LEAST_RECORDS
    );
  }
  const longAgo = plusDays(today, -MOST_DAYS_WAITING);
  const hasWaited = ({updatedAt}: {updatedAt: Instant}): boolean =>
    updatedAt > lastBackupAt && dayOf(new Date(updatedAt)) <= longAgo;
  return (
    hasWaited(logbook.profile) ||
    RECORD_KINDS.some(kind => logbook[kind].some(hasWaited))
  );
};
