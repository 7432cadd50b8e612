import type {Day} from '../days';
import {type Cell, columnCells, filled, type Row} from './cells';
import {isDitto} from './cellWords';
import type {Table} from './findTables';
import {mostLookLike} from './looksLike';
import {readHeading} from './readHeading';

const DATE_COLUMNS = 3;
const DATE_PART = /^(?:\d\d?|\d{4}|[^\d\s]{1,12})\.?$/;

/** Some forms number their columns in a row below the headings. */
const numbersTheColumns = ({cells}: Row): boolean =>
  filled(cells).every(({text}, index) => text === String(index + 1));

const repeatDittos = (rows: Row[]): Row[] => {
  let above: (Cell | undefined)[] = [];
  return rows.map(row => {
    const cells = row.cells.map((cell, index) => {
      const repeated = above[index];
      return cell && isDitto(cell.text) ? repeated && {...repeated} : cell;
    });
    // A subtitle between two rows does not part them.
    above = filled(cells).length > 1 ? cells : above;
    return {...row, cells};
  });
};

/** Under "From / To", some forms put the sign-off in a row of its own. */
const joinStackedDates = (rows: Row[], index: number): Row[] => {
  const joined: Row[] = [];
  rows.forEach((row, at) => {
    const above = joined.at(-1);
    const from = above === rows[at - 1] ? above?.cells[index] : undefined;
    const to = row.cells[index];
    const addsOnlyDate = row.cells.every(
      (cell, column) => !cell || cell === to || cell === above?.cells[column],
    );
    if (above && from && to && from !== to && addsOnlyDate) {
      const period = {text: `${from.text} – ${to.text}`};
      const cells = above.cells.map(cell => (cell === from ? period : cell));
      joined.splice(-1, 1, {...above, cells});
    } else {
      joined.push(row);
    }
  });
  return joined;
};

const startsSplitDate = ({headings, rows}: Table, index: number): boolean => {
  const [field] = headings[index].parts;
  if (field !== 'signOn' && field !== 'signOff') {
    return false;
  }
  const split = rows
    .map(({cells}) => filled(cells.slice(index, index + DATE_COLUMNS)))
    .filter(cells => cells.length === DATE_COLUMNS)
    .filter(cells => cells.every(({text}) => DATE_PART.test(text)))
    .filter(cells => cells.filter(({text}) => /\d/.test(text)).length > 1);
  const isOwn = headings
    .slice(index, index + DATE_COLUMNS)
    .every(({parts}) => parts.every(part => part === field));
  return (
    isOwn &&
    split.length > 0 &&
    split.length >= columnCells(rows, index).length / 2
  );
};

const joinCells = (
  cells: (Cell | undefined)[],
  index: number,
): (Cell | undefined)[] => {
  const parts = filled(cells.slice(index, index + DATE_COLUMNS));
  const text = parts.map(cell => cell.text).join('/');
  return Array.from(cells, (cell, at) => {
    if (at === index) {
      return text ? {text} : undefined;
    }
    return at > index && at < index + DATE_COLUMNS ? undefined : cell;
  });
};

/** The joined heading, such as "From Day Month Year", states the order of the parts. */
const joinDate = (table: Table, index: number): Table => {
  const headings = [...table.headings];
  const words = headings
    .slice(index, index + DATE_COLUMNS)
    .flatMap(({text}) => text.split(' '));
  headings[index] = {
    ...headings[index],
    text: [...new Set(words)].join(' ').trim(),
  };
  headings.fill(readHeading([]), index + 1, index + DATE_COLUMNS);
  const rows = table.rows.map(row => ({
    ...row,
    cells: joinCells(row.cells, index),
  }));
  return {...table, headings, rows};
};

/** Puts each value in one cell: repeats what dittos stand for, and joins the parts of dates. */
export const tidyTable = (table: Table, today: Day): Table => {
  const rows = repeatDittos(table.rows.filter(row => !numbersTheColumns(row)));
  const stacked = table.headings.findIndex(
    ({parts}, index) =>
      parts[0] === 'period' &&
      mostLookLike('signOff', columnCells(rows, index), today),
  );
  return table.headings.reduce<Table>(
    (tidied, _, index) =>
      startsSplitDate(tidied, index) ? joinDate(tidied, index) : tidied,
    {...table, rows: stacked < 0 ? rows : joinStackedDates(rows, stacked)},
  );
};
