import {v4 as uuid} from 'uuid';
import type {DraftPage, NewPage} from '../../logbook/documents/edits';
import type {Logbook} from '../../logbook/records/logbook';
import {scanPath, textPathOf} from '../../logbook/records/scan';
import type {Files} from '../../services/files';
import {applyEdits} from '../edits';
import {
  clearOutbox,
  inAppFolder,
  makeScansFolder,
  storedScanPaths,
} from '../folders';
import {selectScans} from '../logbook';
import {selectIsOnboarded} from '../selectors';
import type {Follower, Thunk} from '../types';

const storePage = async (
  files: Files,
  {path, lines, width, height}: DraftPage,
): Promise<NewPage> => {
  const id = uuid();
  const filePath = scanPath(id, 'image/jpeg');
  await makeScansFolder(files);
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
export const withStoredPages =
  (
    drafts: DraftPage[],
    editsFor: (pages: NewPage[]) => Partial<Logbook>,
  ): Thunk =>
  (dispatch, _getState, {files, inTurn}) =>
    inTurn(async () => {
      const pages = await Promise.all(
        drafts.map(draft => storePage(files, draft)),
      );
      dispatch(applyEdits(editsFor(pages)));
    });

/** Removes the files that no scan needs, once the stored state agrees. */
const sweepScanFiles: Thunk = async (
  _dispatch,
  getState,
  {files, inTurn, persistence},
) => {
  const scans = selectScans(getState());
  if (!selectIsOnboarded(getState()) || !(await persistence.save())) {
    return;
  }
  await inTurn(async () => {
    if (scans !== selectScans(getState())) {
      return;
    }
    const needed = new Set(
      scans.flatMap(({filePath}) => [filePath, textPathOf(filePath)]),
    );
    const unneeded = [...(await storedScanPaths(files))].filter(
      path => !needed.has(path),
    );
    if (unneeded.length > 0) {
      // A page or a report that was shared may hold a copy of one.
      await clearOutbox(files);
    }
    for (const path of unneeded) {
      await files.remove(inAppFolder(files, path));
    }
  });
};

export const scanFilesFollower: Follower = {
  watches: ({logbook, session}) => [
    logbook.scans,
    logbook.documents,
    session.saveFailed,
  ],
  pass: sweepScanFiles,
};
