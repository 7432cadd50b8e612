import type {Day} from '../days';
import {type Cell, cellBeside, cellUnder, repeatsAbove} from './cells';
import type {Piece} from './pieces';
import {DATE_LABELS, type DateLabel} from './vocabulary/dateLabels';
import {tokensOf} from './words';

export interface LabelledDate {
  /** Absent where the page says "unlimited" or the like. */
  day?: Day;
  label?: DateLabel;
  row: number;
}

type Labelling = Map<Piece, DateLabel>;

/** The labels of a cell that have no date after them. */
interface Waiting {
  cell: Cell;
  labels: DateLabel[];
}

const MOST_WORDS_TO_DATE = 7;
const RANGE_WORD =
  /^(?:r\. )?(?:to|through|until|till|do|bis|tot|tot en met|t\/m|au|al|hasta|по|до)?$/i;
const STARTS_VALIDITY: (DateLabel | undefined)[] = ['validFrom', 'validity'];
const VAGUE: DateLabel[] = ['dated', 'validity', 'until'];

const isDate = ({kind}: Piece): boolean => kind === 'date' || kind === 'never';

const isDateLabel = (kind: string): kind is DateLabel => kind in DATE_LABELS;

/** Gives each date the label that comes before it in its cell. */
const labelWithin = (cell: Cell, labelling: Labelling): Waiting => {
  let labels: DateLabel[] = [];
  let wordsSince = 0;
  for (const piece of cell.pieces) {
    const last = labels.at(-1);
    if (isDate(piece)) {
      if (last) {
        labelling.set(piece, last);
      }
      labels = [];
    } else if (!isDateLabel(piece.kind)) {
      wordsSince += piece.kind === 'text' ? tokensOf(piece.text).length : 0;
      labels = wordsSince > MOST_WORDS_TO_DATE ? [] : labels;
    } else {
      // In "the Act dated 3 May" and "born on the date 3 May" the first label holds.
      const continues =
        piece.kind === 'dated' &&
        (last === 'law' || (last && /^d/.test(piece.text)));
      if (!continues) {
        labels.push(piece.kind);
      }
      wordsSince = 0;
    }
  }
  const endsInWords = cell.pieces.at(-1)?.kind === 'text';
  return {
    cell,
    labels: labels.filter(
      label =>
        label !== 'law' &&
        !(endsInWords && labels.length === 1 && VAGUE.includes(label)),
    ),
  };
};

/** Hands waiting labels, in order, the free dates beside them or in a next row. */
const labelAcross = (
  waiting: Waiting[],
  within: Labelling,
  nextCells: (cell: Cell) => (Cell | undefined)[],
): Labelling => {
  const labelling = new Map(within);
  for (const {cell, labels} of waiting) {
    [cellBeside(cell), ...nextCells(cell)]
      .flatMap(next => next?.pieces ?? [])
      .filter(piece => isDate(piece) && !labelling.has(piece))
      .slice(0, labels.length)
      .forEach((date, index) => labelling.set(date, labels[index]));
  }
  return labelling;
};

const cellsUnder = (cell: Cell): (Cell | undefined)[] => {
  const under = cellUnder(cell);
  return under?.pieces.every(isDate) ? [under, under.below] : [under];
};

/** "From 3 May to 7 May" is a validity if it says so, and else a course or a voyage. */
const labelRanges = ({pieces, text}: Cell, labelling: Labelling): void => {
  const hasDash = /\d ?[–-] ?\d|\s[–-]\s/.test(text);
  pieces.forEach((first, at) => {
    const [next, afterNext] = pieces.slice(at + 1, at + 3);
    const last = next && RANGE_WORD.test(next.text) ? afterNext : next;
    if (!first.day || !last?.day) {
      return;
    }
    const label = labelling.get(first);
    if (
      STARTS_VALIDITY.includes(label) ||
      (label === 'expires' && hasDash && !labelling.has(last))
    ) {
      labelling.set(first, 'validFrom').set(last, 'expires');
    } else if (label === 'otherDate') {
      labelling.set(last, label);
    }
  });
};

/** Every date on the page, with what the page says that it is. */
export const labelledDates = (cells: Cell[]): LabelledDate[] => {
  const within: Labelling = new Map();
  const waiting = cells
    .map(cell => labelWithin(cell, within))
    .filter(
      ({cell, labels}) =>
        labels.length > 0 && (cell.right || !repeatsAbove(cell)),
    );
  // Some forms print each label under its value. The way that pairs more wins.
  const downwards = labelAcross(waiting, within, cellsUnder);
  const upwards = labelAcross(waiting, within, cell => [cell.above]);
  const labelling = upwards.size > downwards.size ? upwards : downwards;
  return cells.flatMap(cell => {
    labelRanges(cell, labelling);
    return cell.pieces
      .filter(isDate)
      .map(piece => ({
        day: piece.day,
        label: labelling.get(piece),
        row: cell.row,
      }));
  });
};
