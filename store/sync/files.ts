import {fileNameOf, type Scan} from '../../logbook/records/attachment';
import type {SyncStore} from '../../services/syncStore';
import {inAppFolder, storedFilePaths, withWorkFolder} from '../folders';
import {selectAttachments} from '../logbook';
import {imageArrived} from '../session';
import type {Thunk} from '../types';

/** By way of the cache, so that a half-copied file never passes for the image. */
const pullFile =
  (syncStore: SyncStore, scan: Scan): Thunk<Promise<boolean>> =>
  (dispatch, _getState, {files}) =>
    withWorkFolder(files, async folder => {
      const download = `${folder}/${fileNameOf(scan)}`;
      const arrived = await syncStore.pullFile(fileNameOf(scan), download);
      if (arrived) {
        await files.move(download, inAppFolder(files, scan.filePath));
        dispatch(imageArrived());
      }
      return arrived;
    });

/** Resolves with the names of the images that are still missing here. */
export const pullFiles =
  (syncStore: SyncStore, held: Set<string>): Thunk<Promise<string[]>> =>
  async (dispatch, getState, {files}) => {
    const here = await storedFilePaths(files);
    const wanted = selectAttachments(getState()).filter(
      scan => !here.has(scan.filePath),
    );
    const missing: string[] = [];
    for (const scan of wanted) {
      // An image that fails is only late, and must not hold up the rest of the pass.
      const arrived =
        held.has(fileNameOf(scan)) &&
        (await dispatch(pullFile(syncStore, scan)).catch(() => false));
      if (!arrived) {
        missing.push(fileNameOf(scan));
      }
    }
    return missing;
  };

export const pushFiles =
  (syncStore: SyncStore, held: Set<string>): Thunk =>
  async (_dispatch, getState, {files}) => {
    const here = await storedFilePaths(files);
    for (const scan of selectAttachments(getState())) {
      if (here.has(scan.filePath) && !held.has(fileNameOf(scan))) {
        await syncStore.pushFile(
          fileNameOf(scan),
          inAppFolder(files, scan.filePath),
        );
      }
    }
  };
