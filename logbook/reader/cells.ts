import type {Day} from '../days';
import {withCompactDates} from './compactDates';
import {dateFinder} from './findDates';
import {isLabel, type Segment, segmentsOf} from './segments';
import {textRows} from './textRows';
import {keyWordsOf, type Word} from './words';

/** A line, or its part in one column, with its neighbours on the page. */
export interface Cell {
  row: number;
  text: string;
  words: Word[];
  segments: Segment[];
  above?: Cell;
  below?: Cell;
  right?: Cell;
}

/** Rows of the other column may come between a label and the value below it. */
const MOST_ROWS_APART = 3;
const FEWEST_LISTED_LABELS = 2;

export const hasOnlyLabels = ({segments}: Cell): boolean =>
  segments.length > 0 && segments.every(isLabel);

/** The labels at the end of a cell, whose values must be elsewhere. */
export const trailingLabels = ({segments}: Cell): Segment[] =>
  segments.slice(segments.map(isLabel).lastIndexOf(false) + 1);

/** The values at the start of a cell, whose labels must be elsewhere. */
export const leadingValues = ({segments}: Cell): Segment[] => {
  const firstLabel = segments.findIndex(isLabel);
  return firstLabel < 0 ? segments : segments.slice(0, firstLabel);
};

/** The cell to the right, unless it is the value of a label above it. */
export const cellBeside = ({right}: Cell): Cell | undefined =>
  right?.above && hasOnlyLabels(right.above) ? undefined : right;

/** Whether a cell only says the labels of the one above in another language. */
export const repeatsAbove = (cell: Cell): boolean => {
  const kinds = new Set(cell.above?.segments.map(({kind}) => kind));
  return (
    hasOnlyLabels(cell) && cell.segments.every(({kind}) => kinds.has(kind))
  );
};

/** The cell below, past a translation of this one or a hint in brackets. */
export const cellUnder = ({below}: Cell): Cell | undefined =>
  below && (repeatsAbove(below) || below.segments.length === 0)
    ? below.below
    : below;

const isLoneLabel = (cell: Cell): boolean =>
  cell.text.endsWith(':') ||
  (cell.segments.length === 1 && hasOnlyLabels(cell));

/**
 * Without frames a table may arrive as all its labels and then all its values.
 * This moves each value up beside its label.
 */
const joinListedValues = (cells: Cell[]): void => {
  let labels: Cell[] = [];
  cells.forEach((cell, at) => {
    if (isLoneLabel(cell)) {
      labels.push(cell);
      return;
    }
    const values = cells.slice(at, at + labels.length);
    const isList =
      labels.length >= FEWEST_LISTED_LABELS &&
      values.filter(value => leadingValues(value).length > 0).length ===
        labels.length &&
      !labels.some(
        label => repeatsAbove(label) && label.segments[0].kind !== 'other',
      );
    if (isList) {
      labels.forEach((label, index) => {
        label.segments.push(...values[index].segments);
        values[index].segments = [];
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
      const words = keyWordsOf(text);
      const cell: Cell = {
        row,
        text,
        words,
        segments: segmentsOf(text, words, findDates(text)),
      };
      const above = lastInColumn[column];
      if (above && row - above.row <= MOST_ROWS_APART) {
        cell.above = above;
        above.below = cell;
      }
      const left = cells.at(-1);
      if (left?.row === row) {
        left.right = cell;
      }
      const labelCell = left?.right && hasOnlyLabels(left) ? left : cell.above;
      cell.segments = withCompactDates(
        cell.segments,
        labelCell?.segments.at(-1),
        today,
      );
      lastInColumn[column] = cell;
      cells.push(cell);
    });
  });
  if (lastInColumn.length === 1) {
    joinListedValues(cells);
  }
  return cells;
};
