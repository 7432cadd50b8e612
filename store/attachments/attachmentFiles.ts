import {v4 as uuid} from 'uuid';
import type {
  DraftAttachment,
  NewAttachment,
} from '../../logbook/documents/edits';
import {attachmentPath, textPathOf} from '../../logbook/records/attachment';
import type {Logbook} from '../../logbook/records/logbook';
import type {Files} from '../../services/files';
import {applyEdits} from '../edits';
import {
  clearSharedFiles,
  inAppFolder,
  makeAttachmentsFolder,
  storedFilePaths,
} from '../folders';
import {selectAttachments} from '../logbook';
import {selectIsOnboarded} from '../selectors';
import type {Reconciler, Thunk} from '../types';

const storeDraft = async (
  files: Files,
  {path, lines, width, height}: DraftAttachment,
): Promise<NewAttachment> => {
  const id = uuid();
  const filePath = attachmentPath(id, 'image/jpeg');
  await makeAttachmentsFolder(files);
  // A copy, so that the form still has its page if the save fails.
  await files.copy(path, inAppFolder(files, filePath));
  if (lines.length > 0) {
    await files.writeText(
      inAppFolder(files, textPathOf(filePath)),
      lines.join('\n'),
    );
  }
  return {id, filePath, width, height};
};

/** Stores the pages' files first, and then the edits that refer to them. */
export const withStoredDrafts =
  (
    drafts: DraftAttachment[],
    editsFor: (pages: NewAttachment[]) => Partial<Logbook>,
  ): Thunk =>
  (dispatch, _getState, {files, enqueue}) =>
    enqueue(async () => {
      const pages = await Promise.all(
        drafts.map(draft => storeDraft(files, draft)),
      );
      dispatch(applyEdits(editsFor(pages)));
    });

/** Removes the files that no scan needs, once the stored state agrees. */
const removeUnusedFiles: Thunk = async (
  _dispatch,
  getState,
  {files, enqueue, persistence},
) => {
  const scans = selectAttachments(getState());
  if (!selectIsOnboarded(getState()) || !(await persistence.save())) {
    return;
  }
  await enqueue(async () => {
    if (scans !== selectAttachments(getState())) {
      return;
    }
    const needed = new Set(
      scans.flatMap(({filePath}) => [filePath, textPathOf(filePath)]),
    );
    const unneeded = [...(await storedFilePaths(files))].filter(
      path => !needed.has(path),
    );
    if (unneeded.length > 0) {
      // A page or a report that was shared may hold a copy of one.
      await clearSharedFiles(files);
    }
    for (const path of unneeded) {
      await files.remove(inAppFolder(files, path));
    }
  });
};

export const attachmentFilesReconciler: Reconciler = {
  watches: ({logbook, session}) => [
    logbook.scans,
    logbook.documents,
    session.saveFailed,
  ],
  run: removeUnusedFiles,
};
