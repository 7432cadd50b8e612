import type {Day} from '../days';
import {datesIn} from './cellDates';
import {filled, type Row, type Sheet} from './cells';
import {fieldsNamedBy, findTables, namesDates, type Table} from './findTables';
import {CONFIDENCE} from './headingMeanings';
import {readHeading} from './readHeading';

const hasDate = ({cells}: Row, today: Day): boolean =>
  filled(cells).some(cell => datesIn(cell, today).length > 0);

const namesVessel = ({headings}: Table): boolean =>
  headings.some(
    ({parts, confidence}) =>
      parts.includes('vesselName') && confidence > CONFIDENCE.doubtful,
  );

const namesRank = ({headings}: Table): boolean =>
  fieldsNamedBy(headings).has('rank');

const layoutOf = ({headings}: Table): string =>
  headings
    .flatMap(({parts}, index) => parts.map(part => `${index} ${part}`))
    .join();

export const haveSameLayout = (a: Table, b: Table): boolean =>
  layoutOf(a) === layoutOf(b);

/** Above the first date, a full row of words is headings that we do not know. */
const withUnknownHeadings = (table: Table, today: Day): Table => {
  const first = table.rows.findIndex(row => hasDate(row, today));
  const above = table.rows[first - 1]?.cells ?? [];
  const isHeadings =
    filled(above).length > 1 &&
    !filled(above).some(({text}) => /\d\d/.test(text));
  return isHeadings
    ? {
        ...table,
        headings: Array.from(above, cell =>
          readHeading(cell ? [cell.text] : []),
        ),
        rows: table.rows.slice(first),
      }
    : table;
};

/**
 * The table that looks most like sea service, and after it those that continue
 * it, as with a sheet for each year or company.
 */
export const chooseTables = (sheets: Sheet[], today: Day): Table[] => {
  const tables = sheets.flatMap(sheet => findTables(sheet, today));
  const isDated = (table: Table) => table.rows.some(row => hasDate(row, today));
  // Each in turn narrows the choice, unless no table would be left.
  const preferences = [
    (table: Table) =>
      namesVessel(table) && (namesDates(table.headings) || isDated(table)),
    isDated,
    namesRank,
    (table: Table) => table.headings.length > 0,
  ];
  const best = preferences
    .reduce(
      (left, prefers) => (left.some(prefers) ? left.filter(prefers) : left),
      tables,
    )
    .reduce((a, b) => (b.rows.length > a.rows.length ? b : a));
  if (best.headings.length === 0) {
    return [withUnknownHeadings(best, today)];
  }
  const continues = (table: Table) =>
    haveSameLayout(table, best) ||
    (namesVessel(table) && namesDates(table.headings) && namesRank(table));
  return [best, ...tables.filter(table => table !== best && continues(table))];
};
