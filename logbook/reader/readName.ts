import {fold} from '../text';
import {
  FORMS_OF_ADDRESS,
  HEADING_WORDS,
  PARTICLES,
  SENTENCE_WORDS,
} from './vocabulary/nameWords';
import {LETTERS, tokensOf} from './words';

const MOST_WORDS = 8;

// "O'Neill", "Yann-Erwan" or "MARLOWE,".
const NAME_WORD = new RegExp(`^[${LETTERS}][${LETTERS}'’.-]*,?$`);
// The zeros of "MARL0WE" and "0LSEN".
const ZERO_AMONG_CAPITALS = /(?<=[A-Z])0(?![\d/-])|\b0(?=[A-Z]{2})/g;
// The "M. " of "M. Yann Morvan".
const MONSIEUR_OR_DON = /^[MD]\.ª? (?=\S{3,} \S)/;
// The ends of "Marlowe,", "Marlowe." and "Marlowe F".
const TRAILING_MARK = /,$|(?<=\S{3})\.$|,? \S$/;
// As in "ШЕВЧУК/SHEVCHUK".
const IN_OWN_ALPHABET = /^[^/]{3,40}\/ ?(?=[A-Z]{2})/;
// The dot of "Capt."
const PUNCTUATION = /[.,:]/g;

const oneOf = (list: string): ((token: string) => boolean) => {
  const words = new Set(tokensOf(list));
  return token => words.has(fold(token).replace(PUNCTUATION, ''));
};
const isFormOfAddress = oneOf(FORMS_OF_ADDRESS);
const isParticle = oneOf(PARTICLES);
const isSentenceWord = oneOf(SENTENCE_WORDS);
const isHeadingWord = oneOf(HEADING_WORDS);

const hasCapital = (token: string): boolean => token !== token.toLowerCase();

const isNameWord = (token: string): boolean =>
  NAME_WORD.test(token) &&
  !isSentenceWord(token) &&
  (hasCapital(token) || isParticle(token));

/** The person's name that the text starts with, if any. */
export const readName = (text: string): string | undefined => {
  const untitled = tokensOf(
    text.replace(IN_OWN_ALPHABET, '').replace(MONSIEUR_OR_DON, ''),
  )
    .slice(0, 2 * MOST_WORDS)
    .filter(token => !token.split('/').some(isFormOfAddress))
    .join(' ');
  const tokens = tokensOf(untitled.replace(ZERO_AMONG_CAPITALS, 'O'));
  const end = tokens.findIndex(token => !isNameWord(token));
  const run = end < 0 ? tokens : tokens.slice(0, end);
  const words = run.slice(0, run.map(hasCapital).lastIndexOf(true) + 1);
  const name = words.join(' ').replace(TRAILING_MARK, '');
  const isName =
    name.length > 1 && words.length <= MOST_WORDS && !words.some(isHeadingWord);
  return isName ? name : undefined;
};
