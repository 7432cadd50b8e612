import {
  type Cell,
  cellBeside,
  cellUnder,
  hasOnlyLabels,
  trailingLabels,
  leadingValues,
  repeatsAbove,
} from './cells';
import {isLabel, isWording, type Label, type Segment} from './segments';

export interface LabelledValue {
  label: Segment['kind'];
  value: string;
  cell: Cell;
  /** Whether other words lead up to the label, as in "Tel No." */
  followsWords: boolean;
}

/** How to read one sort of value. */
interface ValueReader {
  labels: Partial<Record<Label, string>>;
  /** The value that the text starts with, if any. */
  read: (text: string) => string | undefined;
  /** The part of a row of values that belongs to one of a row of labels. */
  partOfRow: (label: Segment, labels: Segment[], values: Segment[]) => string;
}

const MOST_LABELS_IN_ROW = 10;
// The ": " of "Nama: Ines Marlowe".
const COLON = /: ?/;

const leadingText = (cell?: Cell): string =>
  cell?.segments[0]?.kind === 'text' ? cell.segments[0].text : '';

const textUnder = (label: Segment, cell: Cell, reader: ValueReader): string => {
  const under = cellUnder(cell);
  const labels = trailingLabels(cell);
  if (!under || labels.length === 1) {
    return leadingText(under);
  }
  // Labels that were read as one line may have values that were read apart.
  const values = leadingValues(under);
  const rest = under.right && !cell.right ? leadingValues(under.right) : [];
  return reader.partOfRow(label, labels, [...values, ...rest]);
};

/** The text that a label is the caption of, on forms that print labels below. */
const textOver = (cell: Cell): string => {
  const {above} = cell;
  if (
    !above ||
    above.segments.some(isLabel) ||
    !hasOnlyLabels(cell) ||
    cell.text.endsWith(':')
  ) {
    return '';
  }
  const [text, afterForeignLabel] = leadingText(above).split(COLON);
  const isTaken = above.above && hasOnlyLabels(above.above);
  return afterForeignLabel ?? (isTaken ? '' : text);
};

const valueFor = (
  cell: Cell,
  at: number,
  reader: ValueReader,
): string | undefined => {
  const [label, ...after] = cell.segments.slice(
    at,
    at + MOST_LABELS_IN_ROW + 1,
  );
  if (after[0]?.kind === 'text') {
    return reader.read(after[0].text);
  }
  if (after.length === MOST_LABELS_IN_ROW || !after.every(isLabel)) {
    return undefined;
  }
  const beside = reader.read(leadingText(cellBeside(cell)));
  if (beside || repeatsAbove(cell)) {
    return after.length === 0 ? beside : undefined;
  }
  const under = reader.read(textUnder(label, cell, reader));
  // "Certifies that" is no caption: what stands over it is the heading.
  return label.kind === 'certifies'
    ? under
    : under ?? reader.read(textOver(cell));
};

/** Each label's value: on its own line, else beside it, below it or above it. */
export const labelledValues = (
  cells: Cell[],
  reader: ValueReader,
): LabelledValue[] =>
  cells.flatMap(cell =>
    cell.segments.flatMap(({kind}, at) => {
      const value = kind in reader.labels && valueFor(cell, at, reader);
      const followsWords = isWording(cell.segments[at - 1]);
      return value ? {label: kind, value, cell, followsWords} : [];
    }),
  );
