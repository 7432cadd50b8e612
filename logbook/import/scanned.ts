import type {DraftAttachment} from '../attachments/edits';
import type {Suggestions} from '../reader/suggestFields';
import type {Reading} from './reading';

export type SuggestedField = keyof Suggestions;

/** Those that the user compares with the page. The title and category show in the form itself. */
export const REVIEWED_FIELDS = [
  'number',
  'issueDate',
  'expiryDate',
  'holderName',
  'issuer',
] as const;

export const SUGGESTED_FIELDS: SuggestedField[] = [
  ...REVIEWED_FIELDS,
  'title',
  'category',
];

/** A draft on its way to a form, with values for fields that were open there. */
export interface Scanned {
  draft: DraftAttachment;
  /** As they were read. They go again if the draft is removed. */
  suggested: Suggestions;
  /** As the user typed or chose them. They stay. */
  corrected?: Suggestions;
}

export const suggestionsFor = (
  fields: SuggestedField[],
  suggestions: Suggestions,
): Suggestions =>
  Object.fromEntries(
    fields
      .filter(field => suggestions[field])
      .map(field => [field, suggestions[field]]),
  );

export const hasValuesToReview = (
  {suggestions, validMonths}: Reading,
  openFields: SuggestedField[],
): boolean =>
  REVIEWED_FIELDS.some(
    field =>
      openFields.includes(field) &&
      (suggestions[field] || (field === 'expiryDate' && validMonths)),
  );
