import {v4 as uuid} from 'uuid';
import {type BackupContents, contentsOf} from '../../logbook/backup/contents';
import {parseBackup} from '../../logbook/backup/parse';
import {cleanBase64, createSplitter} from '../../logbook/backup/split';
import {assertFits} from '../../logbook/records/size';
import type {Files} from '../../services/files';
import {makeWorkFolder} from '../folders';
import type {Thunk} from '../types';
import type {OnProgress} from './exportBackup';

const CHUNK_BYTES = 768 * 1024;

/** A file that has been checked whole, with its images waiting in `folder`. */
export interface StagedBackup extends BackupContents {
  folder: string;
}

/**
 * A whole file can be longer than Hermes's longest string. So it is read in
 * chunks, each image goes to a file as it closes, and only the rest is parsed.
 */
export const stageBackup = async (
  files: Files,
  {path, folder}: {path: string; folder: string},
  onProgress: OnProgress,
  chunkBytes: number = CHUNK_BYTES,
): Promise<StagedBackup> => {
  const size = await files.sizeOf(path);
  const splitter = createSplitter();
  const imageNames: (string | undefined)[] = [];

  for (let start = 0; start < size; start += chunkBytes) {
    const length = Math.min(chunkBytes, size - start);
    const chunk = atob(await files.readBase64Range(path, start, length));
    for (const image of splitter.take(chunk)) {
      imageNames.push(await stageImage(files, folder, image));
    }
    onProgress((start + length) / size);
  }

  const contents = contentsOf(parseBackup(splitter.remainder()), imageNames);
  assertFits(contents.logbook);
  return {...contents, folder};
};

const stageImage = async (
  files: Files,
  folder: string,
  image: string,
): Promise<string | undefined> => {
  const base64 = cleanBase64(image);
  if (base64 === undefined) {
    return undefined;
  }
  const name = uuid();
  await files.writeBase64(`${folder}/${name}`, base64);
  return name;
};

/** Changes nothing. Resolves with nothing when the user cancels. */
export const pickBackup =
  (onProgress: OnProgress): Thunk<Promise<StagedBackup | undefined>> =>
  async (_dispatch, _getState, {filePicker, files}) => {
    const folder = await makeWorkFolder(files);
    const path = `${folder}/backup.json`;
    let staged: StagedBackup | undefined;
    try {
      if (await filePicker.pickInto(path)) {
        staged = await stageBackup(files, {path, folder}, onProgress);
      }
      return staged;
    } finally {
      await files.remove(staged ? path : folder);
    }
  };
