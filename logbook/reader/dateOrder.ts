import {DAY_FIRST_WORDS, STATE_CODES, STATE_NAMES} from './vocabulary/places';

export type DateOrder = 'dayFirst' | 'monthFirst';

// "23/07/2026" or "dd/mm/yyyy".
const SURELY_DAY_FIRST =
  /(?<![\w/-])(?:1[3-9]|2\d|3[01])([/-])(?:0?[1-9]|1[0-2])\1(?:19|20)?\d\d\b|dd.mm.yy|day.month.year/i;
// "07/23/2026" or "mm/dd/yyyy".
const SURELY_MONTH_FIRST =
  /(?<![\w/-])(?:0?[1-9]|1[0-2])([/-])(?:1[3-9]|2\d|3[01])\1(?:19|20)?\d\d\b|mm.dd.yy|month.day.year/i;
// "U.S. Coast Guard" or "46 CFR 11.305".
const AMERICAN_AUTHORITY =
  /\b(?:(?:U\.? ?S\.?|United States) Coast Guard|USCG|46 CFR)\b/i;
// "VA" or "VA.,"
const STATE = `\\b(?:${STATE_CODES})\\.?,?`;
// "Norfolk, VA 23510", "VA 23510-1204", "VA, USA" or "Norfolk, Virginia", but not "No. VA 23510".
const AMERICAN_ADDRESS = new RegExp(
  [
    `, ?${STATE} \\d{5}\\b`,
    `${STATE} (?:\\d{5}-\\d{4}|U\\.?S\\.?A)\\b`,
    `, (?:${STATE_NAMES}|${STATE_NAMES.toUpperCase()})\\b`,
  ].join('|'),
);
// "Fecha de expedición" or "United Kingdom".
const FROM_DAY_FIRST_COUNTRY = new RegExp(`\\b(?:${DAY_FIRST_WORDS})`, 'i');

const onlyOne = (
  isDayFirst: boolean,
  isMonthFirst: boolean,
): DateOrder | undefined => {
  if (isDayFirst === isMonthFirst) {
    return undefined;
  }
  return isDayFirst ? 'dayFirst' : 'monthFirst';
};

/** What 03/02 means on this page, by its other dates or else by where it comes from. */
export const dateOrder = (lines: string[]): DateOrder | undefined => {
  const page = lines.join('\n');
  return (
    onlyOne(SURELY_DAY_FIRST.test(page), SURELY_MONTH_FIRST.test(page)) ??
    onlyOne(
      FROM_DAY_FIRST_COUNTRY.test(page),
      AMERICAN_AUTHORITY.test(page) || AMERICAN_ADDRESS.test(page),
    )
  );
};
