import {MEGABYTE} from '../records/size';
import type {Bytes} from './bytes';
import {BackupError} from './format';

export const MAX_TEXT_MEGABYTES = 32;
export const MAX_SCAN_MEGABYTES = 30;

const MAX_REMAINDER_LENGTH = MAX_TEXT_MEGABYTES * MEGABYTE;
const MAX_BASE64_LENGTH = (MAX_SCAN_MEGABYTES * MEGABYTE * 4) / 3;

// Quotes inside a JSON string are escaped, so no note can look like this key.
// JSON allows each letter of the key to be escaped too.
const IMAGE_OPENING =
  /"(b|\\u0062)(a|\\u0061)(s|\\u0073)(e|\\u0065)(6|\\u0036)(4|\\u0034)"\s*:\s*"/;

// Held back from each chunk, in case the opening straddles two.
const LONGEST_OPENING = 256;

interface Splitter {
  /** Gives the `base64` values that closed in this chunk, still JSON-escaped. */
  take(chunk: Bytes): Bytes[];
  /** The file with each such value replaced by its number, counted from 0. */
  remainder(): Bytes;
}

export const createSplitter = (): Splitter => {
  // In base64, which is a copy: a mere slice could keep its whole chunk in memory.
  const keptParts: string[] = [];
  let keptLength = 0;
  let unread = '';
  let openImage: Bytes | undefined;
  let imageCount = 0;

  const consume = (length: number): Bytes => {
    const consumed = unread.slice(0, length);
    unread = unread.slice(length);
    return consumed;
  };

  const keep = (part: Bytes): void => {
    keptLength += part.length;
    if (keptLength > MAX_REMAINDER_LENGTH) {
      throw new BackupError('tooMuchText');
    }
    keptParts.push(btoa(part));
  };

  const readUpToImage = (): boolean => {
    const opening = IMAGE_OPENING.exec(unread);
    const length = opening
      ? opening.index + opening[0].length
      : Math.max(0, unread.length - LONGEST_OPENING);
    keep(consume(length));
    return opening !== null;
  };

  const readImage = (): Bytes | undefined => {
    if (openImage === undefined && !readUpToImage()) {
      return undefined;
    }
    const end = unread.indexOf('"');
    const image = (openImage ?? '') + consume(end < 0 ? unread.length : end);
    if (image.length > MAX_BASE64_LENGTH) {
      throw new BackupError('scanTooLarge');
    }
    if (end < 0) {
      openImage = image;
      return undefined;
    }
    openImage = undefined;
    keep(String(imageCount++));
    return image;
  };

  return {
    take: chunk => {
      unread += chunk;
      const images: Bytes[] = [];
      for (let image = readImage(); image !== undefined; image = readImage()) {
        images.push(image);
      }
      return images;
    },
    remainder: () => keptParts.map(part => atob(part)).join('') + unread,
  };
};

/** Plain base64 from a value as the file has it, or nothing if it is damaged. */
export const cleanBase64 = (escaped: Bytes): string | undefined => {
  try {
    return btoa(atob(JSON.parse(`"${escaped}"`)));
  } catch {
    return undefined;
  }
};
