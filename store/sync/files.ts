import {type Attachment, fileNameOf} from '../../logbook/records/attachment';
import {ownedBy} from '../../logbook/records/owners';
import type {Versions} from '../../logbook/sync/progress';
import {syncKeyOf} from '../../logbook/sync/records';
import {SyncError, type SyncStore} from '../../services/syncStore';
import {inAppFolder, storedFilePaths, withWorkFolder} from '../folders';
import {logbookReplaced, selectAttachments, selectLogbook} from '../logbook';
import {filesArrived} from '../session';
import type {Thunk} from '../types';
import type {SyncStatusError} from './slice';

/**
 * By way of the cache, so that a half-copied file never passes for the
 * attachment. Resolves with the reason if the file has not come.
 */
const pullFile =
  (
    syncStore: SyncStore,
    attachment: Attachment,
    folder: string,
  ): Thunk<Promise<SyncStatusError | undefined>> =>
  async (dispatch, _getState, {files, logger}) => {
    const download = `${folder}/${fileNameOf(attachment)}`;
    const path = inAppFolder(files, attachment.filePath);
    try {
      if (!(await syncStore.pullFile(fileNameOf(attachment), download))) {
        return 'unreachable';
      }
      await files.move(download, path);
      dispatch(filesArrived([path]));
      return undefined;
    } catch (error) {
      if (error instanceof SyncError) {
        // A download needs room only here.
        return error.reason === 'full' ? 'deviceFull' : error.reason;
      }
      logger.error('sync', error);
      return 'unexpected';
    }
  };

interface PulledFiles {
  /** Why a file that iCloud has did not come. */
  error?: SyncStatusError;
  /** Some attachment's file is neither here nor in iCloud. */
  lacksFiles: boolean;
}

/** One file that fails does not hold up the others. */
export const pullFiles =
  (syncStore: SyncStore, inCloud: Set<string>): Thunk<Promise<PulledFiles>> =>
  async (dispatch, getState, {files}) => {
    const here = await storedFilePaths(files);
    const wanted = selectAttachments(getState()).filter(
      ({filePath}) => !here.has(filePath),
    );
    const listed = wanted.filter(each => inCloud.has(fileNameOf(each)));
    const lacksFiles = listed.length < wanted.length;
    if (listed.length === 0) {
      return {lacksFiles};
    }
    return withWorkFolder(files, async folder => {
      let error: SyncStatusError | undefined;
      for (const attachment of listed) {
        error =
          (await dispatch(pullFile(syncStore, attachment, folder))) ?? error;
      }
      return {error, lacksFiles};
    });
  };

/** Resolves with whether it pushed any. */
export const pushFiles =
  (syncStore: SyncStore, inCloud: Set<string>): Thunk<Promise<boolean>> =>
  async (_dispatch, getState, {files}) => {
    let hasPushed = false;
    for (const attachment of selectAttachments(getState())) {
      const path = inAppFolder(files, attachment.filePath);
      if (!inCloud.has(fileNameOf(attachment)) && (await files.exists(path))) {
        await syncStore.pushFile(fileNameOf(attachment), path);
        hasPushed = true;
      }
    }
    return hasPushed;
  };

/**
 * An attachment whose owner was deleted before it was ever pushed has no file
 * anywhere. Its record goes too, or an edit elsewhere would revive it empty.
 */
export const dropUnsyncedDeletions =
  (inCloud: Set<string>, pushed: Versions): Thunk<void> =>
  (dispatch, getState) => {
    const logbook = selectLogbook(getState());
    const hasDeletedOwner = ownedBy(logbook, owner => owner.deleted);
    const attachments = logbook.attachments.filter(
      record =>
        record.deleted ||
        !hasDeletedOwner(record) ||
        inCloud.has(fileNameOf(record)) ||
        syncKeyOf({kind: 'attachments', record}) in pushed,
    );
    if (attachments.length < logbook.attachments.length) {
      dispatch(logbookReplaced({...logbook, attachments}));
    }
  };
