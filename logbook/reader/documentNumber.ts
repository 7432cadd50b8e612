import {type Category, MAX_NUMBER_LENGTH} from '../records/document';
import type {Cell} from './cells';
import {type LabelledValue, labelledValues} from './labelledValues';
import {phraseFinder} from './phrases';
import type {Segment} from './segments';
import {
  CERTIFICATE,
  NUMBER_LABELS,
  type NumberLabel,
} from './vocabulary/numberLabels';

const ANY_DOCUMENT: NumberLabel[] = [
  'certificateNumber',
  'number',
  'serialNumber',
  'referenceNumber',
];

/** Most trusted first. A passport's number on a medical is not the medical's. */
const LABELS_BY_CATEGORY: Record<Category, NumberLabel[]> = {
  // France calls an endorsement a visa.
  stcw: ['endorsementNumber', 'visaNumber', ...ANY_DOCUMENT, 'licenceNumber'],
  medical: ANY_DOCUMENT,
  passport: ['passportNumber', ...ANY_DOCUMENT],
  visa: ['visaNumber', ...ANY_DOCUMENT],
  seamansBook: ['bookNumber', ...ANY_DOCUMENT],
  other: ['endorsementNumber', ...ANY_DOCUMENT, 'licenceNumber'],
};

const SHORTEST_NUMBER = 3;
// The "KOL " of "KOL 730216".
const SERIES = '(?:[A-ZА-Я][A-ZА-Яo./-]{0,5} (?:[/-] )?){0,2}';
// "AF/7302"
const FIRST_GROUP = '[^\\s,;:\\d]{0,30}\\d[^\\s,;:]{0,60}';
// The " 021" and " 65" of "73 021 65".
const NEXT_GROUP =
  ' (?:[/-] ?[A-Z\\d]|[A-Z/-]{0,6}\\d)[A-Z\\d/-]{0,30}(?![^\\s,;.])';
// "KOL 730216 / 25"
const NUMBER = new RegExp(`^${SERIES}${FIRST_GROUP}(?:${NEXT_GROUP}){0,4}`);
// The end of "7302." or of "7302/", which a date followed.
const CLOSING_MARK = / ?[.)/-]$/;
// "HB 7302165" or "AF/7302".
const VALUE_IN_ROW = /[A-Z]{2} \d{5,9}\b|\S+/g;
// "730" in "AF/7302".
const THREE_DIGITS = /\d{3}/;
// "T9915027" or "VISA FRA 609915027".
const STICKER_NUMBER = /^(?:[A-Z/]{1,12} ){0,4}([A-Z]{0,3}\d{7,9})$/;

const findCertificate = phraseFinder({certificate: CERTIFICATE});

const readNumber = (text: string): string | undefined => {
  const number = text.match(NUMBER)?.[0].replace(CLOSING_MARK, '') ?? '';
  const fits =
    number.length >= SHORTEST_NUMBER && number.length <= MAX_NUMBER_LENGTH;
  return fits && !number.includes('<') ? number : undefined;
};

/** Numbers are in the order of their labels, provided that none is missing. */
const partOfRow = (
  label: Segment,
  labels: Segment[],
  values: Segment[],
): string => {
  const numberLabels = labels.filter(({kind}) => kind in NUMBER_LABELS);
  if (
    numberLabels.length === 1 &&
    labels[0] === label &&
    values[0]?.kind === 'text'
  ) {
    return values[0].text;
  }
  const numbers = values
    .flatMap(
      ({kind, text}) => (kind === 'text' && text.match(VALUE_IN_ROW)) || [],
    )
    .filter(value => THREE_DIGITS.test(value));
  return numbers.length === numberLabels.length
    ? numbers[numberLabels.indexOf(label)]
    : '';
};

/** "No." after other words is their number, unless they are the page's heading. */
const isOwn = ({label, followsWords, cell}: LabelledValue): boolean =>
  !followsWords ||
  (label !== 'number' && label !== 'referenceNumber') ||
  findCertificate(cell.words)[0]?.start === 0 ||
  (cell.row === 0 &&
    label === 'number' &&
    !cell.segments[0].text.includes(' '));

/** A visa sticker prints its number in a corner, with no label. */
const stickerNumbers = (cells: Cell[]): string[] =>
  cells.flatMap(({text}) => text.match(STICKER_NUMBER)?.[1] ?? []);

export const documentNumber = (
  cells: Cell[],
  category: Category = 'other',
  inZone?: string,
): string | undefined => {
  const found = labelledValues(cells, {
    labels: NUMBER_LABELS,
    read: readNumber,
    partOfRow,
  });
  const printed = LABELS_BY_CATEGORY[category]
    .map(label => found.find(value => value.label === label && isOwn(value)))
    .find(Boolean)?.value;
  if (category !== 'visa') {
    return inZone ?? printed;
  }
  // Some states put the passport's number in a visa's zone.
  const taken = new Set(found.map(({value}) => value));
  return (
    printed ??
    [inZone, ...stickerNumbers(cells)].find(
      number => number && !taken.has(number),
    )
  );
};
