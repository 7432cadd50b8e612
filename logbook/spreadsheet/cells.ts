import type {Day} from '../days';

/** Columns past this one are not read. */
export const MAX_COLUMNS = 100;

/** Longer text is a remark: no heading, date, name or number. */
export const LONGEST_VALUE = 200;

export interface Cell {
  /** Trimmed, and never empty. */
  text: string;
  /** A workbook's number, unless it is formatted as a date. */
  number?: number;
  /** The date that a workbook's number stands for, however it is formatted. */
  day?: Day;
  /** A number's format, which may name a currency. */
  format?: string;
}

export interface Row {
  /** As the sheet numbers it. */
  number: number;
  cells: (Cell | undefined)[];
}

export interface Sheet {
  /** Only those that hold something. */
  rows: Row[];
  hasTooManyRows: boolean;
}

// Copying from a web page or a PDF brings these along.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;

export const textCell = (written: string): Cell | undefined => {
  const text = written.replace(INVISIBLE, '').normalize().trim();
  return text ? {text} : undefined;
};

export const filled = (cells: (Cell | undefined)[]): Cell[] =>
  cells.filter(cell => cell !== undefined);

export const numberedRows = (grid: (Cell | undefined)[][]): Row[] =>
  grid
    .map((cells, index) => ({number: index + 1, cells}))
    .filter(({cells}) => cells.some(Boolean));

export const columnCells = (rows: Row[], index: number): Cell[] =>
  filled(rows.map(({cells}) => cells[index]));

export const widthOf = (rows: Row[]): number =>
  Math.max(0, ...rows.map(({cells}) => cells.length));
