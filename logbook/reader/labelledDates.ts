import {isAboutApproval} from './approvals';
import {type Cell, cellBeside, cellUnder, repeatsAbove} from './cells';
import {type Labelling, labelRanges} from './dateRanges';
import type {DateValue} from './findDates';
import {isWording, type Segment} from './segments';
import {DATE_LABELS, type DateLabel} from './vocabulary/dateLabels';
import {tokensOf} from './words';

/** It has no day where the page says "unlimited" or the like. */
export interface LabelledDate extends Partial<DateValue> {
  label?: DateLabel;
  row: number;
  /** Whether it follows the number of another paper, whose date it may be. */
  isQuoted: boolean;
}

/** The labels of a cell that have no date after them. */
interface UnpairedLabels {
  cell: Cell;
  labels: DateLabel[];
}

const MOST_WORDS_TO_DATE = 7;
const MOST_SEGMENTS_BACK = 8;
/** Labels that are also common words in a sentence. */
const EVERYDAY_WORDS: DateLabel[] = ['dated', 'from', 'validity', 'until'];
/** As in "Flensburg, den 6. März 2026", over a signature. */
const PLACE_OF_SIGNING = /^[^\s\da-z][^\d,]{2,25},(?: (?:den|le|a|dn\.))?$/;

// "valid until 30.06.2028", going on from the line above.
const CONTINUES_SENTENCE = /^\(?[a-z]/;

/** These are the holder's, whatever else their line speaks of. */
const PERSONAL_LABELS: (DateLabel | undefined)[] = ['born', 'examined'];

const isDate = ({kind}: Segment): boolean =>
  kind === 'date' || kind === 'never';

const isDateLabel = (kind: string): kind is DateLabel => kind in DATE_LABELS;

/** In "the Act dated" and "held from", the first word says what the date is. */
const continuesLabel = (label: DateLabel, earlier?: DateLabel): boolean =>
  (label === 'dated' && earlier === 'law') ||
  (label === 'from' && (earlier === 'otherDate' || earlier === 'validity'));

/** Gives each date the label that comes before it in its cell. */
const labelWithin = (cell: Cell, labelling: Labelling): UnpairedLabels => {
  const [first, second] = cell.segments;
  const isSigned = second?.day && PLACE_OF_SIGNING.test(first.text);
  let labels: DateLabel[] = isSigned ? ['dated'] : [];
  let wordsSince = 0;
  for (const segment of cell.segments) {
    const last = labels.at(-1);
    if (last && isDate(segment)) {
      labelling.set(segment, last);
      labels = [];
    } else if (segment.kind === 'text') {
      wordsSince += tokensOf(segment.text).length;
      labels = wordsSince > MOST_WORDS_TO_DATE ? [] : labels;
    } else if (
      isDateLabel(segment.kind) &&
      !continuesLabel(segment.kind, last)
    ) {
      labels.push(segment.kind);
      wordsSince = 0;
    }
  }
  const open = labels.filter(label => label !== 'law');
  const inSentence =
    open.every(label => EVERYDAY_WORDS.includes(label)) &&
    isWording(cell.segments.at(-1));
  return {cell, labels: inSentence ? [] : open};
};

/** Gives unpaired labels, in order, the free dates beside them or in a next row. */
const labelAcross = (
  unpaired: UnpairedLabels[],
  within: Labelling,
  nextCells: (cell: Cell) => (Cell | undefined)[],
): Labelling => {
  const labelling = new Map(within);
  for (const {cell, labels} of unpaired) {
    [cellBeside(cell), ...(repeatsAbove(cell) ? [] : nextCells(cell))]
      .flatMap(next => next?.segments ?? [])
      .filter(segment => isDate(segment) && !labelling.has(segment))
      .slice(0, labels.length)
      .forEach((date, index) => labelling.set(date, labels[index]));
  }
  return labelling;
};

const cellsUnder = (cell: Cell): (Cell | undefined)[] => {
  const under = cellUnder(cell);
  return under?.segments.every(isDate) ? [under, under.below] : [under];
};

/** The words that lead up to a date, as far back as they can bear on it. */
const textBefore = ({text, segments, above}: Cell, at: number): string =>
  [
    above && CONTINUES_SENTENCE.test(text) ? above.text : '',
    above && text.startsWith('Valid ') && !above.segments.some(isDate)
      ? `${above.text}.`
      : '',
    ...segments
      .slice(Math.max(0, at - MOST_SEGMENTS_BACK), at)
      .map(segment => segment.text),
  ].join(' ');

const datesIn = (cell: Cell, labelling: Labelling): LabelledDate[] => {
  const {segments, row} = cell;
  labelRanges(segments, labelling);
  const passport = segments.findIndex(({kind}) => kind === 'passportNumber');
  return segments.flatMap((segment, at) => {
    if (!isDate(segment)) {
      return [];
    }
    const {day, ifMonthFirst} = segment;
    const label = labelling.get(segment);
    const isPersonal = PERSONAL_LABELS.includes(label);
    const isOfApproval = !isPersonal && isAboutApproval(textBefore(cell, at));
    const isQuoted =
      isOfApproval || (!isPersonal && passport >= 0 && passport < at);
    // A page's own issue date may share a row with the centre's approval number.
    return {
      day,
      ifMonthFirst,
      row,
      isQuoted,
      label: isOfApproval && label !== 'issued' ? 'otherDate' : label,
    };
  });
};

/** Every date on the page, with what the page says that it is. */
export const labelledDates = (cells: Cell[]): LabelledDate[] => {
  const within: Labelling = new Map();
  const unpaired = cells
    .map(cell => labelWithin(cell, within))
    .filter(({labels}) => labels.length > 0);
  // Some forms print each label under its value. The way that pairs more wins.
  const downwards = labelAcross(unpaired, within, cellsUnder);
  const upwards = labelAcross(unpaired, within, cell => [cell.above]);
  const labelling = upwards.size > downwards.size ? upwards : downwards;
  return cells.flatMap(cell => datesIn(cell, labelling));
};
