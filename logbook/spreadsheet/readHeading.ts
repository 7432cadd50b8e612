import {tidy} from '../text';
import {
  type CellPart,
  CONFIDENCE,
  dateMeaning,
  type Meaning,
  particularMeaning,
  payMeaning,
} from './headingMeanings';
import {hasAny, type Term, termsIn} from './headingWords';

export interface Heading {
  text: string;
  /** What each cell holds, in order: two for "GT/DWT", none for unknown words. */
  parts: CellPart[];
  /** The same where a line break divides both the heading and its cells. */
  partsByLine: CellPart[];
  confidence: number;
}

const POWER_UNITS: Term[] = ['kilowatts', 'horsepower', 'metricHorsepower'];

// The slash of M/E or S/On divides nothing.
const DIVIDER =
  /(?<!(?:^|[\s(/])[a-zа-я])\/|[\\|(),&+]|\s(?:-|and|or|i|und|en(?! lourd)|et|y|и)\s/i;

/** In "Engine make / type" and "Power (BHP)", one piece says what the other means. */
const inContext = (terms: Term[], whole: Term[]): Term[] => {
  if (
    hasAny(whole, 'other', ...POWER_UNITS) &&
    hasAny(terms, 'power') &&
    !hasAny(terms, 'type')
  ) {
    return terms.filter(term => term !== 'power' && term !== 'engine');
  }
  if (
    hasAny(whole, 'engine', 'power', ...POWER_UNITS) &&
    !hasAny(terms, 'vessel')
  ) {
    return terms.map(term => (term === 'type' ? 'engine' : term));
  }
  return hasAny(whole, 'gross', 'deadweight', 'net') && hasAny(terms, 'tonnage')
    ? terms.filter(term => term !== 'tonnage' && term !== 'vessel')
    : terms;
};

const meaningsOf = (text: string, above: Term[]): Meaning[] => {
  const whole = [...above, ...termsIn(text)];
  const single = payMeaning(whole) ?? dateMeaning(whole);
  if (single) {
    return [single];
  }
  return text
    .split(DIVIDER)
    .map(piece =>
      particularMeaning(inContext([...above, ...termsIn(piece)], whole)),
    )
    .filter(meaning => meaning !== undefined);
};

/** These say too little on their own when another heading stands above them. */
const DEPENDS_ON_ABOVE: (CellPart | undefined)[] = [
  'vesselName',
  'vesselType',
  'period',
  undefined,
];

const meaningsOfLines = (lines: string[]): Meaning[] => {
  const lowest = lines.at(-1) ?? '';
  const above = lines.slice(0, -1);
  const own = meaningsOf(lowest, []);
  if (
    above.length === 0 ||
    !DEPENDS_ON_ABOVE.includes(own[0]?.[0]) ||
    hasAny(termsIn(lowest), 'vessel')
  ) {
    return own;
  }
  return meaningsOf(lowest, termsIn(above.join(' ')));
};

const partsOf = (meanings: Meaning[]): CellPart[] => [
  ...new Set(meanings.map(([part]) => part)),
];

/** Reads a column's heading from its cell in each heading row, the top one first. */
export const readHeading = (lines: string[]): Heading => {
  const meanings = meaningsOfLines(lines);
  return {
    text: tidy(lines.join(' ')),
    parts: partsOf(meanings),
    partsByLine: partsOf(
      meaningsOfLines(lines.map(line => line.replaceAll('\n', ' / '))),
    ),
    confidence: Math.max(
      CONFIDENCE.doubtful,
      ...meanings.map(([, confidence]) => confidence),
    ),
  };
};

const SPANISH_HEADING = /buque|barco|embarcaci|desembar/i;

/** Reads a table's headings together: "Cargo" is a rank only among Spanish ones. */
export const readHeadings = (linesByColumn: string[][]): Heading[] => {
  const headings = linesByColumn.map(readHeading);
  const isSpanish = headings.some(({text}) => SPANISH_HEADING.test(text));
  return headings.map(heading =>
    isSpanish && heading.parts[0] === 'rank'
      ? {...heading, confidence: CONFIDENCE.sure}
      : heading,
  );
};
