import type {AttachmentFile} from '../../logbook/attachments/edits';
import type {Attachment} from '../../logbook/records/attachment';
import type {Files} from '../../services/files';
import {storingFilesFailed} from '../events';
import {clearSharedFiles, inAppFolder, storedFilePaths} from '../folders';
import {selectAttachments} from '../logbook';
import {selectIsOnboarded} from '../selectors';
import type {Reconciler, Thunk} from '../types';

export const attachmentFileOf = (
  files: Files,
  {filePath, mime, pageCount}: Attachment,
): AttachmentFile => ({
  path: inAppFolder(files, filePath),
  mime,
  pageCount,
});

/** A file's text and thumbnails are named after it: scans/a.pdf.txt belongs to scans/a.pdf. */
const ownerPathOf = (path: string): string => path.split('.', 2).join('.');

/** Removes the files that no attachment needs, once the stored state agrees. */
const removeUnusedFiles: Thunk = async (
  _dispatch,
  getState,
  {files, enqueue, persistence},
) => {
  const attachments = selectAttachments(getState());
  if (!selectIsOnboarded(getState()) || !(await persistence.save())) {
    return;
  }
  await enqueue(async () => {
    if (attachments !== selectAttachments(getState())) {
      return;
    }
    const needed = new Set(attachments.map(({filePath}) => filePath));
    const unused = [...(await storedFilePaths(files))].filter(
      path => !needed.has(ownerPathOf(path)),
    );
    if (unused.length > 0) {
      // A file that was shared may hold one of them.
      await clearSharedFiles(files);
    }
    for (const path of unused) {
      await files.remove(inAppFolder(files, path));
    }
  });
};

export const attachmentFilesReconciler: Reconciler = {
  watches: state => [
    state.logbook.attachments,
    state.logbook.documents,
    state.logbook.contracts,
    state.session.saveFailed,
  ],
  matches: storingFilesFailed.match,
  run: removeUnusedFiles,
};
