import type {DateValue, FoundDate} from './findDates';
import {phraseFinder} from './phrases';
import {DATE_LABELS, type DateLabel, NO_EXPIRY} from './vocabulary/dateLabels';
import {
  NAME_LABELS,
  type NameLabel,
  OTHER_LABELS,
} from './vocabulary/nameLabels';
import {NUMBER_LABELS, type NumberLabel} from './vocabulary/numberLabels';
import {type Span, tokensOf, type Word} from './words';

export type Label = DateLabel | NumberLabel | NameLabel | 'other';

/** A label, a date, words that stand for "no expiry", or the text between them. */
export interface Segment extends Partial<DateValue> {
  kind: Label | 'date' | 'never' | 'text';
  text: string;
}

const findLabels = phraseFinder<Label | 'never'>({
  ...DATE_LABELS,
  ...NUMBER_LABELS,
  ...NAME_LABELS,
  other: OTHER_LABELS,
  never: NO_EXPIRY,
});

/** Labels that say less than the translation printed beside them may. */
const VAGUE_LABELS: Segment['kind'][] = ['name', 'number', 'dated', 'validity'];

// "(dd/mm/yyyy)" or "[name]".
const HINT_IN_BRACKETS = /[([][^()[\]]{0,40}[)\]]/g;
// The dots of "No. ....7302....".
const DOTTED_LINE = /[._…]{2,}|[_…]/g;
// The "4a." before a label.
const FIELD_NUMBER = /(?:^| )\d{1,2}[a-z]?[.)] ?$/;
// As after "Datum" in "Datum izdavanja / Date of issue".
const REST_OF_LABEL = /^[^A-Z/]{0,30}\/ ?$/;
// What follows "Surname" in "Surname / Cognome".
const STARTS_WITH_SLASH = /^\.? ?\//;
// The ".: " that is left of "No.: 7302".
const LEADING_MARKS = /^[\s.,:;#*|()[\]/–—-]+/;
// "NO" in "NO-D2-551" is part of a number and no label.
const REST_OF_CODE = /^[/-][A-Z/-]{0,10}\d/;

export const isLabel = ({kind}: Segment): boolean =>
  kind !== 'text' && kind !== 'date' && kind !== 'never';

/** Whether a segment is part of a sentence rather than of a form. */
export const isWording = (segment?: Segment): boolean =>
  segment?.kind === 'text' || segment?.kind === 'law';

const hasNoSmallLetters = (token: string): boolean =>
  token === token.toUpperCase();

/** Drops "/ Cognome" from what follows the label in "Surname / Cognome ROSSI". */
const afterTranslation = (text: string): string => {
  if (text.includes(':')) {
    return text.slice(text.indexOf(':'));
  }
  const tokens = tokensOf(text.replace(LEADING_MARKS, '')).slice(1);
  const value = tokens.findIndex(
    token => token !== '/' && hasNoSmallLetters(token),
  );
  return value < 0 ? '' : tokens.slice(value).join(' ');
};

/** Drops "Nome /" from what precedes the label in "ROSSI Nome / Given name". */
const beforeTranslation = (text: string): string => {
  const tokens = tokensOf(text.slice(0, -1)).slice(0, -1);
  const translation = tokens.findIndex(token => !hasNoSmallLetters(token));
  return (translation < 0 ? tokens : tokens.slice(0, translation)).join(' ');
};

const textBetween = (
  printed: string,
  before?: Segment,
  after?: Segment,
): Segment[] => {
  let text = printed
    .replace(HINT_IN_BRACKETS, ' ')
    .replace(DOTTED_LINE, ' ')
    .trim();
  if (before && isLabel(before) && STARTS_WITH_SLASH.test(text)) {
    text = afterTranslation(text);
  }
  if (after && isLabel(after)) {
    text = text.endsWith('/') ? beforeTranslation(text) : text;
    text = text.replace(FIELD_NUMBER, '');
  }
  text = text.replace(LEADING_MARKS, '');
  return text ? [{kind: 'text', text}] : [];
};

const translates = (label: Segment, earlier: Segment, gap: string): boolean => {
  if (label.kind === earlier.kind) {
    return label.kind !== 'other' || gap.includes('/');
  }
  return (
    REST_OF_LABEL.test(gap) &&
    [label, earlier].some(({kind}) => VAGUE_LABELS.includes(kind))
  );
};

/** Cuts text at its labels and dates. A label and its translations become one. */
export const segmentsOf = (
  text: string,
  words: Word[],
  dates: FoundDate[],
): Segment[] => {
  const marks: (Span & Omit<Segment, 'text'>)[] = [
    ...dates.map(date => ({...date, kind: 'date' as const})),
    ...findLabels(
      words.filter(({end}) => !REST_OF_CODE.test(text.slice(end, end + 12))),
    ),
  ].sort((a, b) => a.start - b.start);

  const segments: Segment[] = [];
  let position = 0;
  for (const {start, end, kind, day, ifMonthFirst} of marks) {
    const segment = {kind, day, ifMonthFirst, text: text.slice(start, end)};
    const gap = text.slice(position, start);
    segments.push(...textBetween(gap, segments.at(-1), segment));
    const last = segments.at(-1);
    if (
      last &&
      isLabel(last) &&
      isLabel(segment) &&
      translates(segment, last, gap)
    ) {
      last.kind = VAGUE_LABELS.includes(kind) ? last.kind : kind;
    } else {
      segments.push(segment);
    }
    position = end;
  }
  return segments.concat(textBetween(text.slice(position), segments.at(-1)));
};
