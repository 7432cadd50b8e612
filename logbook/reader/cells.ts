import type {Day} from '../days';
import {dateFinder} from './findDates';
import {isLabel, type Piece, piecesOf} from './pieces';
import {textRows} from './textRows';

/** A line, or its part in one column, with its neighbours on the page. */
export interface Cell {
  row: number;
  text: string;
  pieces: Piece[];
  above?: Cell;
  below?: Cell;
  right?: Cell;
}

/** Rows of the other column may come between a label and the value below it. */
const MOST_ROWS_APART = 3;
const SHORTEST_STACK = 2;

export const hasOnlyLabels = ({pieces}: Cell): boolean =>
  pieces.length > 0 && pieces.every(isLabel);

/** The labels at the end of a cell, whose values must be elsewhere. */
export const openLabels = ({pieces}: Cell): Piece[] =>
  pieces.slice(pieces.map(isLabel).lastIndexOf(false) + 1);

/** The values at the start of a cell, whose labels must be elsewhere. */
export const openValues = ({pieces}: Cell): Piece[] => {
  const firstLabel = pieces.findIndex(isLabel);
  return firstLabel < 0 ? pieces : pieces.slice(0, firstLabel);
};

/** The cell to the right, unless it is the value of a label above it. */
export const cellBeside = ({right}: Cell): Cell | undefined =>
  right?.above && hasOnlyLabels(right.above) ? undefined : right;

/** Whether a cell only says the labels of the one above in another language. */
export const repeatsAbove = (cell: Cell): boolean => {
  const kinds = new Set(cell.above?.pieces.map(({kind}) => kind));
  return hasOnlyLabels(cell) && cell.pieces.every(({kind}) => kinds.has(kind));
};

/** The cell below, past a translation of this one or a hint in brackets. */
export const cellUnder = ({below}: Cell): Cell | undefined =>
  below && (repeatsAbove(below) || below.pieces.length === 0)
    ? below.below
    : below;

const isLoneLabel = (cell: Cell): boolean =>
  cell.text.endsWith(':') || (cell.pieces.length === 1 && hasOnlyLabels(cell));

/**
 * Without frames a table may arrive as all its labels and then all its values.
 * This moves each value up beside its label.
 */
const unstack = (cells: Cell[]): void => {
  let labels: Cell[] = [];
  cells.forEach((cell, at) => {
    if (isLoneLabel(cell)) {
      labels.push(cell);
      return;
    }
    const values = cells.slice(at, at + labels.length);
    const isStack =
      labels.length >= SHORTEST_STACK &&
      values.filter(value => openValues(value).length > 0).length ===
        labels.length &&
      !labels.some(
        label => repeatsAbove(label) && label.pieces[0].kind !== 'other',
      );
    if (isStack) {
      labels.forEach((label, index) => {
        label.pieces.push(...values[index].pieces);
        values[index].pieces = [];
      });
    }
    labels = [];
  });
};

/** The cells of a page in reading order. Tabs in a line divide its columns. */
export const cellsOf = (lines: string[], today: Day): Cell[] => {
  const findDates = dateFinder(lines, today);
  const lastInColumn: Cell[] = [];
  const cells: Cell[] = [];
  textRows(lines, findDates).forEach((texts, row) => {
    texts.forEach((text, column) => {
      if (!text) {
        return;
      }
      const cell: Cell = {row, text, pieces: piecesOf(text, findDates(text))};
      const above = lastInColumn[column];
      if (above && row - above.row <= MOST_ROWS_APART) {
        cell.above = above;
        above.below = cell;
      }
      const left = cells.at(-1);
      if (left?.row === row) {
        left.right = cell;
      }
      lastInColumn[column] = cell;
      cells.push(cell);
    });
  });
  if (lastInColumn.length === 1) {
    unstack(cells);
  }
  return cells;
};
