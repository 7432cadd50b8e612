import {type Day, plusDays, plusMonths} from '../days';
import {MONTH_NAMES} from './vocabulary/months';

const USUAL_YEARS = [10, 5];
/** Each digit, with the letters that a recogniser gives for it. */
const DIGIT_SHAPES = [
  '0oOD',
  '1iIlT',
  '2zZ',
  '3',
  '4aA',
  '5sS',
  '6G',
  '7T',
  '8B',
  '9g',
];

const misread = (digits: string): string =>
  [...digits].map(digit => `[${DIGIT_SHAPES[Number(digit)]}]`).join('');

const patternFor = (date: Day): RegExp => {
  const [year, month, day] = date.split('-');
  const name = MONTH_NAMES[Number(month) - 1].slice(0, 3);
  const inDigits = `.?${misread(month)}.{0,2}${misread(year)}`;
  const inWords = `\\D{0,6}${name}\\D{0,6}(?:${year.slice(0, 2)})?${misread(
    year.slice(2),
  )}(?!\\d)`;
  // For 14 June 2021: "114062O21" or "14 JUNIJUN 21".
  return new RegExp(`${misread(day)}(?:${inDigits}|${inWords})`, 'i');
};

/**
 * A zone has no issue date, but its expiry leaves only a few likely ones. This
 * finds one of those in print too poor to be read as a date by itself.
 */
export const issueBeforeExpiry = (
  lines: string[],
  expiry: Day,
  today: Day,
): Day | undefined => {
  const page = lines.join('\n');
  return USUAL_YEARS.map(years => plusMonths(expiry, -12 * years))
    .flatMap(day => [day, plusDays(day, 1)])
    .find(day => day <= today && patternFor(day).test(page));
};
