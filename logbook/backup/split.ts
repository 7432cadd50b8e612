import type {Bytes} from '../bytes';
import {MAX_FILE_MEGABYTES} from '../records/attachment';
import {MEGABYTE} from '../records/size';
import {BackupError} from './format';

// Each limit lies above the backup of a full logbook, however it is indented.
const MAX_REMAINDER_LENGTH = 12 * MEGABYTE;
const MAX_VALUES = 400_000;
const MAX_FILES = 7_500;

/** A backup takes no more recognised text than this, to stay within those limits. */
export const MAX_RECOGNISED_CHARACTERS = 2_000_000;

const MAX_BASE64_LENGTH = (MAX_FILE_MEGABYTES * MEGABYTE * 4) / 3;

// `"base64": "`. Quotes inside a JSON string are escaped, so no note can look like
// this. JSON allows each letter of the key to be escaped too.
const FILE_OPENING =
  /"(b|\\u0062)(a|\\u0061)(s|\\u0073)(e|\\u0065)(6|\\u0036)(4|\\u0034)"\s*:\s*"/;

// Held back from each chunk, in case the opening straddles two.
const LONGEST_OPENING = 256;

// Every JSON value but the outermost follows one of these.
const BEFORE_A_VALUE = /[,[{]/g;

interface SplitFile {
  name: string;
  /** Still JSON-escaped. */
  base64: Bytes;
}

interface Splitter {
  /** Gives the files that closed in this chunk. */
  take(chunk: Bytes): SplitFile[];
  /** The backup with `"stagedName": "<name>"` in place of each `"base64": "…"`. */
  remainder(): Bytes;
}

export const createSplitter = (newName: () => string): Splitter => {
  // In base64, which is a copy: a mere slice could keep its whole chunk in memory.
  const keptParts: string[] = [];
  let keptLength = 0;
  let valueCount = 0;
  let fileCount = 0;
  let unread = '';
  let openFile: Bytes | undefined;

  const consume = (length: number): Bytes => {
    const consumed = unread.slice(0, length);
    unread = unread.slice(length);
    return consumed;
  };

  const keep = (part: Bytes): void => {
    keptLength += part.length;
    valueCount += part.length - part.replace(BEFORE_A_VALUE, '').length;
    if (
      keptLength > MAX_REMAINDER_LENGTH ||
      valueCount > MAX_VALUES ||
      fileCount > MAX_FILES
    ) {
      throw new BackupError('tooMuchData');
    }
    keptParts.push(btoa(part));
  };

  const readUpToFile = (): boolean => {
    const opening = FILE_OPENING.exec(unread);
    keep(
      consume(opening?.index ?? Math.max(0, unread.length - LONGEST_OPENING)),
    );
    consume(opening?.[0].length ?? 0);
    return opening !== null;
  };

  const readFile = (): SplitFile | undefined => {
    if (openFile === undefined && !readUpToFile()) {
      return undefined;
    }
    const end = unread.indexOf('"');
    const base64 = (openFile ?? '') + consume(end < 0 ? unread.length : end);
    if (base64.length > MAX_BASE64_LENGTH) {
      throw new BackupError('fileTooLarge');
    }
    if (end < 0) {
      openFile = base64;
      return undefined;
    }
    const name = newName();
    openFile = undefined;
    fileCount += 1;
    keep(`"stagedName":"${name}`);
    return {name, base64};
  };

  return {
    take: chunk => {
      unread += chunk;
      const files: SplitFile[] = [];
      for (let file = readFile(); file; file = readFile()) {
        files.push(file);
      }
      return files;
    },
    remainder: () => keptParts.map(part => atob(part)).join('') + unread,
  };
};

/** The bytes of a value as the backup has it, or none if it is damaged. */
export const decodeFile = (escaped: Bytes): Bytes => {
  try {
    return atob(JSON.parse(`"${escaped}"`));
  } catch {
    return '';
  }
};
