import countryCodes from 'i18n-iso-countries/codes.json';
import * as v from 'valibot';
import {inOrder} from '../days';
import {day, stamp, text} from './fields';

export const PAID_STATUSES = ['unpaid', 'partial', 'paid'] as const;
export type PaidStatus = (typeof PAID_STATUSES)[number];

/** The ways of stating pay. A contract has at most one, or else the last counts. */
export const PAY_BASES = ['monthlyWage', 'dayRate', 'totalPay'] as const;
export type PayBasis = (typeof PAY_BASES)[number];

export const MAX_AMOUNT = 10_000_000_000;

const decimalText = v.pipe(v.string(), v.decimal(), v.transform(Number));

const amount = v.pipe(
  v.union([v.number(), decimalText]),
  v.minValue(0),
  v.maxValue(MAX_AMOUNT),
);

const code = v.pipe(v.string(), v.trim(), v.toUpperCase());

/** ISO 3166 also writes PA as PAN and as 591. */
const twoLetterCode = (country: string): string =>
  country.length === 3
    ? countryCodes.find(codes => codes.includes(country))?.[0] ?? country
    : country;

const contractFields = v.object({
  ...stamp,
  vesselName: text,
  imo: v.optional(v.pipe(code, v.regex(/^\d{7}$/))),
  /** An ISO 3166 country code, or empty. */
  flag: v.optional(
    v.pipe(code, v.transform(twoLetterCode), v.regex(/^([A-Z]{2})?$/)),
    '',
  ),
  vesselType: text,
  rank: text,
  signOn: day,
  signOff: v.optional(day),
  plannedEnd: v.optional(day),
  /** An ISO 4217 code. Amounts of money are in its major units. */
  currency: v.pipe(code, v.regex(/^[A-Z]{3}$/)),
  monthlyWage: v.optional(amount),
  dayRate: v.optional(amount),
  /** What the whole contract really paid, from its payslips. */
  totalPay: v.optional(amount),
  paidStatus: v.picklist(PAID_STATUSES),
  amountPaid: v.optional(amount),
  company: text,
  grossTonnage: v.optional(amount),
  deadweight: v.optional(amount),
  engineType: text,
  enginePowerKw: v.optional(amount),
  notes: text,
});

export const contractSchema = v.pipe(
  contractFields,
  v.forward(
    v.check(({signOn, signOff}) => inOrder(signOn, signOff)),
    ['signOff'],
  ),
);

export type Contract = v.InferOutput<typeof contractSchema>;
