import type {Document} from '../records/document';
import type {Logbook} from '../records/logbook';
import {edited} from '../records/stamps';
import {reminderDaysOf, ruleChanges} from '../reminders/rules';

/** What the user types about a document. */
export type DocumentFields = Pick<
  Document,
  | 'category'
  | 'title'
  | 'number'
  | 'holderName'
  | 'issuer'
  | 'issueDate'
  | 'expiryDate'
  | 'notes'
>;

interface NewDocument {
  id: string;
  fields: DocumentFields;
  renewed?: Document;
  archived?: boolean;
}

/** A new document with the default reminders. A renewal has the old one's instead, and archives it. */
export const newDocumentRecords = (
  logbook: Logbook,
  {id, fields, renewed, archived = false}: NewDocument,
  now: Date,
): Pick<Logbook, 'documents' | 'reminderRules'> => {
  const document: Document = {
    ...fields,
    id,
    archived,
    belongsTo: renewed?.belongsTo,
    hiddenFromCv: renewed?.hiddenFromCv,
    renewedId: renewed?.id,
    deleted: false,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
  const reminderDays = renewed
    ? reminderDaysOf(logbook.reminderRules, renewed.id)
    : logbook.profile.defaultReminderDays;
  return {
    documents: renewed
      ? [document, edited(renewed, {archived: true}, now)]
      : [document],
    reminderRules: ruleChanges([], id, reminderDays, now),
  };
};
