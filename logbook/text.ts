import {groupBy} from './groupBy';

// Unicode does not split these into a plain letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};

/** One line of text without stray spaces. */
export const tidy = (text: string): string => text.replace(/\s+/g, ' ').trim();

/** Text for comparing: no letter case, accents or stray spaces. */
export const fold = (text: string): string =>
  tidy(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđıßæœ’]/g, letter => PLAIN_LETTERS[letter]);

/** Folded words with one space between them, and no punctuation. */
export const plainWords = (text: string): string =>
  fold(text)
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();

/** Folded text with no spaces or punctuation: "PL-41400" and "pl 41400" are alike. */
export const lettersAndDigits = (text: string = ''): string =>
  plainWords(text).replaceAll(' ', '');

/** Orders days, instants and ids alike on every device. */
export const compareText = (a: string, b: string): number => {
  if (a === b) {
    return 0;
  }
  return a < b ? -1 : 1;
};

/** A test for whether folded text holds every word of the query. */
export const matcherFor = (query: string): ((folded: string) => boolean) => {
  const words = fold(query).split(' ');
  return folded => words.every(word => folded.includes(word));
};

/** Each different text once, the most frequent first. */
export const mostUsedFirst = (texts: string[]): string[] =>
  [...groupBy(texts.filter(Boolean), text => text)]
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([text]) => text);
