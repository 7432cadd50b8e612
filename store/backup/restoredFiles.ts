import {attachmentPath, textPathOf} from '../../logbook/records/attachment';
import type {Logbook} from '../../logbook/records/logbook';
import {liveAttachments} from '../../logbook/records/owners';
import {isTombstone} from '../../logbook/records/stamps';
import type {Files} from '../../services/files';
import {inAppFolder, storedFilePaths} from '../folders';
import type {StagedBackup} from './readBackup';

/** The backup's logbook, with a fresh path wherever a different file has the usual one. */
export const withFreePaths = async (
  files: Files,
  {folder, stagedFiles, logbook}: StagedBackup,
): Promise<Logbook> => {
  const here = await storedFilePaths(files);
  const attachments = [...logbook.attachments];
  for (const [index, attachment] of logbook.attachments.entries()) {
    const staged = stagedFiles.get(attachment.id);
    if (!staged || isTombstone(attachment) || !here.has(attachment.filePath)) {
      continue;
    }
    const ourHash = await files.hashOf(inAppFolder(files, attachment.filePath));
    if (ourHash !== (await files.hashOf(`${folder}/${staged.name}`))) {
      attachments[index] = {
        ...attachment,
        filePath: attachmentPath(staged.name, attachment.mime),
      };
    }
  }
  return {...logbook, attachments};
};

/** Only ever adds files, so the old logbook stays whole whatever happens next. Gives their paths. */
export const placeFiles = async (
  files: Files,
  {folder, stagedFiles}: StagedBackup,
  logbook: Logbook,
): Promise<string[]> => {
  const here = await storedFilePaths(files);
  const placed: string[] = [];
  for (const {id, filePath} of liveAttachments(logbook.attachments, logbook)) {
    const staged = stagedFiles.get(id);
    const path = inAppFolder(files, filePath);
    if (staged && !here.has(filePath)) {
      await files.move(`${folder}/${staged.name}`, path);
      placed.push(path);
      if (staged.ocrText) {
        await files.writeText(textPathOf(path), staged.ocrText);
      }
    }
  }
  return placed;
};
