import type {Day} from '../days';
import {fold} from '../text';
import {dayFrom} from './dateParts';
import {MONTH_NAMES, ROMAN_MONTHS} from './vocabulary/months';

const SHORTEST_MONTH_NAME = 3;

// "12", "mar" and "?" in "12 mar?".
const WORD_OR_STRAY_MARK = /\d+|[a-zа-я]+|[^ .,/\\'"«»°º–—‑−-]/g;
// 12th of March, 1er mars, 12 de marzo de 2015, 2015 r., 2015 г.
const FILLER = /^(?:st|nd|rd|th|er|of|del?|r|roku|г|года?)$/;

// "20150312"
const BARE_YEAR_FIRST = /^((?:19|20)\d\d)(0[1-9]|1[0-2])(\d\d)$/;
// "120315" or "12032015"
const BARE_DAY_FIRST = /^(\d\d)(\d\d)(\d\d|\d{4})$/;
// "2015"
const NUMBER = /^\d+$/;
// "3" or "03"
const SHORT_NUMBER = /^\d\d?$/;
// "2015"
const FULL_YEAR = /^[1-9]\d{3}$/;
// "15"
const SHORT_YEAR = /^\d\d$/;

/** Any beginning of a name stands for its month. One that two months share, as "jui", has 0. */
const listMonths = (): Map<string, number> => {
  const months = new Map(
    ROMAN_MONTHS.map((numeral, index) => [fold(numeral), index + 1]),
  );
  MONTH_NAMES.forEach((names, index) => {
    const month = index + 1;
    for (const name of fold(names).split(' ')) {
      for (let end = SHORTEST_MONTH_NAME; end <= name.length; end++) {
        const start = name.slice(0, end);
        months.set(start, (months.get(start) ?? month) === month ? month : 0);
      }
    }
  });
  return months;
};

let monthsByWord: Map<string, number> | undefined;

const monthNamed = (word: string): number =>
  (monthsByWord ??= listMonths()).get(word) ?? 0;

/** Folded words and numbers without a date's punctuation. 120315 is three numbers. */
export const dateWordsOf = (text: string): string[] =>
  (fold(text).match(WORD_OR_STRAY_MARK) ?? [])
    .filter(word => !FILLER.test(word))
    .flatMap(
      word =>
        (BARE_YEAR_FIRST.exec(word) ?? BARE_DAY_FIRST.exec(word))?.slice(1) ??
        word,
    );

/** Whether one of `dateWordsOf` is a number or a month. */
export const isDatePart = (word: string): boolean =>
  NUMBER.test(word) || monthNamed(word) > 0;

const yearMonthDay = ([first, second, third]: string[]): string[] => {
  if (FULL_YEAR.test(first)) {
    return [first, second, third];
  }
  return NUMBER.test(first) ? [third, second, first] : [third, first, second];
};

/** The day that three of `dateWordsOf` name. Of two numbers, the first is the day. */
export const dayOfWords = (words: string[], today: Day): Day | undefined => {
  if (words.length !== 3) {
    return undefined;
  }
  const [year, month, dayOfMonth] = yearMonthDay(words);
  const isYear = FULL_YEAR.test(year) || SHORT_YEAR.test(year);
  const monthNumber = SHORT_NUMBER.test(month) ? month : monthNamed(month);
  return isYear && SHORT_NUMBER.test(dayOfMonth)
    ? dayFrom([year, String(monthNumber), dayOfMonth], today)
    : undefined;
};

/** Reads text that is one date and nothing else, as it is typed into a field. The day comes first. */
export const readDate = (typed: string, today: Day): Day | undefined =>
  dayOfWords(dateWordsOf(typed), today);
