import {tidy} from '../text';
import type {DateFinder} from './findDates';

const LONGEST_DATE = 30;
// "2029 in these capacities" or "August 14, 2029".
const YEAR_NEAR_START = /^(?:[^\s\d]{1,13} ){0,3}(?:\d\d?, )?(?:19|20)\d\d\b/;

/** Whether a sentence wraps in the middle of a date. */
const breaksDate = (
  line: string,
  next: string,
  findDates: DateFinder,
): boolean => {
  if (!YEAR_NEAR_START.test(next)) {
    return false;
  }
  const tail = line.slice(-LONGEST_DATE);
  return findDates(`${tail} ${next.slice(0, LONGEST_DATE)}`).some(
    ({start, end}) => start < tail.length && end > tail.length,
  );
};

/** Each line's text by column, with the two halves of a wrapped date put together. */
export const textRows = (
  lines: string[],
  findDates: DateFinder,
): string[][] => {
  const rows: string[][] = [];
  let previous: string[] = [];
  for (const line of lines.filter(tidy)) {
    const row = line.normalize().split('\t').map(tidy);
    if (
      previous.length === 1 &&
      row.length === 1 &&
      breaksDate(previous[0], row[0], findDates)
    ) {
      rows[rows.length - 1][0] += ` ${row[0]}`;
    } else {
      rows.push(row);
    }
    previous = row;
  }
  return rows;
};
