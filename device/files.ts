import fs from 'react-native-fs';
import type {Files} from '../services/files';
import {toFileUri} from './fileUri';

// iOS refuses an existing target by itself, but Android replaces it.
const refuseExisting = async (path: string): Promise<void> => {
  if (await fs.exists(path)) {
    throw new Error(`${path} exists already`);
  }
};

export const files: Files = {
  appFolder: fs.DocumentDirectoryPath,
  cacheFolder: fs.CachesDirectoryPath,
  uriOf: toFileUri,
  exists: (path: string): Promise<boolean> => fs.exists(path),
  sizeOf: async (path: string): Promise<number> => (await fs.stat(path)).size,
  hashOf: (path: string): Promise<string> => fs.hash(path, 'sha256'),
  list: (folder: string): Promise<string[]> => fs.readdir(folder),
  makeFolder: (folder: string): Promise<void> => fs.mkdir(folder),
  readText: (path: string): Promise<string> => fs.readFile(path, 'utf8'),
  writeText: (path: string, text: string): Promise<void> =>
    fs.writeFile(path, text, 'utf8'),
  readBase64: (path: string): Promise<string> => fs.readFile(path, 'base64'),
  // To iOS a length of zero means the rest of the file.
  readBase64Range: async (
    path: string,
    start: number,
    length: number,
  ): Promise<string> =>
    length === 0 ? '' : fs.read(path, length, start, 'base64'),
  writeBase64: (path: string, base64: string): Promise<void> =>
    fs.writeFile(path, base64, 'base64'),
  appendBase64: (path: string, base64: string): Promise<void> =>
    fs.appendFile(path, base64, 'base64'),
  copy: async (from: string, to: string): Promise<void> => {
    await refuseExisting(to);
    await fs.copyFile(from, to);
  },
  move: async (from: string, to: string): Promise<void> => {
    await refuseExisting(to);
    await fs.moveFile(from, to);
  },
  remove: async (path: string): Promise<void> => {
    try {
      await fs.unlink(path);
    } catch (error) {
      if (await fs.exists(path)) {
        throw error;
      }
    }
  },
};
