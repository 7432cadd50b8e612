import {type Day, isDay} from '../days';
import {MONTH_NAMES, ROMAN_MONTHS} from './vocabulary/months';
import {keyOf, LETTERS, type Span, wordsOf} from './words';

export interface FoundDate extends Span {
  day: Day;
}

/** No document lasts longer, so a later two-digit year is in the past. */
const MOST_YEARS_AHEAD = 15;

// A recogniser reads 0 as O and 1 as I or l.
const DIGIT = '[\\dOoIl]';
const SHORT = `(${DIGIT}{1,2})`;
const PAIR = `(${DIGIT}{2})`;
const FULL_YEAR = `(?:[1Il]9|2[0Oo])${DIGIT}{2}`;
const YEAR = `(${FULL_YEAR}|\\d${DIGIT}|O\\d)`;
const DAY = `${SHORT}(?: ?(?:st|nd|rd|th|ST|ND|RD|TH|er|º|°))?`;
const NAME = `[${LETTERS}0][${LETTERS}0][${LETTERS}]{1,11}\\.?`;
// Passports print the month twice, and one of the two may be unreadable.
const MONTH = `((?:[^\\s/]{1,9} ?/ ?)?${NAME}(?: ?/ ?${NAME}| [A-Z]{3,4})?)`;
const GAP = '[ .,/–-]{0,3}';
const OF = '(?:(?:day of|DAY OF|of|OF|del?|DE) )?';
const MARK = ' ?[.,/–-] ?';

const standingAlone = (pattern: string): RegExp =>
  new RegExp(
    `\\b(?<!\\d[./])${pattern}(?![\\dA-Za-qs-z]|[./]\\d|-\\d{3,}(?![\\d-])|:\\d)`,
    'g',
  );

/** Each format, with the order of its day, month and year. */
const FORMATS = [
  ['ymd', `(${FULL_YEAR})${MARK}${SHORT}${MARK}${SHORT}`],
  ['dmy', `${SHORT}${MARK}${SHORT}${MARK}(${FULL_YEAR})`],
  ['dmy', `${DAY}${GAP}${OF}${MONTH}${GAP}${OF}${YEAR}`],
  ['mdy', `(${NAME})${GAP}${DAY}[ .,/-]{1,3}(${FULL_YEAR})`],
  ['ymd', `(${FULL_YEAR})${GAP}(${NAME})${GAP}${DAY}`],
  ['dmy', `${PAIR}[ .]${PAIR}[ .](${FULL_YEAR})`],
  ['dmy', `(\\d{1,2})[ .]([IVX]{1,4})[ .](${FULL_YEAR})`],
  ['dmy', `(?<!\\w[/-])${PAIR}[.-]${PAIR}[.-](\\d\\d)`],
  ['dmy', '(?<!\\w[/-])(\\d{1,2})/(\\d{1,2})/(\\d\\d)'],
].map(([order, pattern]) => ({order, pattern: standingAlone(pattern)}));

const ONLY_DIGITS = new RegExp(`^${DIGIT}+$`);
const SURELY_DAY_FIRST = /\b(?:1[3-9]|2\d|3[01])[/-][01]?\d[/-]\d\d|dd.mm.yy/i;
const SURELY_MONTH_FIRST =
  /\b(?:0?[1-9]|1[0-2])([/-])(?:1[3-9]|2\d|3[01])\1(?:19|20)?\d\d\b|mm.dd.yy/i;
const AMERICAN_ISSUER = /\b(?:U\.? ?S\.?|United States) Coast Guard|\bUSCG\b/i;

let monthsByKey: Map<string, number> | undefined;

const numberFrom = (digits: string): number =>
  Number(digits.replace(/[Oo]/g, '0').replace(/[Il]/g, '1'));

const monthFrom = (text: string): number | undefined => {
  if (ROMAN_MONTHS.includes(text)) {
    return ROMAN_MONTHS.indexOf(text) + 1;
  }
  if (ONLY_DIGITS.test(text)) {
    return numberFrom(text);
  }
  const months = (monthsByKey ??= new Map(
    MONTH_NAMES.flatMap((names, index) =>
      names.split(' ').map(name => [keyOf(name), index + 1] as const),
    ),
  ));
  return wordsOf(text)
    .flatMap(({key}) => months.get(key) ?? [])
    .at(-1);
};

/** The day with these printed parts, if the calendar has it. */
export const dayFrom = (
  [yearText, monthText, dayText]: string[],
  today: Day,
): Day | undefined => {
  const latestYear = Number(today.slice(0, 4)) + MOST_YEARS_AHEAD;
  const printedYear = numberFrom(yearText);
  const year =
    printedYear < 100
      ? latestYear - ((latestYear - printedYear) % 100)
      : printedYear;
  const day = [year, monthFrom(monthText) ?? 0, numberFrom(dayText)]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
  return isDay(day) ? day : undefined;
};

/** Finds the dates in a line. The whole page settles what 03/02 means. */
export const dateFinder = (
  lines: string[],
  today: Day,
): ((text: string) => FoundDate[]) => {
  const page = lines.join('\n');
  const monthFirst =
    !SURELY_DAY_FIRST.test(page) &&
    (SURELY_MONTH_FIRST.test(page) || AMERICAN_ISSUER.test(page));

  const read = (
    [whole, ...parts]: string[],
    order: string,
  ): Day | undefined => {
    const [year, month, day] = ['y', 'm', 'd'].map(
      part => parts[order.indexOf(part)],
    );
    const swapped =
      monthFirst &&
      order === 'dmy' &&
      ONLY_DIGITS.test(month) &&
      !whole.includes('.');
    return dayFrom(swapped ? [year, day, month] : [year, month, day], today);
  };

  return text => {
    const found: FoundDate[] = [];
    for (const {order, pattern} of /\d/.test(text) ? FORMATS : []) {
      for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
        const day = read(match, order);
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

const withoutOverlaps = (dates: FoundDate[]): FoundDate[] => {
  const kept: FoundDate[] = [];
  for (const date of dates.sort((a, b) => a.start - b.start)) {
    if (date.start >= (kept.at(-1)?.end ?? 0)) {
      kept.push(date);
    }
  }
  return kept;
};
