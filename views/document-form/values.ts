import type {ObjectShape} from 'yup';
import {scannedFieldRules} from '../../components/documents/rules';
import {optionalText, requiredText} from '../../components/forms/rules';
import type {Locale} from '../../i18n/locale';
import type {
  DocumentFields,
  DraftAttachment,
} from '../../logbook/documents/edits';
import {type Document, MAX_TITLE_LENGTH} from '../../logbook/records/document';
import {MAX_NOTES_LENGTH} from '../../logbook/records/fields';
import type {Scanned} from '../../services/navigator';

/** A date that is not set is an empty string. */
export interface DocumentValues extends Required<DocumentFields> {
  drafts: DraftAttachment[];
  removedAttachmentIds: string[];
  nothingRead: boolean;
}

export const documentRules = (locale: Locale): ObjectShape => ({
  ...scannedFieldRules(locale),
  title: requiredText(locale, MAX_TITLE_LENGTH),
  issuer: optionalText(locale),
  notes: optionalText(locale, MAX_NOTES_LENGTH),
});

export const valuesOf = (fields: Partial<DocumentFields>): DocumentValues => ({
  category: fields.category ?? 'stcw',
  title: fields.title ?? '',
  number: fields.number ?? '',
  issueDate: fields.issueDate ?? '',
  expiryDate: fields.expiryDate ?? '',
  holderName: fields.holderName ?? '',
  issuer: fields.issuer ?? '',
  notes: fields.notes ?? '',
  drafts: [],
  removedAttachmentIds: [],
  nothingRead: false,
});

export const renewalValues = ({
  category,
  title,
  holderName,
  issuer,
}: Document): DocumentValues => valuesOf({category, title, holderName, issuer});

/** The user has not reviewed a scan's title and category, so one already given stands. */
export const withScan = (
  values: DocumentValues,
  scanned: Scanned,
): DocumentValues => ({
  ...values,
  ...scanned.values,
  ...(values.title !== '' && {title: values.title, category: values.category}),
  drafts: [...values.drafts, scanned.page],
  nothingRead:
    scanned.values !== undefined && Object.keys(scanned.values).length === 0,
});

export const fieldsOf = (values: DocumentValues): DocumentFields => ({
  category: values.category,
  title: values.title,
  number: values.number,
  issueDate: values.issueDate || undefined,
  expiryDate: values.expiryDate || undefined,
  holderName: values.holderName,
  issuer: values.issuer,
  notes: values.notes,
});
