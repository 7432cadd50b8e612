import {type Day, isDay} from '../days';
import {
  MONTH_NAMES,
  ROMAN_MONTHS,
  RUSSIAN_MONTH_SHAPES,
} from './vocabulary/months';
import {keyOf, wordsOf} from './words';

const DIGIT_READ_AS: Record<string, string> = {
  O: '0',
  o: '0',
  I: '1',
  l: '1',
  S: '5',
  B: '8',
};

/** A digit, or a letter that a recogniser gives for one. */
export const DIGIT = `[\\d${Object.keys(DIGIT_READ_AS).join('')}]`;
// "03" or "O3".
const ONLY_DIGITS = new RegExp(`^${DIGIT}+$`);
// The "O" of "2O27".
const NOT_A_DIGIT = /\D/g;
// "MAA/MAR" with its stroke lost or read as a letter: "MAAIMAR".
const JOINED_MONTHS = /^([A-Z]{3})[Il]?([A-Z]{3})$/;

/** No document lasts longer, so a later two-digit year is in the past. */
const MOST_YEARS_AHEAD = 15;

let monthsByKey: Map<string, number> | undefined;

const numberFrom = (digits: string): number =>
  Number(digits.replace(NOT_A_DIGIT, letter => DIGIT_READ_AS[letter]));

/** Of two names the last counts: passports print the English one second. */
const monthNamed = (text: string): number | undefined => {
  const months = (monthsByKey ??= new Map(
    MONTH_NAMES.flatMap((names, index) =>
      names.split(' ').map(name => [keyOf(name), index + 1] as const),
    ),
  ));
  return wordsOf(text)
    .flatMap(({key}) => months.get(key) ?? [])
    .at(-1);
};

const monthNamedTwice = (text: string): number | undefined => {
  const [first, second] =
    text.match(JOINED_MONTHS)?.slice(1).map(monthNamed) ?? [];
  return first === second ? first : undefined;
};

/** From 1 to 12, or 0 for a word that is no month. */
const monthFrom = (text: string): number => {
  if (ROMAN_MONTHS.includes(text)) {
    return ROMAN_MONTHS.indexOf(text) + 1;
  }
  if (ONLY_DIGITS.test(text)) {
    return numberFrom(text);
  }
  return (
    monthNamed(text) ??
    monthNamedTwice(text) ??
    RUSSIAN_MONTH_SHAPES.findIndex(shape => shape.test(text)) + 1
  );
};

const yearFrom = (text: string, today: Day): number => {
  const year = numberFrom(text);
  const latest = Number(today.slice(0, 4)) + MOST_YEARS_AHEAD;
  return year < 100 ? latest - ((latest - year) % 100) : year;
};

/** The day with this printed year, month and day, if the calendar has it. */
export const dayFrom = (
  [year, month, dayOfMonth]: string[],
  today: Day,
): Day | undefined => {
  const day = [yearFrom(year, today), monthFrom(month), numberFrom(dayOfMonth)]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
  return isDay(day) ? day : undefined;
};
