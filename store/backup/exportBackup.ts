import {MAX_RECOGNISED_CHARACTERS} from '../../logbook/backup/split';
import {
  BACKUP_CLOSING,
  backupAttachment,
  backupOpening,
} from '../../logbook/backup/write';
import {dayOf} from '../../logbook/days';
import {mimeOfBytes, SIGNATURE_BYTES} from '../../logbook/fileTypes';
import {textPathOf} from '../../logbook/records/attachment';
import {backupExported, selectDevice} from '../device';
import {messages} from '../dialogs/messages';
import {UserError} from '../errors';
import {inAppFolder, storedFilePaths, withWorkFolder} from '../folders';
import {selectAttachments, selectLogbook} from '../logbook';
import {assertNotCovered} from '../share';
import type {OnProgress, Thunk} from '../types';

interface Exported {
  /** Attachments left out because their file is not on this device, or is damaged. */
  missingFiles: number;
}

/** Holds one attachment in memory at a time. */
const writeBackup =
  (path: string, onProgress: OnProgress): Thunk<Promise<Exported>> =>
  async (_dispatch, getState, {clock, files}) => {
    const state = getState();
    const here = await storedFilePaths(files);
    const attachments = selectAttachments(state);
    const usesCalendar = selectDevice(state).calendarLinks.length > 0;
    let written = 0;
    let charactersLeft = MAX_RECOGNISED_CHARACTERS;

    await files.writeBase64(
      path,
      btoa(backupOpening(selectLogbook(state), usesCalendar, clock.now())),
    );
    for (const [index, attachment] of attachments.entries()) {
      const {filePath} = attachment;
      const base64 = here.has(filePath)
        ? await files.readBase64(inAppFolder(files, filePath))
        : '';
      // An import would refuse the whole backup for one file of no known type.
      if (mimeOfBytes(atob(base64.slice(0, 2 * SIGNATURE_BYTES)))) {
        const textPath = textPathOf(filePath);
        const recognised = here.has(textPath)
          ? await files.readText(inAppFolder(files, textPath))
          : '';
        const ocrText = recognised.slice(0, charactersLeft);
        charactersLeft -= ocrText.length;
        const separator = written > 0 ? ',' : '';
        await files.appendBase64(
          path,
          btoa(separator + backupAttachment(attachment, ocrText, base64)),
        );
        written += 1;
      }
      onProgress((index + 1) / attachments.length);
    }
    await files.appendBase64(path, btoa(BACKUP_CLOSING));
    return {missingFiles: attachments.length - written};
  };

/** Resolves with nothing when the user cancels. */
export const exportBackup =
  (onProgress: OnProgress): Thunk<Promise<Exported | undefined>> =>
  (dispatch, getState, {clock, filePicker, files, enqueue, logger}) =>
    withWorkFolder(files, async folder => {
      const startedAt = clock.now();
      const path = `${folder}/dittybox-backup-${dayOf(startedAt)}.json`;
      const exported = await enqueue(() =>
        dispatch(writeBackup(path, onProgress)),
      );
      assertNotCovered(getState());
      const isSaved = await filePicker
        .saveCopy(path, 'application/json')
        .catch(error => {
          logger.error('export', error);
          throw new UserError(messages.notSavedThere);
        });
      if (!isSaved) {
        return undefined;
      }
      dispatch(backupExported(startedAt.toISOString()));
      return exported;
    });
