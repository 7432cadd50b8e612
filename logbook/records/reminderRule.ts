import * as v from 'valibot';
import {anyId, id, stamp} from './fields';

export const MAX_DAYS_BEFORE = 365;

export const daysBeforeSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(MAX_DAYS_BEFORE),
);

export const reminderRuleSchema = v.object({
  ...stamp,
  id: anyId,
  documentId: id,
  daysBefore: daysBeforeSchema,
});

export type ReminderRule = v.InferOutput<typeof reminderRuleSchema>;

/** The same rule added on two devices is one record. */
export const ruleId = (documentId: string, daysBefore: number): string =>
  `${documentId}:${daysBefore}`;
