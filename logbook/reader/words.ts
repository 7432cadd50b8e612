import {fold} from '../text';

/** Where something stands in a line of text. */
export interface Span {
  start: number;
  end: number;
}

export interface Word extends Span {
  key: string;
}

/** Latin and Cyrillic letters, to go inside a character class. */
export const LETTERS = 'A-Za-zÀ-ÖØ-öø-ɏḀ-ỿЀ-ӿ';

// "N°", "#" or "№", which the phone reads as in "Ne 7302".
const NUMBER_SIGN = '[Nn]\\.? ?[°º]|[№#]|N[eg](?= \\d{3}| de )|No(?=\\d{3})';
// "D.O.B"
const DOTTED_INITIALS = '[A-Z](?:\\.[A-Z]){2,4}\\b';
// "Seaman's" or "7302". A colon counts too, so that no phrase reaches across one.
const WORD = new RegExp(
  `(${NUMBER_SIGN})|:|${DOTTED_INITIALS}|[${LETTERS}\\d]+(?:['’][${LETTERS}]+)?`,
  'g',
);
// "No.:" and "7302" in "No.: 7302".
const TOKEN = /\S+/g;
// "Name", but not "Imię".
const PLAIN_WORD = /^[a-zA-Z\d]*$/;
// The extras in "d'expiration", "seaman's" and "d.o.b".
const ARTICLE_POSSESSIVE_OR_DOT = /^[dl]'|'s$|\./g;
// The "rn" of "narne" or the "l" of "lssue".
const LOOKALIKE = /rn|[fl105]/g;
const LOOKALIKES: Record<string, string> = {
  rn: 'm',
  f: 't',
  l: 'i',
  1: 'i',
  0: 'o',
  5: 's',
};
/** A word this long is still itself without its thin strokes, which often get lost. */
const DISTINCT_LENGTH = 5;

/** The same for a word and its usual misreadings: "Name" and "Narne". */
export const keyOf = (word: string): string => {
  const folded = PLAIN_WORD.test(word)
    ? word.toLowerCase()
    : fold(word).replace(ARTICLE_POSSESSIVE_OR_DOT, '');
  const shapes = folded.replace(LOOKALIKE, shape => LOOKALIKES[shape]);
  const withoutThinLetters = shapes.replaceAll('i', '');
  return withoutThinLetters.length >= DISTINCT_LENGTH
    ? withoutThinLetters
    : shapes;
};

export const wordsOf = (text: string): Word[] =>
  Array.from(text.matchAll(WORD), ({0: word, 1: numberSign, index}) => ({
    key: numberSign ? 'no' : keyOf(word),
    start: index,
    end: index + word.length,
  }));

/** Passed over on the page and in the tables of phrases alike. */
export const SMALL_WORDS = new Set(
  'of the this s de del des der du la het van'.split(' ').map(keyOf),
);

/** The words by which phrases are found. */
export const keyWordsOf = (text: string): Word[] =>
  wordsOf(text).filter(({key}) => !SMALL_WORDS.has(key));

/** What stands between the spaces, punctuation and all. */
export const tokensOf = (text: string): string[] => text.match(TOKEN) ?? [];
