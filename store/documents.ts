import {v4 as uuid} from 'uuid';
import type {
  AttachmentChanges,
  DraftAttachment,
} from '../logbook/attachments/edits';
import {inOrder} from '../logbook/days';
import {
  type DocumentFields,
  newDocumentRecords,
} from '../logbook/documents/edits';
import {hasCurrentRenewal} from '../logbook/documents/renewals';
import type {Document} from '../logbook/records/document';
import type {Logbook} from '../logbook/records/logbook';
import {editsOnLatest} from '../logbook/records/stamps';
import {ruleChanges} from '../logbook/reminders/rules';
import {saveWithAttachments} from './attachments/save';
import {messages} from './dialogs/messages';
import {applyEdits} from './edits';
import {UserError} from './errors';
import {selectDocument, selectLogbook} from './logbook';
import type {Thunk} from './types';

export const refuseSecondRenewal =
  (id: string): Thunk<void> =>
  (_dispatch, getState) => {
    if (hasCurrentRenewal(selectLogbook(getState()).documents, id)) {
      throw new UserError(messages.alreadyRenewed);
    }
  };

/** Resolves with the new document's id. */
export const addDocument =
  (
    fields: DocumentFields,
    drafts: DraftAttachment[],
    renewedId?: string,
  ): Thunk<Promise<string>> =>
  async (dispatch, getState, {clock}) => {
    const id = uuid();
    await dispatch(
      saveWithAttachments(
        {documentId: id},
        {drafts, removedAttachmentIds: []},
        () => {
          const renewed = selectDocument(getState(), renewedId);
          if (renewed) {
            dispatch(refuseSecondRenewal(renewed.id));
          }
          return newDocumentRecords(
            selectLogbook(getState()),
            {id, fields, renewed},
            clock.now(),
          );
        },
      ),
    );
    return id;
  };

const documentEdits =
  (shown: Document, changes: Partial<Document>): Thunk<Partial<Logbook>> =>
  (_dispatch, getState, {clock}) => {
    // The answer to whose it is was about the old holder.
    const whose = 'holderName' in changes ? {belongsTo: undefined} : {};
    const documents = editsOnLatest<Document>(
      shown,
      {...whose, ...changes},
      selectLogbook(getState()).documents,
      clock.now(),
    );
    if (
      documents.some(
        ({issueDate, expiryDate}) => !inOrder(issueDate, expiryDate),
      )
    ) {
      throw new UserError(messages.datesChanged);
    }
    return {documents};
  };

/** Writes only the changed fields, onto the latest copy of the document. */
export const changeDocument =
  (shown: Document, changes: Partial<Document>): Thunk<void> =>
  dispatch =>
    dispatch(applyEdits(dispatch(documentEdits(shown, changes))));

/** The same, with the attachments that its form added and removed. */
export const editDocument =
  (
    shown: Document,
    changes: Partial<DocumentFields>,
    attachments: AttachmentChanges,
  ): Thunk =>
  dispatch =>
    dispatch(
      saveWithAttachments({documentId: shown.id}, attachments, () =>
        dispatch(documentEdits(shown, changes)),
      ),
    );

const flagDocument =
  (id: string, flags: Partial<Document>): Thunk<void> =>
  (dispatch, getState) => {
    const document = selectDocument(getState(), id);
    if (document) {
      dispatch(changeDocument(document, flags));
    }
  };

/** Its reminders, files and calendar event follow through the reconcilers. */
export const deleteDocument = (id: string): Thunk<void> =>
  flagDocument(id, {deleted: true});

export const setArchived = (id: string, archived: boolean): Thunk<void> =>
  flagDocument(id, {archived});

export const setReminderDays =
  (documentId: string, daysBefore: number[]): Thunk<void> =>
  (dispatch, getState, {clock}) => {
    const {reminderRules} = selectLogbook(getState());
    dispatch(
      applyEdits({
        reminderRules: ruleChanges(
          reminderRules,
          documentId,
          daysBefore,
          clock.now(),
        ),
      }),
    );
  };
