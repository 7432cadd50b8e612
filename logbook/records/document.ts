import * as v from 'valibot';
import {inOrder} from '../days';
import {day, id, instant, stamp, text, textUpTo} from './fields';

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
export const MAX_NOTES_LENGTH = 2000;

const documentFields = v.object({
  ...stamp,
  category: v.picklist(CATEGORIES),
  title: v.pipe(textUpTo(MAX_TITLE_LENGTH), v.nonEmpty()),
  number: v.optional(textUpTo(MAX_NUMBER_LENGTH), ''),
  holderName: text,
  issuer: text,
  issueDate: v.optional(day),
  expiryDate: v.optional(day),
  notes: v.optional(textUpTo(MAX_NOTES_LENGTH), ''),
  archived: v.optional(v.boolean(), false),
  /** The user's answer to "Whose is it?". Unanswered, it counts as the user's. */
  belongsTo: v.optional(v.picklist(['me', 'someoneElse'])),
  hiddenFromCv: v.optional(v.boolean()),
  /** The document that this one took the place of. */
  renewedId: v.optional(id),
  createdAt: instant,
});

export const documentSchema = v.pipe(
  documentFields,
  v.forward(
    v.check(({issueDate, expiryDate}) => inOrder(issueDate, expiryDate)),
    ['expiryDate'],
  ),
);

export type Document = v.InferOutput<typeof documentSchema>;
