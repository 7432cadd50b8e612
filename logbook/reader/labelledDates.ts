import type {Day} from '../days';
import {type Cell, cellBeside, cellUnder, repeatsAbove} from './cells';
import {type Labelling, labelRanges} from './dateRanges';
import {isWording, type Piece} from './pieces';
import {DATE_LABELS, type DateLabel} from './vocabulary/dateLabels';
import {tokensOf} from './words';

export interface LabelledDate {
  /** Absent where the page says "unlimited" or the like. */
  day?: Day;
  label?: DateLabel;
  row: number;
  /** Whether it follows the number of another paper, whose date it may be. */
  isQuoted: boolean;
}

/** The labels of a cell that have no date after them. */
interface Waiting {
  cell: Cell;
  labels: DateLabel[];
}

const MOST_WORDS_TO_DATE = 7;
/** Labels that are also common words in a sentence. */
const EVERYDAY_WORDS: DateLabel[] = ['dated', 'from', 'validity', 'until'];
/** As in "Flensburg, den 6. März 2026", over a signature. */
const PLACE_OF_SIGNING = /^[^\s\da-z][^\d,]{2,25},(?: (?:den|le|a|dn\.))?$/;

const OTHER_PAPERS: Piece['kind'][] = ['passportNumber', 'approvalNumber'];

const isDate = ({kind}: Piece): boolean => kind === 'date' || kind === 'never';

const isDateLabel = (kind: string): kind is DateLabel => kind in DATE_LABELS;

/** In "the Act dated" and "held from", the first word says what the date is. */
const carriesOn = (label: DateLabel, earlier?: DateLabel): boolean =>
  (label === 'dated' && earlier === 'law') ||
  (label === 'from' && (earlier === 'otherDate' || earlier === 'validity'));

/** Gives each date the label that comes before it in its cell. */
const labelWithin = (cell: Cell, labelling: Labelling): Waiting => {
  const [first, second] = cell.pieces;
  const isSigned = second?.day && PLACE_OF_SIGNING.test(first.text);
  let labels: DateLabel[] = isSigned ? ['dated'] : [];
  let wordsSince = 0;
  for (const piece of cell.pieces) {
    const last = labels.at(-1);
    if (last && isDate(piece)) {
      labelling.set(piece, last);
      labels = [];
    } else if (piece.kind === 'text') {
      wordsSince += tokensOf(piece.text).length;
      labels = wordsSince > MOST_WORDS_TO_DATE ? [] : labels;
    } else if (isDateLabel(piece.kind) && !carriesOn(piece.kind, last)) {
      labels.push(piece.kind);
      wordsSince = 0;
    }
  }
  const open = labels.filter(label => label !== 'law');
  const inSentence =
    open.every(label => EVERYDAY_WORDS.includes(label)) &&
    isWording(cell.pieces.at(-1));
  return {cell, labels: inSentence ? [] : open};
};

/** Hands waiting labels, in order, the free dates beside them or in a next row. */
const labelAcross = (
  waiting: Waiting[],
  within: Labelling,
  nextCells: (cell: Cell) => (Cell | undefined)[],
): Labelling => {
  const labelling = new Map(within);
  for (const {cell, labels} of waiting) {
    [cellBeside(cell), ...(repeatsAbove(cell) ? [] : nextCells(cell))]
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

/** Every date on the page, with what the page says that it is. */
export const labelledDates = (cells: Cell[]): LabelledDate[] => {
  const within: Labelling = new Map();
  const waiting = cells
    .map(cell => labelWithin(cell, within))
    .filter(({labels}) => labels.length > 0);
  // Some forms print each label under its value. The way that pairs more wins.
  const downwards = labelAcross(waiting, within, cellsUnder);
  const upwards = labelAcross(waiting, within, cell => [cell.above]);
  const labelling = upwards.size > downwards.size ? upwards : downwards;
  return cells.flatMap(({pieces, row}) => {
    labelRanges(pieces, labelling);
    const quote = pieces.findIndex(({kind}) => OTHER_PAPERS.includes(kind));
    return pieces.flatMap((piece, at) => {
      const label = labelling.get(piece);
      const isQuoted =
        quote >= 0 && quote < at && label !== 'born' && label !== 'examined';
      return isDate(piece) ? {day: piece.day, label, row, isQuoted} : [];
    });
  });
};
