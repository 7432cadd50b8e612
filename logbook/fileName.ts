import {utf8Of} from './bytes';
import {tidy} from './text';

// File systems take 255 bytes, and an ending has to fit too.
const MAX_BYTES = 200;

/** A name that every file system and mail program takes, in any alphabet. */
const plainName = (name: string): string => {
  const letters = [
    ...tidy(
      name
        .normalize('NFC')
        .replace(/\b\/\b/g, '-')
        .replace(/[^\p{L}\p{M}\p{N}-]/gu, ' '),
    ),
  ].slice(0, MAX_BYTES);
  while (utf8Of(letters.join('')).length > MAX_BYTES) {
    letters.pop();
  }
  return letters.join('').trim() || 'Dittybox';
};

export const safeFileName = (name: string, extension: string): string =>
  `${plainName(name)}.${extension}`;

/** Gives names for one folder: the second "Visa" is "Visa 2", in any letter case. */
export const createFileNamer = (
  extension: string,
): ((name: string) => string) => {
  const taken = new Set<string>();
  return name => {
    let unique = plainName(name);
    for (let count = 2; taken.has(unique.toLowerCase()); count++) {
      unique = `${plainName(name)} ${count}`;
    }
    taken.add(unique.toLowerCase());
    return `${unique}.${extension}`;
  };
};
