import {
  BACKUP_CLOSING,
  backupAttachment,
  backupOpening,
} from '../../logbook/backup/write';
import {dayOf} from '../../logbook/days';
import {textPathOf} from '../../logbook/records/attachment';
import {deviceChanged} from '../device';
import {inAppFolder, storedFilePaths, withWorkFolder} from '../folders';
import {selectAttachments, selectLogbook} from '../logbook';
import {selectIsCovered} from '../selectors';
import type {Thunk} from '../types';

/** Called with the share of the work that is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

interface Exported {
  /** Scans left out because their image is not on this device. */
  missingScans: number;
}

/** Holds one scan in memory at a time. */
const writeBackup =
  (path: string, onProgress: OnProgress): Thunk<Promise<Exported>> =>
  async (_dispatch, getState, {clock, files}) => {
    const state = getState();
    const here = await storedFilePaths(files);
    const scans = selectAttachments(state).filter(scan =>
      here.has(scan.filePath),
    );

    await files.writeBase64(
      path,
      btoa(backupOpening(selectLogbook(state), clock.now())),
    );
    for (const [index, scan] of scans.entries()) {
      const textPath = textPathOf(scan.filePath);
      const ocrText = here.has(textPath)
        ? await files.readText(inAppFolder(files, textPath))
        : '';
      const image = await files.readBase64(inAppFolder(files, scan.filePath));
      const separator = index > 0 ? ',' : '';
      await files.appendBase64(
        path,
        btoa(separator + backupAttachment(scan, ocrText, image)),
      );
      onProgress((index + 1) / scans.length);
    }
    await files.appendBase64(path, btoa(BACKUP_CLOSING));
    return {missingScans: selectAttachments(state).length - scans.length};
  };

/** Resolves with nothing when the user cancels. */
export const exportBackup =
  (onProgress: OnProgress): Thunk<Promise<Exported | undefined>> =>
  (dispatch, getState, {clock, filePicker, files, enqueue}) =>
    withWorkFolder(files, async folder => {
      const today = dayOf(clock.now());
      const path = `${folder}/dittybox-backup-${today}.json`;
      const exported = await enqueue(() =>
        dispatch(writeBackup(path, onProgress)),
      );
      // The system's picker would open above the lock.
      if (selectIsCovered(getState())) {
        throw new Error('The app was locked while the backup was written');
      }
      if (!(await filePicker.saveCopy(path, 'application/json'))) {
        return undefined;
      }
      dispatch(deviceChanged({lastBackupDay: today}));
      return exported;
    });
