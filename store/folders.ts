import {v4 as uuid} from 'uuid';
import {SCANS_FOLDER} from '../logbook/records/scan';
import type {Files} from '../services/files';

export const inAppFolder = (files: Files, relativePath: string): string =>
  `${files.appFolder}/${relativePath}`;

/** The paths of all that is in the scans folder, relative to the app's folder. */
export const storedScanPaths = async (files: Files): Promise<Set<string>> => {
  const folder = await makeScansFolder(files);
  return new Set(
    (await files.list(folder)).map(name => `${SCANS_FOLDER}/${name}`),
  );
};

export const makeScansFolder = async (files: Files): Promise<string> => {
  const folder = inAppFolder(files, SCANS_FOLDER);
  await files.makeFolder(folder);
  return folder;
};

const workRoot = (files: Files): string => `${files.cacheFolder}/work`;

/** A fresh folder for drafts, staging and sharing, gone at the next launch. */
export const makeWorkFolder = async (files: Files): Promise<string> => {
  const folder = `${workRoot(files)}/${uuid()}`;
  await files.makeFolder(folder);
  return folder;
};

export const withWorkFolder = async <T>(
  files: Files,
  work: (folder: string) => Promise<T>,
): Promise<T> => {
  const folder = await makeWorkFolder(files);
  try {
    return await work(folder);
  } finally {
    await files.remove(folder);
  }
};

/** Shared files wait for this: on Android the receiver reads them afterwards. */
export const clearWorkFolders = (files: Files): Promise<void> =>
  files.remove(workRoot(files));
