import * as v from 'valibot';
import {day, id, instant, MAX_NOTES_LENGTH, stamp, text} from './fields';

export const CATEGORIES = [
  'stcw',
  'medical',
  'passport',
  'visa',
  'seamansBook',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const MAX_TITLE_LENGTH = 120;
export const MAX_NUMBER_LENGTH = 60;

export const documentSchema = v.object({
  ...stamp,
  category: v.picklist(CATEGORIES),
  title: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(),
    v.maxLength(MAX_TITLE_LENGTH),
  ),
  number: text(MAX_NUMBER_LENGTH),
  holderName: text(),
  issuer: text(),
  issueDate: v.optional(day),
  expiryDate: v.optional(day),
  notes: text(MAX_NOTES_LENGTH),
  archived: v.optional(v.boolean(), false),
  /** The document that this one took the place of. */
  renewedId: v.optional(id),
  createdAt: instant,
});

export type Document = v.InferOutput<typeof documentSchema>;
