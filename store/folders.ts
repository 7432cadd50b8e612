import {v4 as uuid} from 'uuid';
import {safeFileName} from '../logbook/fileName';
import {ATTACHMENTS_FOLDER} from '../logbook/records/attachment';
import type {Files} from '../services/files';

export const inAppFolder = (files: Files, relativePath: string): string =>
  `${files.appFolder}/${relativePath}`;

/** The paths of all that is in the attachments' folder, relative to the app's folder. */
export const storedFilePaths = async (files: Files): Promise<Set<string>> => {
  const folder = await makeAttachmentsFolder(files);
  return new Set(
    (await files.list(folder)).map(name => `${ATTACHMENTS_FOLDER}/${name}`),
  );
};

export const makeAttachmentsFolder = async (files: Files): Promise<string> => {
  const folder = inAppFolder(files, ATTACHMENTS_FOLDER);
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

const sharedFolder = (files: Files): string => `${workRoot(files)}/shared`;

/** For files to share. It stays for a while, since on Android the receiver reads them later. */
export const makeShareFolder = (files: Files): Promise<string> =>
  makeFreshFolder(files, sharedFolder(files));

export const makeSharePath = async (
  files: Files,
  name: string,
  extension: string,
): Promise<string> =>
  `${await makeShareFolder(files)}/${safeFileName(name, extension)}`;

export const clearSharedFiles = (files: Files): Promise<void> =>
  files.remove(sharedFolder(files));

export const clearWorkFolders = (files: Files): Promise<void> =>
  files.remove(workRoot(files));
