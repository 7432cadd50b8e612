import type {Day} from '../days';
import {type DateReadings, datesIn, datesInDateColumn} from './cellDates';
import type {Cell} from './cells';
import {termsIn} from './headingWords';
import type {DateExample, DateOrder} from './types';

interface FileDates {
  /** The order that the file proves, or else the likelier one. */
  order: DateOrder;
  /** Present when the file leaves its order open. */
  example?: DateExample;
  readingsOf(cell: Cell): DateReadings[];
}

const MONTHS_IN_YEAR = 12;
const FEWEST_CONVERTED_DATES = 2;
const TYPED_WITH_SLASHES = /^\d\d?[/-]\d\d?[/-]\d+$/;

const isExample = (date: DateReadings): date is DateExample =>
  date.dayFirst !== undefined &&
  date.monthFirst !== undefined &&
  date.dayFirst !== date.monthFirst;

/** As in "From (dd/mm/yy)". */
const orderNamedIn = (heading: string): DateOrder | undefined => {
  const [first, second] = termsIn(heading)
    .filter(term => term === 'day' || term === 'month' || term === 'year')
    .slice(-3);
  if (first === 'day' && second === 'month') {
    return 'dayFirst';
  }
  return first === 'month' && second === 'day' ? 'monthFirst' : undefined;
};

/** A spreadsheet set to US dates stores a typed 03/04 as 4 March, and leaves 25/04 as text. */
const isHalfConverted = (cells: Cell[], today: Day): boolean => {
  const typed = cells
    .filter(({text}) => TYPED_WITH_SLASHES.test(text))
    .flatMap(cell => datesIn(cell, today));
  const stored = cells.flatMap(({day}) => day ?? []);
  return (
    typed.length > 0 &&
    typed.every(({monthFirst}) => !monthFirst) &&
    stored.length >= FEWEST_CONVERTED_DATES &&
    stored.every(day => Number(day.slice(-2)) <= MONTHS_IN_YEAR)
  );
};

/** In a half-converted sheet only the stored dates are in doubt. */
const datesAsTyped = (cell: Cell, today: Day): DateReadings[] => {
  if (cell.day) {
    const [year, first, second] = cell.day.split('-');
    return datesIn({text: `${first}/${second}/${year}`}, today);
  }
  return datesIn(cell, today).map(date => ({
    ...date,
    monthFirst: date.dayFirst,
  }));
};

/** A date such as 25/03 proves the order for the whole file. Failing that, a heading may state it. */
export const readFileDates = (
  cells: Cell[],
  headings: string[],
  today: Day,
): FileDates => {
  const read = isHalfConverted(cells, today) ? datesAsTyped : datesInDateColumn;
  const byCell = new Map(cells.map(cell => [cell, read(cell, today)]));
  const dates = [...byCell.values()].flat();
  const dayFirst = dates.filter(date => !date.monthFirst).length;
  const monthFirst = dates.filter(date => !date.dayFirst).length;
  const ordersProved = [dayFirst, monthFirst].filter(count => count > 0).length;
  const named =
    ordersProved === 0 ? headings.map(orderNamedIn).find(Boolean) : undefined;
  return {
    order: named ?? (monthFirst > dayFirst ? 'monthFirst' : 'dayFirst'),
    example: named || ordersProved === 1 ? undefined : dates.find(isExample),
    readingsOf: cell => byCell.get(cell) ?? [],
  };
};
