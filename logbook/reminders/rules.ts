import type {Logbook} from '../records/logbook';
import {
  MAX_DAYS_BEFORE,
  type ReminderRule,
  ruleId,
} from '../records/reminderRule';
import {live, stampAfter} from '../records/stamps';

type Rules = Logbook['reminderRules'];

export const inFiringOrder = (daysBefore: number[]): number[] =>
  [...new Set(daysBefore)].sort((a, b) => b - a);

export const reminderDaysOf = (rules: Rules, documentId: string): number[] =>
  inFiringOrder(
    live(rules)
      .filter(rule => rule.documentId === documentId)
      .map(rule => rule.daysBefore),
  );

/** The records that leave the document with exactly the wanted rules. */
export const ruleChanges = (
  rules: Rules,
  documentId: string,
  wanted: number[],
  now: Date,
): ReminderRule[] => {
  const present = reminderDaysOf(rules, documentId);
  return inFiringOrder([...present, ...wanted])
    .filter(days => present.includes(days) !== wanted.includes(days))
    .map(daysBefore => {
      const id = ruleId(documentId, daysBefore);
      const previous = rules.find(rule => rule.id === id);
      return {
        id,
        documentId,
        daysBefore,
        deleted: !wanted.includes(daysBefore),
        updatedAt: stampAfter(previous?.updatedAt, now),
      };
    });
};

export const isDaysBefore = (typed: string): boolean =>
  /^\d+$/.test(typed.trim()) && Number(typed) <= MAX_DAYS_BEFORE;
