import {v4 as uuid} from 'uuid';
import {
  appendedAttachments,
  type AttachmentChanges,
  type DraftAttachment,
  type NewAttachment,
  removedAttachments,
} from '../../logbook/attachments/edits';
import {attachmentPath, textPathOf} from '../../logbook/records/attachment';
import type {Logbook} from '../../logbook/records/logbook';
import type {OwnerIds} from '../../logbook/records/owners';
import type {Files} from '../../services/files';
import {applyEdits} from '../edits';
import {storingFilesFailed} from '../events';
import {inAppFolder, makeAttachmentsFolder} from '../folders';
import {selectAttachmentsOf} from '../logbook';
import type {Thunk} from '../types';

const storeDraft = async (
  files: Files,
  draft: DraftAttachment,
): Promise<NewAttachment> => {
  const {path, mime, pages, width, height, pageCount, source} = draft;
  const id = uuid();
  const filePath = attachmentPath(id, mime);
  await makeAttachmentsFolder(files);
  // A copy, so that the form still has its draft if the save fails.
  await files.copy(path, inAppFolder(files, filePath));
  const recognised = pages.flat().join('\n');
  if (recognised) {
    await files.writeText(inAppFolder(files, textPathOf(filePath)), recognised);
  }
  return {id, filePath, mime, width, height, pageCount, source};
};

/** For work that stores files and then the edit that refers to them. If it fails, they go again. */
export const storingFiles =
  (work: () => Promise<void>): Thunk =>
  (dispatch, _getState, {enqueue}) =>
    enqueue(work).catch(error => {
      dispatch(storingFilesFailed());
      throw error;
    });

/** Runs inside `storingFiles`. */
export const storeDrafts = (
  files: Files,
  drafts: DraftAttachment[],
): Promise<NewAttachment[]> =>
  Promise.all(drafts.map(draft => storeDraft(files, draft)));

/** Stores the drafts' files first, and then their records and the owner's edits in one write. */
export const saveWithAttachments =
  (
    owner: OwnerIds,
    {drafts, removedAttachmentIds}: AttachmentChanges,
    ownerEdits: () => Partial<Logbook>,
  ): Thunk =>
  (dispatch, getState, {clock, files}) =>
    dispatch(
      storingFiles(async () => {
        const added = await storeDrafts(files, drafts);
        const present = selectAttachmentsOf(getState(), owner);
        const attachments = [
          ...removedAttachments(present, removedAttachmentIds, clock.now()),
          ...appendedAttachments(owner, present, added, clock.now()),
        ];
        dispatch(applyEdits({...ownerEdits(), attachments}));
      }),
    );
