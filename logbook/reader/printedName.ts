import type {Cell} from './cells';
import {type LabelledValue, labelledValues} from './labelledValues';
import {isLabel, type Segment} from './segments';
import {readName} from './readName';
import {NAME_LABELS, type NameLabel} from './vocabulary/nameLabels';
import {tokensOf} from './words';

/** Below this share of the page, a "Mr" is more likely the one who signs. */
const SIGNATURES_FROM = 2 / 3;

/** Holds a date's place among a row's words. */
const NOT_A_NAME = '|';

// "has completed" or "geboren am".
const SAID_OF_HOLDER =
  /^(?:has|born|for having|who has|ukończyła?|urodzon[ya]|hat|geboren|heeft|a suivi|née? le|ha|nacid[oa])[ (]/i;
// "Ines Marlowe" in "Frau Ines Marlowe".
const AFTER_FORM_OF_ADDRESS =
  /\b(?:Mrs?|Ms|Pani?|Herrn?|Frau|Dhr|Mme|Monsieur|Madame|Sra?|Do?ña)\.? (.+)/i;
// "Marlowe" in "Marlowe, who has been found fit".
const BEFORE_SENTENCE_RESUMES = /^[^\s,]+(?: [^\s,]+)??(?=,? (?:who|has|by) )/;

/** Every other value in the row is taken for one word, and the name is the rest. */
const partOfRow = (
  _: Segment,
  labels: Segment[],
  values: Segment[],
): string => {
  const tokens = values.flatMap(({kind, text}) =>
    kind === 'text' ? tokensOf(text) : NOT_A_NAME,
  );
  const isName = labels.map(({kind}) => kind in NAME_LABELS);
  const after = labels.length - 1 - isName.lastIndexOf(true);
  const isWholeRow = tokens.length >= labels.length;
  return tokens
    .slice(isName.indexOf(true), isWholeRow ? tokens.length - after : undefined)
    .join(' ');
};

const joinedParts = (found: LabelledValue[]): LabelledValue[] => {
  const first = (label: NameLabel): LabelledValue | undefined =>
    found.find(value => value.label === label);
  const parts = [
    first('surname') ?? first('name'),
    first('secondSurname'),
    first('givenNames') ?? first('name'),
    first('middleName'),
  ].flatMap(part => part ?? []);
  // Labels that share a line share its value too.
  const distinct = parts.filter(
    (part, at) =>
      part.value !== parts[at - 1]?.value || part.cell !== parts[at - 1].cell,
  );
  const value = distinct.map(part => part.value).join(' ');
  return parts.slice(0, 1).map(part => ({...part, value}));
};

/** A name in a sentence may run on into the next line. */
const withWrappedEnd = ({label, value, cell}: LabelledValue): string => {
  const endsLine = label === 'certifies' && cell.text.endsWith(value);
  const rest = endsLine && cell.below?.text.match(BEFORE_SENTENCE_RESUMES)?.[0];
  return rest && readName(rest) === rest ? `${value} ${rest}` : value;
};

/** A course certificate may print the name alone, over "has completed". */
const namesOverSentences = (cells: Cell[]): string[] =>
  cells
    .filter(
      ({segments, below}) =>
        below && SAID_OF_HOLDER.test(below.text) && !segments.some(isLabel),
    )
    .map(({text}) => text)
    .filter(text => readName(text) === text);

const addressedNames = (cells: Cell[]): string[] =>
  cells
    .slice(0, Math.ceil(cells.length * SIGNATURES_FROM))
    .flatMap(({segments}) => segments)
    .flatMap(({text}) => text.match(AFTER_FORM_OF_ADDRESS)?.[1] ?? [])
    .flatMap(text => readName(text) ?? []);

/** The holder's name as the page prints it. */
export const printedName = (cells: Cell[]): string | undefined => {
  const found = labelledValues(cells, {
    labels: NAME_LABELS,
    read: readName,
    partOfRow,
  });
  const whole = found.filter(
    ({label, cell}) =>
      label === 'fullName' ||
      label === 'certifies' ||
      (label === 'holder' && cell.segments[0].kind === label),
  );
  // The holder is named before the doctor or the official who signs.
  const labelled = [...joinedParts(found), ...whole].sort(
    (a, b) => a.cell.row - b.cell.row,
  );
  return labelled
    .map(withWrappedEnd)
    .concat(namesOverSentences(cells), addressedNames(cells))
    .find(name => name.includes(' '));
};
