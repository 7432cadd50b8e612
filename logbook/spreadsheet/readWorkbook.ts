import {
  type CellObject,
  type Range,
  read,
  SSF,
  type WorkBook,
  type WorkSheet,
} from '@e965/xlsx';
import type {Day} from '../days';
import {
  type Cell,
  MAX_COLUMNS,
  numberedRows,
  type Sheet,
  textCell,
} from './cells';
import {MAX_SHEET_ROWS, SpreadsheetError} from './types';

/** Past the limit, to tell a long sheet from one that only claims to be. */
const ROWS_READ = 2 * MAX_SHEET_ROWS;

const TODAY_FORMULA = /^(?:TODAY|NOW)\(\)$/;

// The library also blames "ZIP encryption" for a file that is only damaged.
const PASSWORD_ERROR = /password|(?<!ZIP )encrypt/i;

const open = (base64: string): WorkBook => {
  try {
    return read(base64, {
      type: 'base64',
      dense: true,
      raw: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      sheetRows: ROWS_READ,
    });
  } catch (error) {
    const isLocked = PASSWORD_ERROR.test(String(error));
    throw new SpreadsheetError(isLocked ? 'password' : 'unreadable');
  }
};

// The library's own `cellDates` loses a day west of Greenwich.
const dayOfSerial = (serial: number, date1904: boolean): Day | undefined => {
  const date: {y: number; m: number; d: number} | null = SSF.parse_date_code(
    serial,
    {date1904},
  );
  return date
    ? [date.y, date.m, date.d]
        .map(part => String(part).padStart(2, '0'))
        .join('-')
    : undefined;
};

const numberCell = (
  number: number,
  format: string,
  date1904: boolean,
): Cell => {
  const day = dayOfSerial(number, date1904);
  if (!day || !SSF.is_date(format)) {
    return {text: String(number), number, day, format};
  }
  // A spreadsheet stores "March 2015" as its first day.
  const isOnlyMonth = !/d/i.test(format) && day.endsWith('-01');
  return isOnlyMonth ? {text: day.slice(0, -3)} : {text: day, day};
};

const cellOf = (
  {t: type, v: value, z: format, f: formula}: CellObject,
  date1904: boolean,
): Cell | undefined => {
  if (type === 'e') {
    return {text: '#ERROR'};
  }
  if (formula && TODAY_FORMULA.test(formula)) {
    return {text: 'today'};
  }
  return typeof value === 'number'
    ? numberCell(value, String(format ?? ''), date1904)
    : textCell(String(value ?? ''));
};

const repeatMerged = (grid: (Cell | undefined)[][], merges: Range[]): void => {
  for (const {s: start, e: end} of merges) {
    const cell = grid[start.r]?.[start.c];
    if (cell) {
      for (const cells of grid.slice(start.r, end.r + 1)) {
        cells[start.c] = cell;
      }
    }
  }
};

const sheetOf = (sheet: WorkSheet, date1904: boolean): Sheet => {
  const data: (CellObject | undefined)[][] = sheet['!data'] ?? [];
  const grid = Array.from(data.slice(0, ROWS_READ), (cells = []) =>
    Array.from(
      cells.slice(0, MAX_COLUMNS),
      cell => cell && cellOf(cell, date1904),
    ),
  );
  repeatMerged(grid, sheet['!merges'] ?? []);
  const rows = numberedRows(grid);
  return {rows, hasTooManyRows: rows.some(row => row.number > MAX_SHEET_ROWS)};
};

/** The sheets that the user can see. */
export const readWorkbook = (base64: string): Sheet[] => {
  const {SheetNames, Sheets, Workbook} = open(base64);
  // The library leaves out a sheet that it cannot parse.
  if (SheetNames.some(name => !Sheets[name])) {
    throw new SpreadsheetError('unreadable');
  }
  return SheetNames.filter(
    (_, index) => !Workbook?.Sheets?.[index]?.Hidden,
  ).map(name => sheetOf(Sheets[name], Boolean(Workbook?.WBProps?.date1904)));
};
