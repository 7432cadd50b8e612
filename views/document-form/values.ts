import {
  type DocumentFieldValues,
  documentValuesOf,
} from '../../components/documents/values';
import type {AttachmentChanges} from '../../logbook/attachments/edits';
import type {DocumentFields} from '../../logbook/documents/edits';
import {
  type Scanned,
  SUGGESTED_FIELDS,
  type SuggestedField,
} from '../../logbook/import/scanned';
import type {Suggestions} from '../../logbook/reader/suggestFields';

/** A value that a draft put into a field, and what was there before. */
interface Filling {
  path: string;
  value: string;
  before: string;
}

export interface DocumentValues extends DocumentFieldValues, AttachmentChanges {
  fillings: Partial<Record<SuggestedField, Filling>>;
  /** The fields that hold only the form's own guess, which a page may replace. */
  guesses: Suggestions;
}

export const valuesOf = (
  fields: Partial<DocumentFields>,
  guesses: Suggestions = {},
): DocumentValues => ({
  ...documentValuesOf({...guesses, ...fields}),
  drafts: [],
  removedAttachmentIds: [],
  fillings: {},
  guesses,
});

/** The fields that an added page may fill. A title that is given settles the category too. */
export const openFieldsOf = (
  values: DocumentValues,
  hasChosenCategory: boolean,
): SuggestedField[] =>
  SUGGESTED_FIELDS.filter(field =>
    field === 'category' && (hasChosenCategory || values.title !== '')
      ? false
      : values[field] === '' ||
        (values[field] === values.guesses[field] && !values.fillings[field]),
  );

export const withScanned = (
  values: DocumentValues,
  {draft, suggested, corrected}: Scanned,
): DocumentValues => {
  const fillings = Object.entries(suggested).map(([field, value]) => [
    field,
    {path: draft.path, value, before: values[field as SuggestedField]},
  ]);
  return {
    ...values,
    ...suggested,
    ...corrected,
    drafts: values.drafts.includes(draft)
      ? values.drafts
      : [...values.drafts, draft],
    fillings: {...values.fillings, ...Object.fromEntries(fillings)},
  };
};

/** What a removed draft suggested goes with it, unless the user has changed or chosen it since. */
export const withoutFillings = (
  values: DocumentValues,
  removedPath: string,
  hasChosenCategory: boolean,
): DocumentValues => {
  const next = {...values, fillings: {...values.fillings}};
  for (const field of SUGGESTED_FIELDS) {
    const filling = values.fillings[field];
    if (filling?.path === removedPath) {
      const isUsers =
        values[field] !== filling.value ||
        (field === 'category' && hasChosenCategory);
      Object.assign(next, !isUsers && {[field]: filling.before});
      delete next.fillings[field];
    }
  }
  return next;
};
