import type {Day} from '../days';
import {filled, type Row} from './cells';
import {isLabel, mentionsTotal, saysNothing} from './cellWords';
import type {Column} from './guessColumns';
import {looksLike} from './looksLike';
import {type CellsByField, splitCell} from './splitCell';
import type {ColumnField, ProblemReason} from './types';

/** A row that is meant as a contract, with its cells sorted into fields. */
export interface Entry {
  row: number;
  cells: CellsByField;
  /** Cells that could be divided between their fields in more than one way. */
  undivided: CellsByField;
  /** Has every field that has a column. */
  headings: Partial<Record<ColumnField, string>>;
}

/** Notes that an entry's value could not be read. */
export type ReportProblem = (field: ColumnField, reason: ProblemReason) => void;

const entryOf = (row: Row, columns: Column[], today: Day): Entry => {
  const entry: Entry = {
    row: row.number,
    cells: {},
    undivided: {},
    headings: {},
  };
  for (const {index, heading, parts, fields} of columns) {
    const cell = row.cells[index];
    const pieces =
      cell && !saysNothing(cell.text) ? splitCell(cell, parts, today) : {};
    if (!pieces) {
      entry.undivided[fields[0]] = cell;
    }
    for (const field of fields) {
      entry.headings[field] ??= heading.text;
      entry.cells[field] ??= pieces?.[field];
    }
  }
  return entry;
};

/** Totals, subtitles, leave and the foot of a form are not. */
const isMeantAsContract = ({cells}: Entry, row: Row, today: Day): boolean => {
  const {vesselName, signOn, period, rank, imo, flag, vesselType} = cells;
  const start = signOn ?? period;
  const isDated =
    start !== undefined &&
    (looksLike('signOn', start, today) || looksLike('period', start, today));
  if (vesselName && isLabel(vesselName.text)) {
    return isDated && filled([rank, imo, flag, vesselType]).length > 0;
  }
  return (
    isDated ||
    (filled(Object.values(cells)).length > 1 &&
      !filled(row.cells)
        .slice(0, 2)
        .some(({text}) => mentionsTotal(text)))
  );
};

/** A contract that takes two rows has its dates merged over both. */
const sharesDates = ({cells}: Entry, above?: Entry): boolean =>
  (cells.signOn ?? cells.period) !== undefined &&
  cells.signOn === above?.cells.signOn &&
  cells.signOff === above?.cells.signOff &&
  cells.period === above?.cells.period;

export const entriesOf = (
  rows: Row[],
  columns: Column[],
  today: Day,
): Entry[] => {
  const used = columns.filter(({fields}) => fields.length > 0);
  return rows
    .map(row => entryOf(row, used, today))
    .filter(
      (entry, index, all) =>
        !sharesDates(entry, all[index - 1]) &&
        isMeantAsContract(entry, rows[index], today),
    );
};
