import * as v from 'valibot';
import {day, MAX_NOTES_LENGTH, stamp, text} from './fields';

export const PAID_STATUSES = ['unpaid', 'partial', 'paid'] as const;
export type PaidStatus = (typeof PAID_STATUSES)[number];

export const MAX_AMOUNT = 10_000_000_000;

const amount = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_AMOUNT));

const code = (pattern: RegExp): v.GenericSchema<string> =>
  v.pipe(v.string(), v.trim(), v.toUpperCase(), v.regex(pattern));

export const contractSchema = v.object({
  ...stamp,
  vesselName: text(),
  imo: v.optional(code(/^\d{7}$/)),
  /** An ISO 3166 country code, or empty. */
  flag: v.optional(code(/^([A-Z]{2})?$/), ''),
  vesselType: text(),
  rank: text(),
  signOn: day,
  signOff: v.optional(day),
  plannedEnd: v.optional(day),
  /** An ISO 4217 code. The two amounts are in its major units. */
  currency: code(/^[A-Z]{3}$/),
  monthlyWage: v.optional(amount),
  paidStatus: v.picklist(PAID_STATUSES),
  amountPaid: v.optional(amount),
  company: text(),
  grossTonnage: v.optional(amount),
  deadweight: v.optional(amount),
  engineType: text(),
  enginePowerKw: v.optional(amount),
  notes: text(MAX_NOTES_LENGTH),
});

export type Contract = v.InferOutput<typeof contractSchema>;
