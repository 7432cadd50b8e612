import {liveAttachments} from '../../logbook/documents/current';
import {
  attachmentPath,
  mimeOf,
  textPathOf,
} from '../../logbook/records/attachment';
import type {Logbook} from '../../logbook/records/logbook';
import {isTombstone} from '../../logbook/records/stamps';
import type {Files} from '../../services/files';
import {inAppFolder, storedFilePaths} from '../folders';
import type {StagedBackup} from './readBackup';

const haveSameBytes = async (
  files: Files,
  a: string,
  b: string,
): Promise<boolean> =>
  (await files.readBase64(a)) === (await files.readBase64(b));

/** The backup's logbook, with a fresh path wherever a different image has the usual one. */
export const withFreePaths = async (
  files: Files,
  {folder, images, logbook}: StagedBackup,
): Promise<Logbook> => {
  const here = await storedFilePaths(files);
  const scans = [...logbook.scans];
  for (const [index, scan] of logbook.scans.entries()) {
    const image = images.get(scan.id);
    if (!image || isTombstone(scan) || !here.has(scan.filePath)) {
      continue;
    }
    if (
      !(await haveSameBytes(
        files,
        inAppFolder(files, scan.filePath),
        `${folder}/${image.name}`,
      ))
    ) {
      scans[index] = {
        ...scan,
        filePath: attachmentPath(image.name, mimeOf(scan.filePath)),
      };
    }
  }
  return {...logbook, scans};
};

/** Only ever adds files, so the old logbook stays whole whatever happens next. */
export const placeFiles = async (
  files: Files,
  {folder, images}: StagedBackup,
  logbook: Logbook,
): Promise<void> => {
  const here = await storedFilePaths(files);
  for (const {id, filePath} of liveAttachments(
    logbook.scans,
    logbook.documents,
  )) {
    const image = images.get(id);
    if (image && !here.has(filePath)) {
      await files.move(`${folder}/${image.name}`, inAppFolder(files, filePath));
      if (image.ocrText) {
        await files.writeText(
          inAppFolder(files, textPathOf(filePath)),
          image.ocrText,
        );
      }
    }
  }
};
