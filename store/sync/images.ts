import {imageNameOf, type Scan} from '../../logbook/records/scan';
import type {SyncStore} from '../../services/syncStore';
import {inAppFolder, storedScanPaths, withWorkFolder} from '../folders';
import {selectScans} from '../logbook';
import {imageArrived} from '../session';
import type {Thunk} from '../types';

/** By way of the cache, so that a half-copied file never passes for the image. */
const pullImage =
  (syncStore: SyncStore, scan: Scan): Thunk<Promise<boolean>> =>
  (dispatch, _getState, {files}) =>
    withWorkFolder(files, async folder => {
      const download = `${folder}/${imageNameOf(scan)}`;
      const arrived = await syncStore.pullImage(imageNameOf(scan), download);
      if (arrived) {
        await files.move(download, inAppFolder(files, scan.filePath));
        dispatch(imageArrived());
      }
      return arrived;
    });

/** Resolves with the names of the images that are still missing here. */
export const pullImages =
  (syncStore: SyncStore, held: Set<string>): Thunk<Promise<string[]>> =>
  async (dispatch, getState, {files}) => {
    const here = await storedScanPaths(files);
    const wanted = selectScans(getState()).filter(
      scan => !here.has(scan.filePath),
    );
    const missing: string[] = [];
    for (const scan of wanted) {
      // An image that fails is only late, and must not hold up the rest of the pass.
      const arrived =
        held.has(imageNameOf(scan)) &&
        (await dispatch(pullImage(syncStore, scan)).catch(() => false));
      if (!arrived) {
        missing.push(imageNameOf(scan));
      }
    }
    return missing;
  };

export const pushImages =
  (syncStore: SyncStore, held: Set<string>): Thunk =>
  async (_dispatch, getState, {files}) => {
    const here = await storedScanPaths(files);
    for (const scan of selectScans(getState())) {
      if (here.has(scan.filePath) && !held.has(imageNameOf(scan))) {
        await syncStore.pushImage(
          imageNameOf(scan),
          inAppFolder(files, scan.filePath),
        );
      }
    }
  };
