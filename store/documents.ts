import {v4 as uuid} from 'uuid';
import {
  appendedScans,
  type DocumentFields,
  type DraftPage,
  newDocument,
  removedScans,
} from '../logbook/documents/edits';
import type {Document} from '../logbook/records/document';
import {edited, latestCopy} from '../logbook/records/stamps';
import {ruleChanges} from '../logbook/reminders/rules';
import {applyEdits} from './edits';
import {
  selectDocument,
  selectLogbook,
  selectProfile,
  selectReminderDays,
  selectScansOf,
} from './logbook';
import {withStoredPages} from './scans/scanFiles';
import type {Thunk} from './types';

/**
 * Resolves with the new document's id. A renewal takes over the old one's
 * reminder rules, and archives it.
 */
export const addDocument =
  (
    fields: DocumentFields,
    drafts: DraftPage[],
    renewedId?: string,
  ): Thunk<Promise<string>> =>
  async (dispatch, getState, {clock}) => {
    const id = uuid();
    await dispatch(
      withStoredPages(drafts, pages => {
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
          scans: appendedScans(id, [], pages, now),
        };
      }),
    );
    return id;
  };

export const editDocument =
  (
    shown: Document,
    fields: DocumentFields,
    drafts: DraftPage[],
    removedScanIds: string[],
  ): Thunk =>
  (dispatch, getState, {clock}) =>
    dispatch(
      withStoredPages(drafts, pages => {
        const now = clock.now();
        const document = latestCopy(shown, selectLogbook(getState()).documents);
        const scans = selectScansOf(getState(), document.id);
        return {
          documents: [edited<Document>(document, fields, now)],
          scans: [
            ...removedScans(scans, removedScanIds, now),
            ...appendedScans(document.id, scans, pages, now),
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
