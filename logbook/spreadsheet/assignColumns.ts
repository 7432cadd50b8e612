import type {Day} from '../days';
import {type Cell, columnCells, filled, widthOf} from './cells';
import {saysNothing} from './cellWords';
import type {Table} from './findTables';
import {type Column, guessColumns, withField} from './guessColumns';
import {type CellPart, CONFIDENCE} from './headingMeanings';
import {looksLike, mostLookLike} from './looksLike';
import {type Heading, readHeading} from './readHeading';
import {splitCell} from './splitCell';
import {COLUMN_FIELDS, type ColumnField, type ReadOptions} from './types';

const SAMPLE_SIZE = 12;

/** What a heading may mean instead, as "Paid" over amounts. The values decide. */
const OTHER_MEANING: Partial<Record<CellPart, ColumnField>> = {
  signOn: 'period',
  signOff: 'period',
  paidStatus: 'amountPaid',
  monthlyWage: 'currency',
};

const partsUnder = (
  heading: Heading,
  samples: Cell[],
  today: Day,
): CellPart[] => {
  const other = OTHER_MEANING[heading.parts[0]];
  if (other && mostLookLike(other, samples, today)) {
    return [other];
  }
  const broken = samples.filter(({text}) => text.includes('\n'));
  return broken.length > samples.length / 2
    ? heading.partsByLine
    : heading.parts;
};

const columnsOf = ({headings, rows}: Table, today: Day): Column[] => {
  // A row with one cell is a subtitle or a remark.
  const fullRows = rows.filter(({cells}) => filled(cells).length > 1);
  const sampled = fullRows.length > 0 ? fullRows : rows;
  return Array.from(
    {length: Math.max(headings.length, widthOf(rows))},
    (_, index) => {
      const heading = headings[index] ?? readHeading([]);
      const samples = columnCells(sampled, index)
        .filter(({text}) => !saysNothing(text))
        .slice(0, SAMPLE_SIZE);
      const parts = partsUnder(heading, samples, today);
      return {index, heading, samples, parts, fields: []};
    },
  ).filter(({heading, samples}) => heading.text || samples.length > 0);
};

/** Of the columns that name a field: one whose values fit it, then the surest heading, then the leftmost. */
const bestColumnFor = (
  field: ColumnField,
  columns: Column[],
  today: Day,
): Column | undefined => {
  const valuesOf = ({samples, parts}: Column) =>
    filled(samples.map(cell => splitCell(cell, parts, today)?.[field]));
  const candidates = columns
    .filter(({parts}) => parts.includes(field))
    .filter(
      column =>
        column.heading.confidence > CONFIDENCE.doubtful ||
        valuesOf(column).some(cell => looksLike(field, cell, today)),
    )
    .sort(
      (a, b) =>
        b.heading.confidence - a.heading.confidence || a.index - b.index,
    );
  if (candidates.length < 2) {
    return candidates[0];
  }
  return (
    candidates.find(column => mostLookLike(field, valuesOf(column), today)) ??
    candidates[0]
  );
};

const overlap = (a: CellPart, b: ColumnField): boolean => {
  const both = [a, b];
  return (
    a === b ||
    (both.includes('period') &&
      (both.includes('signOn') || both.includes('signOff')))
  );
};

/** A field that the user gives to one column is taken from any other. */
const withChanges = (
  columns: Column[],
  changes: ReadOptions['columns'] = {},
): Column[] =>
  columns.map(column => {
    const change = changes[column.index];
    if (change) {
      return change === 'ignored'
        ? {...column, fields: []}
        : withField(column, change);
    }
    const fields = column.fields.filter(
      field => !Object.values(changes).some(given => overlap(given, field)),
    );
    return {...column, fields};
  });

/** Decides which column becomes which field: by heading, then by values, then as the user says. */
export const assignColumns = (
  table: Table,
  today: Day,
  changes?: ReadOptions['columns'],
): Column[] => {
  const columns = columnsOf(table, today);
  const best = new Map(
    COLUMN_FIELDS.map(field => [field, bestColumnFor(field, columns, today)]),
  );
  const signOn = best.get('signOn');
  // Beside a period, "From" and "To" may be ports.
  if (signOn && mostLookLike('signOn', signOn.samples, today)) {
    best.delete('period');
  } else if (best.get('period')) {
    best.delete('signOn');
    best.delete('signOff');
  }
  const named = columns.map(column => ({
    ...column,
    fields: column.parts
      .filter(part => part !== 'ignored')
      .filter(field => best.get(field) === column),
  }));
  return withChanges(guessColumns(named, today), changes);
};
