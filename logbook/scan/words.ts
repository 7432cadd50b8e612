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

const NUMBER_SIGN = '[Nn]\\.? ?[°º]|[№#]';
const ONLY_NUMBER_SIGN = new RegExp(`^(?:${NUMBER_SIGN})$`);
// A colon counts as a word so that no phrase reaches across one.
const WORD = new RegExp(
  `${NUMBER_SIGN}|:|[${LETTERS}\\d]+(?:['’][${LETTERS}]+)?`,
  'g',
);
const PLAIN_WORD = /^[a-zA-Z\d]*$/;
const ARTICLE_OR_POSSESSIVE = /^[dl]'|'s$/;
const LOOKALIKE = /rn|[l105]/g;
const LOOKALIKES: Record<string, string> = {
  rn: 'm',
  l: 'i',
  1: 'i',
  0: 'o',
  5: 's',
};

/** The same for a word and its usual misreadings: "Name" and "Narne". */
export const keyOf = (word: string): string => {
  if (ONLY_NUMBER_SIGN.test(word)) {
    return 'no';
  }
  const folded = PLAIN_WORD.test(word)
    ? word.toLowerCase()
    : fold(word).replace(ARTICLE_OR_POSSESSIVE, '');
  return folded.replace(LOOKALIKE, shape => LOOKALIKES[shape]);
};

export const wordsOf = (text: string): Word[] =>
  Array.from(text.matchAll(WORD), ({0: word, index}) => ({
    key: keyOf(word),
    start: index,
    end: index + word.length,
  }));

/** What stands between the spaces, punctuation and all. */
export const tokensOf = (text: string): string[] => text.match(/\S+/g) ?? [];
