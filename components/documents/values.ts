import {asDay} from '../../logbook/days';
import type {DocumentFields} from '../../logbook/documents/edits';

/** A document's fields in a form, where a date that is not set is an empty string. */
export type DocumentFieldValues = Required<DocumentFields>;

export const documentValuesOf = (
  fields: Partial<DocumentFields>,
): DocumentFieldValues => ({
  category: fields.category ?? 'stcw',
  title: fields.title ?? '',
  number: fields.number ?? '',
  issueDate: fields.issueDate ?? '',
  expiryDate: fields.expiryDate ?? '',
  holderName: fields.holderName ?? '',
  issuer: fields.issuer ?? '',
  notes: fields.notes ?? '',
});

export const documentFieldsOf = (
  values: DocumentFieldValues,
): DocumentFields => ({
  ...documentValuesOf(values),
  issueDate: asDay(values.issueDate),
  expiryDate: asDay(values.expiryDate),
});
