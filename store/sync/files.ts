import {type Attachment, fileNameOf} from '../../logbook/records/attachment';
import {ownedBy} from '../../logbook/records/owners';
import type {Versions} from '../../logbook/sync/progress';
import {syncKeyOf} from '../../logbook/sync/records';
import {SyncError, type SyncStore} from '../../services/syncStore';
import {inAppFolder, storedFilePaths, withWorkFolder} from '../folders';
import {logbookReplaced, selectAttachments, selectLogbook} from '../logbook';
import {filesArrived} from '../session';
import type {Thunk} from '../types';

/** By way of the cache, so that a half-copied file never passes for the attachment. */
const pullFile =
  (
    syncStore: SyncStore,
    attachment: Attachment,
    folder: string,
  ): Thunk<Promise<boolean>> =>
  async (dispatch, _getState, {files, logger}) => {
    const download = `${folder}/${fileNameOf(attachment)}`;
    const path = inAppFolder(files, attachment.filePath);
    try {
      if (!(await syncStore.pullFile(fileNameOf(attachment), download))) {
        return false;
      }
      await files.move(download, path);
      dispatch(filesArrived([path]));
      return true;
    } catch (error) {
      // One file that fails is only late, and must not hold up the others.
      if (!(error instanceof SyncError)) {
        logger.error('sync', error);
      }
      return false;
    }
  };

/** Resolves with the names of the files that are still missing here. */
export const pullFiles =
  (syncStore: SyncStore, inCloud: Set<string>): Thunk<Promise<string[]>> =>
  async (dispatch, getState, {files}) => {
    const here = await storedFilePaths(files);
    const wanted = selectAttachments(getState()).filter(
      ({filePath}) => !here.has(filePath),
    );
    if (wanted.length === 0) {
      return [];
    }
    return withWorkFolder(files, async folder => {
      const missing: string[] = [];
      for (const attachment of wanted) {
        const name = fileNameOf(attachment);
        if (
          !inCloud.has(name) ||
          !(await dispatch(pullFile(syncStore, attachment, folder)))
        ) {
          missing.push(name);
        }
      }
      return missing;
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
