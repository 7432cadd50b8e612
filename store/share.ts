import {messages} from './dialogs/messages';
import {UserError} from './errors';
import {makeShareFolder} from './folders';
import {selectIsCovered} from './lock/selectors';
import type {RootState} from './rootReducer';
import type {Thunk} from './types';

/** The system's picker and share sheet would open above the lock. */
export const assertNotCovered = (state: RootState): void => {
  if (selectIsCovered(state)) {
    throw new UserError(messages.lockedMeanwhile);
  }
};

export const shareFiles =
  (paths: string[], mime: string): Thunk =>
  async (_dispatch, getState, {sharer}) => {
    assertNotCovered(getState());
    await sharer.share(paths, mime);
  };

/** Shares PDFs of a work folder, which may then be removed before the receiver has read them. */
export const sharePdfs =
  (paths: string[]): Thunk =>
  async (dispatch, _getState, {files}) => {
    const folder = await makeShareFolder(files);
    const copyOf = (path: string): string =>
      folder + path.slice(path.lastIndexOf('/'));
    for (const path of paths) {
      await files.copy(path, copyOf(path));
    }
    await dispatch(shareFiles(paths.map(copyOf), 'application/pdf'));
  };
