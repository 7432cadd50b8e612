import {v4 as uuid} from 'uuid';
import {safeFileName} from '../logbook/fileName';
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

const makeFreshFolder = async (
  files: Files,
  parent: string,
): Promise<string> => {
  const folder = `${parent}/${uuid()}`;
  await files.makeFolder(folder);
  return folder;
};

/** A fresh folder for drafts and staging, gone at the next launch. */
export const makeWorkFolder = (files: Files): Promise<string> =>
  makeFreshFolder(files, workRoot(files));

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

const outbox = (files: Files): string => `${workRoot(files)}/outbox`;

/** For a file to share. It stays for a while, since on Android the receiver reads it later. */
export const makeOutboxPath = async (
  files: Files,
  name: string,
  extension: string,
): Promise<string> => {
  const folder = await makeFreshFolder(files, outbox(files));
  return `${folder}/${safeFileName(name, extension)}`;
};

export const clearOutbox = (files: Files): Promise<void> =>
  files.remove(outbox(files));

export const clearWorkFolders = (files: Files): Promise<void> =>
  files.remove(workRoot(files));
