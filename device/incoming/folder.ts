import {v4 as uuid} from 'uuid';
import type {IncomingFile} from '../../services/incomingFiles';
import {files} from '../files';
import {logger} from '../logger';

const FOLDER = `${files.cacheFolder}/incoming`;

let leftoversRemoved: Promise<void> | undefined;

/** Every copy waits for this, so removing an earlier launch's files takes none of ours. */
export const prepareIncomingFolder = async (): Promise<string> => {
  leftoversRemoved ??= files
    .remove(FOLDER)
    .catch(error => logger.error('removing old incoming files', error));
  await leftoversRemoved;
  return FOLDER;
};

/** Has `write` fill a new path in the folder. One file's failure spares its batch. */
export const receiveFile = async (
  name: string,
  write: (path: string) => Promise<void>,
): Promise<IncomingFile> => {
  try {
    const folder = await prepareIncomingFolder();
    await files.makeFolder(folder);
    const path = `${folder}/${uuid()}`;
    await write(path);
    return {name, path};
  } catch (error) {
    logger.error('copying an incoming file', error);
    return {name};
  }
};
