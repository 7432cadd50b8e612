import type {Day} from '../days';
import {dateWordsOf, isDatePart} from '../reader/readDate';
import {recogniseRank} from '../sea-time/ranks';
import {datesIn} from './cellDates';
import {
  type Cell,
  filled,
  LONGEST_VALUE,
  type Row,
  type Sheet,
  widthOf,
} from './cells';
import type {CellPart} from './headingMeanings';
import {hasAny, type Term, termsIn} from './headingWords';
import {type Heading, readHeadings} from './readHeading';

export interface Table {
  sheet: Sheet;
  /** By column index. Empty for rows that stand under no heading. */
  headings: Heading[];
  rows: Row[];
}

const MOST_HEADING_ROWS = 3;

/** So many known headings mark a table, whatever else stands beside them. */
const ENOUGH_HEADINGS = 3;

/** A number, a date, or part of one such as "Mar 2015". */
const isValue = (cell: Cell, today: Day): boolean =>
  cell.text.length <= LONGEST_VALUE &&
  /\d/.test(cell.text) &&
  (cell.day !== undefined ||
    dateWordsOf(cell.text).every(isDatePart) ||
    datesIn(cell, today).length > 0);

const knownShare = (terms: Term[]): number =>
  terms.filter(term => term !== 'unknown').length / Math.max(1, terms.length);

const termsOfCells = ({cells}: Row): Term[][] =>
  filled(cells).map(({text}) =>
    text.length > LONGEST_VALUE ? [] : termsIn(text),
  );

const hasFromAndTo = (headings: Term[][]): boolean => {
  const terms = headings.filter(each => knownShare(each) === 1).flat();
  return (
    hasAny(terms, 'from', 'start', 'signOn') &&
    hasAny(terms, 'to', 'end', 'signOff')
  );
};

/** A contract does, even without dates. Beside "Rank", "Master" is another heading. */
const statesRank = (cells: Cell[], known: Term[][]): boolean =>
  !hasAny(known.flat(), 'rank', 'rankOrOther') &&
  cells.some(({text}) => recogniseRank(text));

/** One value may stand after the headings, such as a total or the date of printing. */
const couldBeHeadings = (row: Row, today: Day): boolean => {
  const cells = filled(row.cells);
  const firstValue = cells.findIndex(cell => isValue(cell, today));
  if (
    firstValue >= 0 &&
    firstValue < Math.max(ENOUGH_HEADINGS, cells.length - 1)
  ) {
    return false;
  }
  const known = termsOfCells(row).filter(terms => knownShare(terms) >= 1 / 2);
  if (firstValue >= 0) {
    return known.length === firstValue && hasFromAndTo(known);
  }
  const isMostlyKnown =
    known.length > cells.length / 2 || known.length >= ENOUGH_HEADINGS;
  return hasFromAndTo(known) || (isMostlyKnown && !statesRank(cells, known));
};

/** An upper heading also stands over the empty cells to its right. */
const headingLines = (rows: Row[], index: number): string[] => {
  const lowest = rows.map(({cells}) => Boolean(cells[index])).lastIndexOf(true);
  const cells = rows
    .slice(0, lowest + 1)
    .map(row => filled(row.cells.slice(0, index + 1)).at(-1));
  return [...new Set(filled(cells).map(({text}) => text))];
};

export const fieldsNamedBy = (headings: Heading[]): Set<CellPart> =>
  new Set(
    headings.flatMap(({parts}) => parts).filter(part => part !== 'ignored'),
  );

const headingsOf = (rows: Row[]): Heading[] =>
  readHeadings(
    Array.from({length: widthOf(rows)}, (_, index) =>
      headingLines(rows, index),
    ),
  );

export const namesDates = (headings: Heading[]): boolean =>
  headings.some(
    ({parts}) => parts.includes('signOn') || parts.includes('period'),
  );

/** Reads as many of the last rows together as name the most fields. */
const bestHeadings = (rows: Row[]): Heading[] => {
  const [lowest, above] = [...rows].reverse();
  const alone = headingsOf([lowest]);
  const isComplete =
    namesDates(alone) && fieldsNamedBy(alone).has('vesselName');
  // "Name, Anna Nowak, Company, Halden" is no upper heading.
  const hasDetailsAbove = above?.cells.some(
    (cell, index) =>
      cell &&
      cell !== lowest.cells[index] &&
      lowest.cells[index] &&
      knownShare(termsIn(cell.text)) === 0,
  );
  if (isComplete && hasDetailsAbove) {
    return alone;
  }
  return rows
    .slice(-MOST_HEADING_ROWS)
    .map((_, start, last) => headingsOf(last.slice(start)))
    .reduce((best, next) =>
      fieldsNamedBy(next).size > fieldsNamedBy(best).size ? next : best,
    );
};

/** A contract without dates has "Container ship", but hardly two cells made only of heading words. */
const isSurelyHeadings = (row: Row): boolean =>
  termsOfCells(row).filter(terms => knownShare(terms) === 1).length > 1;

const isAboutSeaService = (headings: Heading[], rows: Row[]): boolean => {
  const fields = fieldsNamedBy(headings);
  return namesDates(headings)
    ? fields.size > 1
    : fields.size >= ENOUGH_HEADINGS && rows.some(isSurelyHeadings);
};

/** Certificates, courses, schools or next of kin, whose dates are no contracts. */
const startsOtherTable = (row: Row): boolean => {
  const known = termsOfCells(row).filter(terms => knownShare(terms) >= 1 / 2);
  return (
    known.length > 1 &&
    hasAny(known.flat(), 'otherTable', 'name') &&
    known.some(
      terms => knownShare(terms) === 1 && !hasAny(terms, 'vessel', 'onBoard'),
    )
  );
};

/** A title stands alone, at the sheet's left edge. */
const isTitle = ({cells}: Row, next?: Row): boolean =>
  filled(cells).length === 1 &&
  cells.findIndex(Boolean) <= (next?.cells.findIndex(Boolean) ?? 0);

/** The sheet's rows in runs, which are in turn possible headings and anything else. */
const runsOf = (
  {rows}: Sheet,
  today: Day,
): {isHeading: boolean; rows: Row[]}[] => {
  const runs: {isHeading: boolean; rows: Row[]}[] = [];
  rows.forEach((row, index) => {
    const isHeading =
      !isTitle(row, rows[index + 1]) && couldBeHeadings(row, today);
    const run = runs.at(-1);
    if (run?.isHeading === isHeading) {
      run.rows.push(row);
    } else {
      runs.push({isHeading, rows: [row]});
    }
  });
  return runs;
};

/** The rows above the first headings, and then each table that may hold sea service. */
export const findTables = (sheet: Sheet, today: Day): Table[] => {
  let current: Table | undefined = {sheet, headings: [], rows: []};
  const tables = [current];
  for (const {isHeading, rows} of runsOf(sheet, today)) {
    const headings = isHeading ? bestHeadings(rows) : [];
    if (isAboutSeaService(headings, rows)) {
      current = {sheet, headings, rows: []};
      tables.push(current);
    } else if (isHeading && rows.some(startsOtherTable)) {
      current = undefined;
    } else {
      current?.rows.push(...rows);
    }
  }
  return tables;
};
