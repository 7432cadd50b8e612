import {keptScans} from '../../logbook/documents/current';
import type {Logbook} from '../../logbook/records/logbook';
import {mimeOf, scanPath, textPathOf} from '../../logbook/records/scan';
import {isTombstone} from '../../logbook/records/stamps';
import type {Files} from '../../services/files';
import {inAppFolder, storedScanPaths} from '../folders';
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
  const here = await storedScanPaths(files);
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
        filePath: scanPath(image.name, mimeOf(scan.filePath)),
      };
    }
  }
  return {...logbook, scans};
};

/** Only ever adds files, so the old logbook stays whole whatever happens next. */
export const placeImages = async (
  files: Files,
  {folder, images}: StagedBackup,
  logbook: Logbook,
): Promise<void> => {
  const here = await storedScanPaths(files);
  for (const {id, filePath} of keptScans(logbook.scans, logbook.documents)) {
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
