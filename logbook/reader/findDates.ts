import type {Day} from '../days';
import {memoised} from '../memoised';
import {type DateOrder, dateOrder} from './dateOrder';
import {dayFrom, DIGIT} from './dateParts';
import {ROMAN_MONTHS} from './vocabulary/months';
import {LETTERS, type Span} from './words';

export interface DateValue {
  day: Day;
  /** The other reading of 03/02, on a page that does not show its order. */
  ifMonthFirst?: Day;
}

export type FoundDate = DateValue & Span;

export type DateFinder = (text: string) => FoundDate[];

// "3" or "12".
const SHORT = `(${DIGIT}{1,2})`;
// "03"
const PAIR = `(${DIGIT}{2})`;
// "2027" or "2O27".
const FULL_YEAR = `(?:[1Il]9|2[0Oo])${DIGIT}{2}`;
// "2027" or "27".
const YEAR = `(${FULL_YEAR}|\\d${DIGIT}|O\\d)`;
// "12", "12th", or "12™" where the "th" is raised.
const DAY = `${SHORT}(?: ?(?:st|nd|rd|th|ST|ND|RD|TH|er|[º°"»”™])|[^\\dA-Z .,:/–-]{1,3}(?=[ ,]))?`;
// "March" or "0CT."
const NAME = `[${LETTERS}0]{2}[${LETTERS}6]{0,10}[${LETTERS}]\\.?`;
// "MAA/MAR": passports print the month twice, and one of the two may be unreadable.
const MONTH = `((?:[^\\s/]{1,9} ?/ ?)?${NAME}(?: ?/ ?${NAME}| [A-Z]{3,4})?)`;
// The ", " of "March, 2027".
const GAP = '[ .,/–-]{0,3}';
// As in "12th day of March" and "12 de marzo".
const OF = '(?:(?:[Dd]ay of|DAY OF|of|OF|del?|DE) )?';
// The dots of "12. 03 .2027".
const MARK = ' ?[.,/–-] ?';

// Not the end of "2.1.14.27", though a date may follow a number, as in "7302/12.03.2027".
const NOT_AFTER_DIGITS =
  '\\b(?:(?<!\\d[./])|(?<=/)(?=\\d{1,4}[.-]\\d\\d[.-]\\d\\d))';
// Not the end of "731-02-11-26", though "7302/12.03.27" ends in a date.
const NOT_IN_A_CODE = '(?:(?<!\\w[/-])|(?<=/)(?=\\d\\d\\.))';
// Not the start of "12.03.27.55". "12.03.2027r" and "12.03.2027-11.03.2032" are dates.
const NOT_BEFORE_MORE = '(?![\\dA-Za-qs-z]|[./:]\\d|-\\d{3,9}(?![\\d-]))';

/** Each format, after the order of its day, month and year. */
const FORMATS = [
  ['ymd', `(${FULL_YEAR})${MARK}${SHORT}${MARK}${SHORT}`], // 2027-03-12
  ['dmy', `${SHORT}${MARK}${SHORT}${MARK}(${FULL_YEAR})`], // 12.03.2027
  ['dmy', `${DAY}${GAP}${OF}${MONTH}${GAP}${OF}${YEAR}`], // 12 MAR 2027
  ['mdy', `(${NAME})${GAP}${DAY}[ .,/-]{1,3}(${FULL_YEAR})`], // March 12, 2027
  ['ymd', `(${FULL_YEAR})${GAP}(${NAME})${GAP}${DAY}`], // 2027 MAR 12
  ['dmy', `${PAIR}[ .]${PAIR}[ .](${FULL_YEAR})`], // 12 03 2027
  ['ymd', `(${FULL_YEAR}) ${PAIR} ${PAIR}(?! \\d)`], // 2027 03 12
  ['dmy', `(\\d{1,2})[ .]([IVX]{1,4})[ .](${FULL_YEAR})`], // 12 III 2027
  ['dmy', `${NOT_IN_A_CODE}${PAIR}[.-]${PAIR}[.-](\\d\\d)`], // 12-03-27
  ['dmy', `${NOT_IN_A_CODE}(\\d{1,2})/(\\d{1,2})/(\\d\\d)`], // 12/3/27
].map(([order, format]) => ({
  order,
  // "12.03.2027" on its own, and not inside a longer number.
  pattern: new RegExp(NOT_AFTER_DIGITS + format + NOT_BEFORE_MORE, 'g'),
}));

// Every date has two digits in a row, such as the "27" of "1 MAR 27" or the "2O" of "2O27".
const HAS_DIGITS = /\d[\dOo]|O\d/;
// "03/02/2027" or "3-2-27". With dots, the day always comes first.
const EITHER_ORDER = new RegExp(
  `^${DIGIT}{1,2}[ /–-]+${DIGIT}{1,2}[ /–-]+${DIGIT}+$`,
);

const valueOf = (
  [whole, ...parts]: string[],
  format: string,
  pageOrder: () => DateOrder | undefined,
  today: Day,
): DateValue | undefined => {
  const [year, month, dayOfMonth] = ['y', 'm', 'd'].map(
    part => parts[format.indexOf(part)],
  );
  const dayFirst = dayFrom([year, month, dayOfMonth], today);
  const canSwap =
    EITHER_ORDER.test(whole) &&
    !ROMAN_MONTHS.includes(month) &&
    pageOrder() !== 'dayFirst';
  const monthFirst = canSwap
    ? dayFrom([year, dayOfMonth, month], today)
    : undefined;
  if (monthFirst && pageOrder() === 'monthFirst') {
    return {day: monthFirst};
  }
  return dayFirst ? {day: dayFirst, ifMonthFirst: monthFirst} : undefined;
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
  // Most pages have no date that needs it.
  const orderOf = memoised(dateOrder);
  const pageOrder = (): DateOrder | undefined => orderOf(lines);
  return text => {
    const found: FoundDate[] = [];
    for (const {order, pattern} of HAS_DIGITS.test(text) ? FORMATS : []) {
      for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
        const value = valueOf(match, order, pageOrder, today);
        if (value) {
          found.push({...value, start: match.index, end: pattern.lastIndex});
        } else {
          // A real date may begin inside what only looked like one.
          pattern.lastIndex = match.index + 1;
        }
      }
    }
    return withoutOverlaps(found);
  };
};
