import {tidy} from '../text';
import type {Frame, RecognisedLine} from './recognisedLine';

interface Placed extends Frame {
  text: string;
}

interface InColumn extends Placed {
  column: number;
}

/** The slopes that are tried: up to about 3.5 degrees either way. */
const SLOPES = Array.from({length: 25}, (_, step) => (step - 12) * 0.005);
/** A steep slope can line a label up with the next row's value, so it must score higher. */
const SLOPE_PENALTY = 3;
const ROWS_TO_LOOK_UP = 3;

/** How far down a line would be if the page were straight. */
const levelOf = ({left, top, width, height}: Frame, slope: number): number =>
  top + height / 2 - slope * (left + width / 2);

const topToBottom = (lines: Placed[], slope: number): Placed[] =>
  lines
    .map(line => ({line, level: levelOf(line, slope)}))
    .sort((a, b) => a.level - b.level)
    .map(({line}) => line);

/** 1 for two lines on one level, falling to 0 at half a line's height apart. */
const closeness = (a: Frame, b: Frame, slope: number): number => {
  const apart = Math.abs(levelOf(a, slope) - levelOf(b, slope));
  const limit = Math.min(a.height, b.height) / 2;
  return apart < limit ? 1 - apart / limit : 0;
};

const overlap = (a: Frame, b: Frame): number =>
  Math.min(a.left + a.width, b.left + b.width) - Math.max(a.left, b.left);

const areStacked = (a: Frame, b: Frame): boolean =>
  overlap(a, b) > Math.min(a.width, b.width) / 2;

/** The slope at which most lines fall into rows. */
const slopeOf = (lines: Placed[]): number => {
  const scores = SLOPES.map(slope => {
    const sorted = topToBottom(lines, slope);
    const inRows = sorted
      .slice(1)
      .reduce(
        (sum, line, at) =>
          sum +
          (areStacked(line, sorted[at])
            ? 0
            : closeness(line, sorted[at], slope)),
        1,
      );
    return inRows * (1 - SLOPE_PENALTY * Math.abs(slope));
  });
  return SLOPES[scores.indexOf(Math.max(...scores))];
};

const rowsOf = (lines: Placed[]): Placed[][] => {
  const slope = slopeOf(lines);
  const rows: Placed[][] = [];
  for (const line of topToBottom(lines, slope)) {
    const row = rows.at(-1);
    if (
      row &&
      closeness(row[0], line, slope) > 0 &&
      !row.some(other => areStacked(other, line))
    ) {
      row.push(line);
    } else {
      rows.push([line]);
    }
  }
  return rows.map(row => row.sort((a, b) => a.left - b.left));
};

/** A line across the whole page stands under the left column only. */
const standsUnder = (line: Frame, other: Frame): boolean =>
  overlap(line, other) > 0 && line.left > other.left - other.width;

/** A line keeps the column of the line that it stands under. */
const withColumns = (rows: Placed[][]): InColumn[][] => {
  const done: InColumn[][] = [];
  for (const row of rows) {
    const above = done.slice(-ROWS_TO_LOOK_UP).reverse().flat();
    let column = -1;
    done.push(
      row.map(line => {
        const over = above.find(other => standsUnder(line, other));
        column = Math.max(column + 1, over?.column ?? 0);
        return {...line, column};
      }),
    );
  }
  return done;
};

const textOf = (row: InColumn[]): string =>
  row
    .map(
      ({text, column}, at) =>
        '\t'.repeat(column - (row[at - 1]?.column ?? 0)) + text,
    )
    .join('');

/**
 * The page as rows from top to bottom, with a tab for each step to the next
 * column. Lines without a frame follow in the order given.
 */
export const inReadingOrder = (lines: RecognisedLine[]): string[] => {
  const read = lines
    .map(({text, frame}) => ({text: tidy(text), frame}))
    .filter(({text}) => text);
  const placed = read.flatMap(({text, frame}) =>
    frame ? {...frame, text} : [],
  );
  const unplaced = read.filter(({frame}) => !frame).map(({text}) => text);
  return [...withColumns(rowsOf(placed)).map(textOf), ...unplaced];
};
