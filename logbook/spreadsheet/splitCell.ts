import type {Day} from '../days';
import {isMeasure, measureNamedIn} from './cellNumbers';
import {type Cell, textCell} from './cells';
import {saysNothing} from './cellWords';
import {looksLike} from './looksLike';
import type {CellPart} from './headingMeanings';
import type {ColumnField} from './types';

export type CellsByField = Partial<Record<ColumnField, Cell>>;

/** The surest first. The slash of M/V or 2/O divides nothing, nor the comma of 4,250. */
const DIVIDERS = [
  /(?:\/ *)?\r?\n/,
  /\s\/|\/\s/,
  /(?<!(?:^|[\s/])[a-zа-я1-4])\/|[\\|;\n]/i,
  /(?<!(?:^|[\s/])[a-zа-я1-4])\/|[\\|;\n(]|,(?!\d)|\s[–-]\s/i,
];

/** Any text will do for these, so a value cannot show that it is one. */
const FREE_TEXT: CellPart[] = ['vesselName', 'company', 'engineType', 'notes'];

/** These may have a slash of their own, as "Oil/chemical tanker" does. */
const WITH_OWN_SLASH: CellPart[] = ['vesselType', 'engineType', 'company'];

const withoutStrayBracket = (piece: string): string =>
  piece.includes('(') ? piece : piece.replace(')', '');

const piecesOf = (text: string, parts: CellPart[]): string[] => {
  const attempts = DIVIDERS.map(divider => text.split(divider));
  const pieces =
    attempts.find(({length}) => length >= parts.length) ??
    attempts[attempts.length - 1];
  const long = parts.findIndex(part => WITH_OWN_SLASH.includes(part));
  const spare = pieces.length - parts.length;
  if (spare > 0 && long >= 0) {
    pieces.splice(
      long,
      spare + 1,
      pieces.slice(long, long + spare + 1).join('/'),
    );
  }
  return pieces.map(withoutStrayBracket);
};

/** Where a cell leaves something out, each piece has to show what it is. */
const partShownBy = (
  cell: Cell,
  parts: CellPart[],
  today: Day,
): CellPart | undefined => {
  const fields = parts.filter(part => part !== 'ignored');
  const fitting = fields.filter(
    field => !FREE_TEXT.includes(field) && looksLike(field, cell, today),
  );
  if (fitting.length > 1) {
    return measureNamedIn(cell);
  }
  return fitting[0] ?? fields.find(field => !isMeasure(field)) ?? fields[0];
};

/** Divides a cell under a heading such as "GT/DWT". Gives nothing if that can be done in two ways. */
export const splitCell = (
  cell: Cell,
  parts: CellPart[],
  today: Day,
): CellsByField | undefined => {
  const pieces =
    parts.length === 1 || cell.number !== undefined
      ? [cell]
      : piecesOf(cell.text, parts).map(textCell);
  const cells: CellsByField = {};
  for (const [index, piece] of pieces.entries()) {
    if (!piece || saysNothing(piece.text)) {
      continue;
    }
    const isInPlace =
      pieces.length === parts.length ||
      (index === 0 && parts[0] === 'vesselName');
    const part = isInPlace ? parts[index] : partShownBy(piece, parts, today);
    if (part === 'ignored') {
      continue;
    }
    if (!part || cells[part]) {
      return undefined;
    }
    cells[part] = piece;
  }
  return cells;
};
