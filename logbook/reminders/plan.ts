import {subDays} from 'date-fns/subDays';
import {type Day, localTimeOn} from '../days';
import {currentDocuments} from '../documents/current';
import type {Logbook} from '../records/logbook';
import {live} from '../records/stamps';

const REMINDER_HOUR = 9;

// iOS keeps 64 notifications and Android about 50, one of which is the notice.
const MOST_ARMED = 49;

// The phone refuses a time that has passed by the moment it is armed.
const ARMING_MARGIN_MS = 5000;

export interface Reminder {
  ruleId: string;
  fireAt: Date;
  title: string;
  expiryDate: Day;
  daysBefore: number;
}

export interface ReminderPlan {
  reminders: Reminder[];
  /** When more wait than can be armed: the time of the first one left out. */
  noticeAt?: Date;
}

/** 09:00 on this device's clock, or nothing when that time has passed. */
export const reminderTime = (
  expiryDate: Day,
  daysBefore: number,
  now: Date,
): Date | undefined => {
  const fireAt = subDays(localTimeOn(expiryDate, REMINDER_HOUR), daysBefore);
  return fireAt.getTime() > now.getTime() + ARMING_MARGIN_MS
    ? fireAt
    : undefined;
};

export const planReminders = (
  documents: Logbook['documents'],
  rules: Logbook['reminderRules'],
  now: Date,
): ReminderPlan => {
  const byId = new Map(
    currentDocuments(documents).map(document => [document.id, document]),
  );
  const upcoming = live(rules)
    .flatMap(({id, documentId, daysBefore}): Reminder[] => {
      const document = byId.get(documentId);
      if (!document?.expiryDate) {
        return [];
      }
      const {title, expiryDate} = document;
      const fireAt = reminderTime(expiryDate, daysBefore, now);
      return fireAt
        ? [{ruleId: id, fireAt, title, expiryDate, daysBefore}]
        : [];
    })
    .sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime());
  return {
    reminders: upcoming.slice(0, MOST_ARMED),
    noticeAt: upcoming.at(MOST_ARMED)?.fireAt,
  };
};
