import {parse} from 'mrz';
import type {Day} from '../days';
import type {Category} from '../records/document';
import {dayFrom} from './dateParts';

/** What a machine-readable zone says. A value that fails its check is left out. */
export interface Zone {
  category?: Category;
  holderName?: string;
  number?: string;
  birthDate?: Day;
  expiryDate?: Day;
}

const CARD_WIDTH = 30;
const PASSPORT_WIDTH = 44;
const CATEGORY_BY_CODE: Record<string, Category> = {
  P: 'passport',
  V: 'visa',
};

const CHECKED_DATE = '[\\dOISBZG]{7}';
const DATES = `${CHECKED_DATE}[MFXHK<]${CHECKED_DATE}`;
// TD2, TD3 and both visa formats agree on these first 28 characters.
const PASSPORT_DATA = new RegExp(`[A-Z\\d<]{13}${DATES}`);
const CARD_DATA = new RegExp(`^${DATES}[A-Z0<]{3}`);
const CARD_FIRST_LINE = /^[ACI1L][A-Z\d<]{14}/;
const PASSPORT_FIRST_LINE = /^[PVACI][A-Z\d<]{4}[A-Z\d]+</;
// The fillers after a name are often read as K or C, so it ends at the first.
const NAME = /^[A-Z]+(?:<[A-Z]+)*(?:<<[A-Z]+(?:<[A-Z]+)*)?/;
const MISREAD_FILLERS = /^[KC]+$|KKK.*/;
const LETTER_FOR_DIGIT = 'OIZEASGTBG';

const asZoneText = (text: string): string =>
  text
    .toUpperCase()
    .replace(/\s/g, '')
    .replace(/«/g, '<<')
    .replace(/[‹([{]/g, '<');

/** Other print may share a row with the zone. */
const zoneTextIn = (line: string): string => {
  const cells = line.split('\t').map(asZoneText);
  return (
    cells.find(cell => cell.length >= CARD_WIDTH && cell.includes('<')) ??
    cells.join('')
  );
};

const toWidth = (line: string, width: number): string =>
  line.slice(0, width).padEnd(width, '<');

const nameFrom = (field: string): string | undefined => {
  const name = field
    .replace(/\d/g, digit => LETTER_FOR_DIGIT[Number(digit)])
    .match(NAME)?.[0]
    .split('<')
    .map(word => word.replace(MISREAD_FILLERS, ''))
    .filter(Boolean)
    .join(' ');
  return name && field.includes('<') ? name : undefined;
};

const checkedValues = (lines: string[], today: Day): Zone => {
  const {fields} = parse(lines, {autocorrect: true});
  const dayIn = (digits?: string | null): Day | undefined =>
    digits && /^\d{6}$/.test(digits)
      ? dayFrom(
          [0, 2, 4].map(at => digits.slice(at, at + 2)),
          today,
        )
      : undefined;
  return {
    number:
      (fields.documentNumberCheckDigit && fields.documentNumber) || undefined,
    birthDate: dayIn(fields.birthDateCheckDigit && fields.birthDate),
    expiryDate: dayIn(fields.expirationDateCheckDigit && fields.expirationDate),
  };
};

const readValues = (lines: string[], width: number, today: Day): Zone => {
  const padded = lines.map(line => toWidth(line, width));
  const values = checkedValues(padded, today);
  // A number may hold letters, so only its check digit can tell O from 0.
  const withZeros = padded.map(line => line.replace(/O/g, '0'));
  return {
    ...values,
    number: values.number ?? checkedValues(withZeros, today).number,
  };
};

const readTwoLines = (above: string, data: string, today: Day): Zone => {
  const first = PASSPORT_FIRST_LINE.test(above) ? above : '';
  // A visa's second line is laid out like a passport's, the only kind that mrz reads.
  const values = readValues(['P', data], PASSPORT_WIDTH, today);
  // An American visa's zone carries the number of the passport that it is in.
  const isAmericanVisa = /^V.USA/.test(first);
  return {
    ...values,
    number: isAmericanVisa ? undefined : values.number,
    category: CATEGORY_BY_CODE[first.charAt(0)],
    holderName: nameFrom(first.slice(5, PASSPORT_WIDTH)),
  };
};

const readAround = (lines: string[], at: number, today: Day): Zone => {
  const above = lines[at - 1] ?? '';
  if (CARD_DATA.test(lines[at])) {
    const first = CARD_FIRST_LINE.test(above) ? above : '';
    return {
      ...readValues([first, lines[at], ''], CARD_WIDTH, today),
      holderName: nameFrom((lines[at + 1] ?? '').slice(0, CARD_WIDTH)),
    };
  }
  const data = lines[at].match(PASSPORT_DATA);
  return data ? readTwoLines(above, data[0], today) : {};
};

/** Reads the first zone on the page in which a date passes its check. */
export const readZone = (lines: string[], today: Day): Zone => {
  const texts = lines.map(zoneTextIn).filter(Boolean);
  for (let at = 0; at < texts.length; at++) {
    const zone = readAround(texts, at, today);
    if (zone.expiryDate || zone.birthDate) {
      return zone;
    }
  }
  return {};
};
