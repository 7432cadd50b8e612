import {type Day, plusDays} from '../days';
import {dateWordsOf, dayOfWords, isDatePart} from '../reader/readDate';
import {type Cell, LONGEST_VALUE} from './cells';
import {saysOnBoard} from './cellWords';
import type {DateOrder} from './types';

/** One written date, as each order reads it. At least one of them can. */
export type DateReadings = Record<DateOrder, Day | undefined> & {text: string};

/** Spreadsheets count their days from this one. */
export const DAY_ZERO = '1899-12-30';

const SERIAL_NUMBER = /^\d{5}(?:\.\d+)?$/;
const TIME_OF_DAY =
  /T?\d\d?:\d\d(?::\d\d(?:\.\d+)?(?:Z|[+-]\d\d:\d\d)?)?(?: ?[ap]m)?/gi;
const DAY_OR_MONTH = /^\d\d?$/;
const TRAILS_OFF = /(?:[–—…-]|\.\.\.)$/;
const SINCE = /^(?:since|from|od|seit|ab|sinds|vanaf|depuis|desde|с) /i;
const UP_TO_LAST_DATE = /^[^]*\d(?: ?[rг]\.)?/;

const readingsOf = (words: string[], today: Day): DateReadings => {
  const [first, second, year] = words;
  const dayFirst = dayOfWords(words, today);
  const canSwap = DAY_OR_MONTH.test(first) && DAY_OR_MONTH.test(second);
  return {
    text: words.join('/'),
    dayFirst,
    monthFirst: canSwap ? dayOfWords([second, first, year], today) : dayFirst,
  };
};

const wordsOfEachDate = (words: string[]): string[][] => {
  switch (words.length) {
    case 3:
      return [words];
    // 12.03. – 15.09.2015
    case 5:
      return [[words[0], words[1], words[4]], words.slice(2)];
    case 6:
      return [words.slice(0, 3), words.slice(3)];
    default:
      return [];
  }
};

/** The one or two dates in a cell, or none if any number in it is not part of a date. */
export const datesIn = (
  {text, day, number}: Cell,
  today: Day,
): DateReadings[] => {
  if (day && number === undefined) {
    return [{text, dayFirst: day, monthFirst: day}];
  }
  if (text.length > LONGEST_VALUE || !/\d\d/.test(text)) {
    return [];
  }
  const words = dateWordsOf(text.replace(TIME_OF_DAY, ' ')).filter(isDatePart);
  const dates = wordsOfEachDate(words).map(each => readingsOf(each, today));
  if (!dates.every(({dayFirst, monthFirst}) => dayFirst ?? monthFirst)) {
    return [];
  }
  return dates.length === 1 ? [{...dates[0], text}] : dates;
};

/** Under a date's heading, a bare 44307 is a date that lost its format. */
export const datesInDateColumn = (cell: Cell, today: Day): DateReadings[] => {
  if (!SERIAL_NUMBER.test(cell.text)) {
    return datesIn(cell, today);
  }
  const day = cell.day ?? plusDays(DAY_ZERO, parseInt(cell.text, 10));
  return datesIn({text: cell.text, day}, today);
};

/** "12.03.2026 – present". */
export const endsOnBoard = (text: string): boolean =>
  saysOnBoard(text.replace(UP_TO_LAST_DATE, ''));

/** "12.03.2026 –" or "since 12.03.2026", which say as much as an empty sign-off. */
export const leavesEndEmpty = (text: string): boolean =>
  TRAILS_OFF.test(text) || SINCE.test(text);
