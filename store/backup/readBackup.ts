import {v4 as uuid} from 'uuid';
import {type BackupContents, contentsOf} from '../../logbook/backup/contents';
import {parseBackup} from '../../logbook/backup/parse';
import {createSplitter, decodeFile} from '../../logbook/backup/split';
import {type Mime, mimeOfBytes} from '../../logbook/fileTypes';
import {emptyLogbook} from '../../logbook/records/logbook';
import {withinSizeLimit} from '../../logbook/records/size';
import type {Files} from '../../services/files';
import {makeWorkFolder} from '../folders';
import type {OnProgress, Thunk} from '../types';

const CHUNK_BYTES = 768 * 1024;

/** A backup that has been checked whole, with its files waiting in `folder`. */
export interface StagedBackup extends BackupContents {
  folder: string;
}

/**
 * A whole file can be longer than Hermes's longest string. So it is read in
 * chunks, each attachment goes to a file as it closes, and only the rest is parsed.
 */
export const stageBackup = async (
  files: Files,
  {path, folder}: {path: string; folder: string},
  onProgress: OnProgress,
  chunkBytes: number = CHUNK_BYTES,
): Promise<StagedBackup> => {
  const size = await files.sizeOf(path);
  const splitter = createSplitter(uuid);
  const mimes = new Map<string, Mime>();

  for (let start = 0; start < size; start += chunkBytes) {
    const length = Math.min(chunkBytes, size - start);
    const chunk = atob(await files.readBase64Range(path, start, length));
    for (const {name, base64} of splitter.take(chunk)) {
      const bytes = decodeFile(base64);
      const mime = mimeOfBytes(bytes);
      if (mime) {
        await files.writeBase64(`${folder}/${name}`, btoa(bytes));
        mimes.set(name, mime);
      }
    }
    onProgress((start + length) / size);
  }

  const contents = contentsOf(parseBackup(splitter.remainder()), mimes);
  return {
    ...contents,
    logbook: withinSizeLimit(contents.logbook, emptyLogbook()),
    folder,
  };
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
