import {v4 as uuid} from 'uuid';
import {
  appendedAttachments,
  type DocumentFields,
  type DraftAttachment,
  newDocument,
  removedAttachments,
} from '../logbook/documents/edits';
import type {Document} from '../logbook/records/document';
import {edited, latestCopy} from '../logbook/records/stamps';
import {ruleChanges} from '../logbook/reminders/rules';
import {withStoredDrafts} from './attachments/attachmentFiles';
import {applyEdits} from './edits';
import {
  selectAttachmentsOf,
  selectDocument,
  selectLogbook,
  selectProfile,
  selectReminderDays,
} from './logbook';
import type {Thunk} from './types';

/**
 * Resolves with the new document's id. A renewal takes over the old one's
 * reminder rules, and archives it.
 */
export const addDocument =
  (
    fields: DocumentFields,
    drafts: DraftAttachment[],
    renewedId?: string,
  ): Thunk<Promise<string>> =>
  async (dispatch, getState, {clock}) => {
    const id = uuid();
    await dispatch(
      withStoredDrafts(drafts, pages => {
        const now = clock.now();
        const renewed = selectDocument(getState(), renewedId);
        const reminderDays = renewed
          ? selectReminderDays(getState(), renewed.id)
          : selectProfile(getState()).defaultReminderDays;
        return {
          documents: [
            {...newDocument(id, fields, now), renewedId},
            ...(renewed ? [edited(renewed, {archived: true}, now)] : []),
          ],
          reminderRules: ruleChanges([], id, reminderDays, now),
          scans: appendedAttachments(id, [], pages, now),
        };
      }),
    );
    return id;
  };

export const editDocument =
  (
    shown: Document,
    fields: DocumentFields,
    drafts: DraftAttachment[],
    removedAttachmentIds: string[],
  ): Thunk =>
  (dispatch, getState, {clock}) =>
    dispatch(
      withStoredDrafts(drafts, pages => {
        const now = clock.now();
        const document = latestCopy(shown, selectLogbook(getState()).documents);
        const scans = selectAttachmentsOf(getState(), document.id);
        return {
          documents: [edited<Document>(document, fields, now)],
          scans: [
            ...removedAttachments(scans, removedAttachmentIds, now),
            ...appendedAttachments(document.id, scans, pages, now),
          ],
        };
      }),
    );

const flagDocument =
  (
    id: string,
    flags: Partial<Pick<Document, 'archived' | 'deleted'>>,
  ): Thunk<void> =>
  (dispatch, getState, {clock}) => {
    const document = selectDocument(getState(), id);
    if (document) {
      dispatch(
        applyEdits({
          documents: [edited<Document>(document, flags, clock.now())],
        }),
      );
    }
  };

/** Its reminders, files and calendar event follow through the listeners. */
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
