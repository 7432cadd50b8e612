import type {Day} from '../days';
import {dayFrom, DIGIT, ONLY_DIGITS} from './dateParts';
import {LETTERS, type Span} from './words';

export interface FoundDate extends Span {
  day: Day;
}

export type DateFinder = (text: string) => FoundDate[];

const SHORT = `(${DIGIT}{1,2})`;
const PAIR = `(${DIGIT}{2})`;
const FULL_YEAR = `(?:[1Il]9|2[0Oo])${DIGIT}{2}`;
const YEAR = `(${FULL_YEAR}|\\d${DIGIT}|O\\d)`;
const DAY = `${SHORT}(?: ?(?:st|nd|rd|th|ST|ND|RD|TH|er|[º°"»”]))?`;
const NAME = `[${LETTERS}0]{2}[${LETTERS}6]{0,10}[${LETTERS}]\\.?`;
// Passports print the month twice, and one of the two may be unreadable.
const MONTH = `((?:[^\\s/]{1,9} ?/ ?)?${NAME}(?: ?/ ?${NAME}| [A-Z]{3,4})?)`;
const GAP = '[ .,/–-]{0,3}';
const OF = '(?:(?:[Dd]ay of|DAY OF|of|OF|del?|DE) )?';
const MARK = ' ?[.,/–-] ?';

const NOT_AFTER_DIGITS = '\\b(?<!\\d[./])';
const NOT_IN_A_CODE = '(?<!\\w[/-])';
// A Polish date may end in "r", and a dash may lead on to a second date.
const NOT_BEFORE_MORE = '(?![\\dA-Za-qs-z]|[./:]\\d|-\\d{3,9}(?![\\d-]))';

/** Each format, after the order of its day, month and year. */
const FORMATS = [
  ['ymd', `(${FULL_YEAR})${MARK}${SHORT}${MARK}${SHORT}`], // 2027-03-12
  ['dmy', `${SHORT}${MARK}${SHORT}${MARK}(${FULL_YEAR})`], // 12.03.2027
  ['dmy', `${DAY}${GAP}${OF}${MONTH}${GAP}${OF}${YEAR}`], // 12 MAR 2027
  ['mdy', `(${NAME})${GAP}${DAY}[ .,/-]{1,3}(${FULL_YEAR})`], // March 12, 2027
  ['ymd', `(${FULL_YEAR})${GAP}(${NAME})${GAP}${DAY}`], // 2027 MAR 12
  ['dmy', `${PAIR}[ .]${PAIR}[ .](${FULL_YEAR})`], // 12 03 2027
  ['dmy', `(\\d{1,2})[ .]([IVX]{1,4})[ .](${FULL_YEAR})`], // 12 III 2027
  ['dmy', `${NOT_IN_A_CODE}${PAIR}[.-]${PAIR}[.-](\\d\\d)`], // 12-03-27
  ['dmy', `${NOT_IN_A_CODE}(\\d{1,2})/(\\d{1,2})/(\\d\\d)`], // 12/3/27
].map(([order, format]) => ({
  order,
  pattern: new RegExp(NOT_AFTER_DIGITS + format + NOT_BEFORE_MORE, 'g'),
}));

const HAS_DIGIT = /\d/;
const SURELY_DAY_FIRST = /\b(?:1[3-9]|2\d|3[01])[/-][01]?\d[/-]\d\d|dd.mm.yy/i;
const SURELY_MONTH_FIRST =
  /\b(?:0?[1-9]|1[0-2])([/-])(?:1[3-9]|2\d|3[01])\1(?:19|20)?\d\d\b|mm.dd.yy|month.day.year/i;
const AMERICAN_ISSUER = /\b(?:U\.? ?S\.?|United States) Coast Guard|\bUSCG\b/i;

const putsMonthFirst = (page: string): boolean =>
  !SURELY_DAY_FIRST.test(page) &&
  (SURELY_MONTH_FIRST.test(page) || AMERICAN_ISSUER.test(page));

const yearMonthDay = (
  [whole, ...parts]: string[],
  order: string,
  monthFirst: boolean,
): string[] => {
  const [year, month, day] = ['y', 'm', 'd'].map(
    part => parts[order.indexOf(part)],
  );
  const canSwap =
    order === 'dmy' && ONLY_DIGITS.test(month) && !whole.includes('.');
  return monthFirst && canSwap ? [year, day, month] : [year, month, day];
};

const withoutOverlaps = (dates: FoundDate[]): FoundDate[] => {
  const kept: FoundDate[] = [];
  for (const date of dates.sort((a, b) => a.start - b.start)) {
    if (date.start >= (kept.at(-1)?.end ?? 0)) {
      kept.push(date);
    }
  }
  return kept;
};

/** Finds the dates in a line. The whole page settles what 03/02 means. */
export const dateFinder = (lines: string[], today: Day): DateFinder => {
  const monthFirst = putsMonthFirst(lines.join('\n'));
  return text => {
    const found: FoundDate[] = [];
    for (const {order, pattern} of HAS_DIGIT.test(text) ? FORMATS : []) {
      for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
        const day = dayFrom(yearMonthDay(match, order, monthFirst), today);
        if (day) {
          found.push({day, start: match.index, end: pattern.lastIndex});
        } else {
          // A real date may begin inside what only looked like one.
          pattern.lastIndex = match.index + 1;
        }
      }
    }
    return withoutOverlaps(found);
  };
};
