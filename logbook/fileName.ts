import {tidy} from './text';

const MAX_LETTERS = 80;

/** A name that every file system and mail program takes, in any alphabet. */
export const safeFileName = (name: string, extension: string): string => {
  const plain = tidy(name.normalize('NFC').replace(/[^\p{L}\p{N}-]/gu, ' '));
  const short = [...plain].slice(0, MAX_LETTERS).join('').trim();
  return `${short || 'Dittybox'}.${extension}`;
};
