import {combinations, DIGITS_READ_AS, passesCheck} from './checkDigit';

const NUMBER_WIDTH = 9;
/** The letters that a number may start with, as in HB7302165. */
const SERIES_WIDTH = 2;
const MOST_CHANGES = 4;
const MOST_CHANGES_AMONG_LETTERS = 1;
const MOST_DIFFERENCES_FROM_PRINT = 3;

const LETTER_READ_AS: Record<string, string | undefined> = {
  0: 'O',
  1: 'I',
  2: 'Z',
  5: 'S',
  8: 'B',
};

// One character read twice, as letter and as digit: the S of "NV5SAK".
const READ_TWICE =
  /(?<=0)O|O(?=0)|(?<=5)S|S(?=5)|(?<=8)B|B(?=8)|(?<=2)Z|Z(?=2)/;
// The O and D of "73O2D65".
const LIKE_ZERO = /[ODQ]/g;
// "3B" in "H73B2165".
const LETTER_AFTER_DIGIT = /\d[A-Z]/g;
// "HB7302165" or "HB 7302165".
const PRINTED_NUMBER = /\b(?:[A-Z]{1,2} \d{6,7}|[A-Z\d]{7,9})\b(?!<)/g;

const differences = (a: string, b: string): number =>
  [...a].filter((character, at) => character !== b[at]).length;

/** Counts from both ends, since the zone may have lost or gained a character. */
const resembles = (printed: string, read: string): boolean =>
  [...printed].filter(
    (character, at) =>
      character !== read[at] && character !== read.at(at - printed.length),
  ).length <= MOST_DIFFERENCES_FROM_PRINT;

const printedLike = (read: string, lines: string[]): string[] =>
  lines
    .flatMap(line => line.toUpperCase().match(PRINTED_NUMBER) ?? [])
    .map(number => number.replace(' ', '').padEnd(NUMBER_WIDTH, '<'))
    .filter(number => resembles(number, read));

const lookalikesOf = (character: string, at: number, read: string[]): string =>
  [
    character,
    DIGITS_READ_AS[character]?.[0],
    at < SERIES_WIDTH || read[at - 1] >= 'A' ? LETTER_READ_AS[character] : '',
    at === NUMBER_WIDTH - 1 && 'CKLS'.includes(character) ? '<' : '',
  ].join('');

/** The one reading with the fewest changes and the fewest letters among its digits. */
const likeliest = (readings: string[], read: string): string | undefined => {
  const [best, next] = readings
    .map(number => ({
      number,
      changes: differences(number, read),
      lateLetters: number.match(LETTER_AFTER_DIGIT)?.length ?? 0,
    }))
    // One guess in ten passes by chance, so several changes must give a regular number.
    .filter(
      ({changes, lateLetters}) =>
        changes <= (lateLetters ? MOST_CHANGES_AMONG_LETTERS : MOST_CHANGES),
    )
    .map(({number, changes, lateLetters}) => ({
      number,
      cost: changes + 2 * lateLetters,
    }))
    .sort((a, b) => a.cost - b.cost);
  return best?.cost === next?.cost ? undefined : best.number;
};

/**
 * The document's number, from zone text that ends in its check digit. Misread
 * characters are settled by that digit and by what the page's lines print.
 */
export const zoneNumber = (
  field: string,
  lines: string[],
): string | undefined => {
  const last = field.slice(-1);
  const checkDigit = DIGITS_READ_AS[last]?.[0] ?? last;
  const passes = (number: string): boolean =>
    number.length === NUMBER_WIDTH && passesCheck(number + checkDigit);
  const text = field.slice(0, -1);
  const read = (
    text.length > NUMBER_WIDTH ? text.replace(READ_TWICE, '') : text
  ).slice(-NUMBER_WIDTH);
  // Two letters O can pass the same check as two zeros, so zeros are tried first.
  const withZeros =
    read.slice(0, SERIES_WIDTH) +
    read.slice(SERIES_WIDTH).replace(LIKE_ZERO, '0');
  const number =
    [withZeros, read].find(passes) ??
    printedLike(read, lines).find(passes) ??
    likeliest(combinations([...read].map(lookalikesOf)).filter(passes), read);
  return number?.replaceAll('<', '');
};
