import {v5 as namedUuid} from 'uuid';
import {type Bytes, textOf, utf8Of} from '../../logbook/bytes';
import {mimeOfBytes} from '../../logbook/fileTypes';
import type {Files} from '../../services/files';

interface MemoryFiles extends Files {
  contents: Map<string, Bytes>;
}

const parentOf = (path: string): string => path.slice(0, path.lastIndexOf('/'));

/** As strict as iOS: no writing without a folder, and no moving onto a file. */
export const createFiles = (
  contents: Map<string, Bytes> = new Map(),
): MemoryFiles => {
  const folders = new Set(['/app', '/cache']);

  const read = (path: string): Bytes => {
    const bytes = contents.get(path);
    if (bytes === undefined) {
      throw new Error(`No such file: ${path}`);
    }
    return bytes;
  };

  const write = (path: string, bytes: Bytes): void => {
    if (!folders.has(parentOf(path))) {
      throw new Error(`No such folder: ${parentOf(path)}`);
    }
    contents.set(path, bytes);
  };

  const copy = async (from: string, to: string): Promise<void> => {
    if (contents.has(to)) {
      throw new Error(`Already there: ${to}`);
    }
    write(to, read(from));
  };

  const remove = async (removed: string): Promise<void> => {
    for (const path of [...contents.keys(), ...folders]) {
      if (path === removed || path.startsWith(`${removed}/`)) {
        contents.delete(path);
        folders.delete(path);
      }
    }
  };

  return {
    contents,
    appFolder: '/app',
    cacheFolder: '/cache',
    uriOf: path => `data:${mimeOfBytes(read(path))};base64,${btoa(read(path))}`,
    exists: async path => contents.has(path) || folders.has(path),
    sizeOf: async path => read(path).length,
    hashOf: async path => namedUuid(btoa(read(path)), namedUuid.URL),
    list: async folder => {
      if (!folders.has(folder)) {
        throw new Error(`No such folder: ${folder}`);
      }
      return [...contents.keys(), ...folders]
        .filter(path => parentOf(path) === folder)
        .map(path => path.slice(folder.length + 1));
    },
    makeFolder: async folder => {
      for (let path = folder; path; path = parentOf(path)) {
        folders.add(path);
      }
    },
    readText: async path => textOf(read(path)),
    writeText: async (path, text) => write(path, utf8Of(text)),
    readBase64: async path => btoa(read(path)),
    readBase64Range: async (path, start, length) => {
      if (start + length > read(path).length) {
        throw new Error(`Read past the end of ${path}`);
      }
      return btoa(read(path).slice(start, start + length));
    },
    writeBase64: async (path, base64) => write(path, atob(base64)),
    appendBase64: async (path, base64) =>
      write(path, read(path) + atob(base64)),
    copy,
    move: (from, to) => copy(from, to).then(() => remove(from)),
    remove,
  };
};
