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

// The phone reads № as Ne or Ng.
const NUMBER_SIGN = '[Nn]\\.? ?[°º]|[№#]|N[eg](?= \\d{3})|No(?=\\d{3})';
const DOTTED_INITIALS = '[A-Z](?:\\.[A-Z]){2,4}\\b';
// A colon counts as a word so that no phrase reaches across one.
const WORD = new RegExp(
  `(${NUMBER_SIGN})|:|${DOTTED_INITIALS}|[${LETTERS}\\d]+(?:['’][${LETTERS}]+)?`,
  'g',
);
const PLAIN_WORD = /^[a-zA-Z\d]*$/;
const ARTICLE_POSSESSIVE_OR_DOT = /^[dl]'|'s$|\./g;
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
  const broadShapes = shapes.replaceAll('i', '');
  return broadShapes.length >= DISTINCT_LENGTH ? broadShapes : shapes;
};

export const wordsOf = (text: string): Word[] =>
  Array.from(text.matchAll(WORD), ({0: word, 1: numberSign, index}) => ({
    key: numberSign ? 'no' : keyOf(word),
    start: index,
    end: index + word.length,
  }));

/** What stands between the spaces, punctuation and all. */
export const tokensOf = (text: string): string[] => text.match(/\S+/g) ?? [];
