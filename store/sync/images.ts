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

/** Resolves with whether every image that the store holds is now here too. */
export const pullImages =
  (syncStore: SyncStore, held: Set<string>): Thunk<Promise<boolean>> =>
  async (dispatch, getState, {files}) => {
    const here = await storedScanPaths(files);
    let allArrived = true;
    for (const scan of selectScans(getState())) {
      if (!here.has(scan.filePath) && held.has(imageNameOf(scan))) {
        allArrived = (await dispatch(pullImage(syncStore, scan))) && allArrived;
      }
    }
    return allArrived;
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
