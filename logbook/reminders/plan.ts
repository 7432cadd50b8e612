import {subDays} from 'date-fns/subDays';
import {type Day, dayOf, localTimeOn} from '../days';
import {currentDocuments} from '../documents/current';
import type {Logbook} from '../records/logbook';
import {live} from '../records/stamps';

const REMINDER_HOUR = 9;

// iOS keeps 64 notifications and Android about 50, one of which is the notice.
const MOST_ARMED = 49;

// The phone refuses a time that has passed by the moment it is armed.
const ARMING_MARGIN_MS = 5000;

interface Reminder {
  /** Of its notification. A new expiry date gives a new id. */
  id: string;
  fireAt: Date;
  title: string;
  expiryDate: Day;
  daysBefore: number;
}

export interface ReminderPlan {
  reminders: Reminder[];
  /** When more wait than can be armed: the time of the first one left out. */
  noticeAt?: Date;
  /** Due earlier today. Android's alarms run late, so these are not cancelled. */
  justDue: Reminder[];
}

export const documentIdOfReminder = (id: string): string =>
  id.split(':').slice(0, -2).join(':');

export const canArm = (fireAt: Date, now: Date): boolean =>
  fireAt.getTime() > now.getTime() + ARMING_MARGIN_MS;

/** 09:00 on this device's clock. */
export const reminderTime = (expiryDate: Day, daysBefore: number): Date =>
  subDays(localTimeOn(expiryDate, REMINDER_HOUR), daysBefore);

export const planReminders = (
  documents: Logbook['documents'],
  rules: Logbook['reminderRules'],
  now: Date,
): ReminderPlan => {
  const byId = new Map(
    currentDocuments(documents).map(document => [document.id, document]),
  );
  const startOfToday = localTimeOn(dayOf(now), 0);
  const fromToday = live(rules)
    .flatMap(({id, documentId, daysBefore}): Reminder[] => {
      const document = byId.get(documentId);
      if (!document?.expiryDate) {
        return [];
      }
      const {title, expiryDate} = document;
      const fireAt = reminderTime(expiryDate, daysBefore);
      return fireAt > startOfToday
        ? [{id: `${id}:${expiryDate}`, fireAt, title, expiryDate, daysBefore}]
        : [];
    })
    .sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime());
  const upcoming = fromToday.filter(({fireAt}) => canArm(fireAt, now));
  return {
    justDue: fromToday.filter(({fireAt}) => !canArm(fireAt, now)),
    reminders: upcoming.slice(0, MOST_ARMED),
    noticeAt: upcoming.at(MOST_ARMED)?.fireAt,
  };
};
