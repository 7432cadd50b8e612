import type {Day} from '../days';
import {combinations, DIGITS_READ_AS, passesCheck} from './checkDigit';
import {dayFrom} from './dateParts';
import {zoneNumber} from './zoneNumber';
import {CARD_WIDTH, FILLERS, PASSPORT_WIDTH, zoneTextIn} from './zoneText';

/** What a machine-readable zone says. A value that fails its check is left out. */
export interface Zone {
  /** The kind of document, such as "P<" for a passport. */
  code?: string;
  /** The line that holds the name, misreadings and all. */
  nameLine?: string;
  holderName?: string;
  number?: string;
  birthDate?: Day;
  expiryDate?: Day;
}

interface Dates extends Pick<Zone, 'birthDate' | 'expiryDate'> {
  start: number;
}

// Widths of fields, each with its check digit.
const DATE_WIDTH = 7;
const NUMBER_WIDTH = 10;
const STATE_WIDTH = 3;
const CODE_WIDTH = 2;
const LETTER_FOR_DIGIT = 'OIZEASGTBG';

// Birth date, sex and expiry date in every format: "9106042F3106132".
const DATES = /(?=([A-Z\d]{7})([MFXHNEK<])([A-Z\d]{7}))/g;
// "9106" in "91O6042F3106132".
const DIGIT_RUN = /\d[\dO]{2}\d/;
// A line worth trying: "2NOR9106042F31" or "<<04", but not "born 04.06.1991".
const DATA_LINE = /[<«]|\d ?[MFH] ?\d|[A-Z\d]{15}/;
// "MARLOWE<<INES<KARI", then "<<<K<<" or the end of the line.
const NAME_AND_FILLERS =
  /^([A-Z]+(?:<[A-Z]+)*<<[A-Z]+(?:<[A-Z]+)*)(?:<<<[<CK]*|<*)$/;
// Fillers inside a name: "INESKKL" or "INES<K".
const MISREAD_FILLERS = /CCC|KKK|LLL|[CKL]{3}(?:<|$)|<[CKLX]+$/;
// The 0 of "MARL0WE".
const DIGITS = /\d/g;
// A card's number that runs on past its field: "D23145890<7349<".
const LONG_NUMBER = /^([A-Z\d]{9})<([A-Z\d]{2,})</;
// Only a passport ends in fillers and two check digits: "<<<<<<<<00".
const PASSPORT_END = /<{3}\d\d$/;
// "VNUSAMARLOWE<<INES"
const AMERICAN_VISA = /^V.USA/;

/** A name has no check digit, so it counts only where its line was read well. */
const nameFrom = (field: string): string | undefined => {
  const [, name] =
    field
      .replace(DIGITS, digit => LETTER_FOR_DIGIT[Number(digit)])
      .match(NAME_AND_FILLERS) ?? [];
  const isClear = name && !MISREAD_FILLERS.test(name);
  return isClear ? name.split('<').filter(Boolean).join(' ') : undefined;
};

const checkedDay = (field: string, today: Day): Day | undefined => {
  const digits = combinations(
    [...field].map(each => DIGITS_READ_AS[each] ?? each),
  ).find(passesCheck);
  return (
    digits &&
    dayFrom(
      [0, 2, 4].map(at => digits.slice(at, at + 2)),
      today,
    )
  );
};

/** One date may pass its check by chance, so the other must at least look like one. */
const datesIn = (text: string, today: Day): Dates | undefined => {
  const found = Array.from(text.matchAll(DATES))
    .filter(
      ([, birth, , expiry]) => DIGIT_RUN.test(birth) || DIGIT_RUN.test(expiry),
    )
    .map(({1: birth, 2: sex, 3: expiry, index: start}) => ({
      dates: {
        start,
        birthDate: checkedDay(birth, today),
        expiryDate: checkedDay(expiry, today),
      },
      looksRight:
        'MFH'.includes(sex) &&
        [birth, expiry].every(
          date => date.replace(DIGITS, '').length <= DATE_WIDTH / 2,
        ),
    }));
  return (
    found.find(({dates}) => dates.birthDate && dates.expiryDate) ??
    found.find(
      ({dates, looksRight}) =>
        looksRight && (dates.birthDate || dates.expiryDate),
    )
  )?.dates;
};

const cardNumber = (field: string, lines: string[]): string | undefined => {
  const [, start, end] = field.match(LONG_NUMBER) ?? [];
  // States differ on whether the filler inside a long number counts.
  return end && [start + end, `${start}<${end}`].some(passesCheck)
    ? start + end.slice(0, -1)
    : zoneNumber(field.slice(0, NUMBER_WIDTH), lines);
};

/** A card has three lines: the number, the dates and the name. */
const readCard = (first: string, nameLine: string, lines: string[]): Zone => ({
  code: first.slice(0, CODE_WIDTH),
  nameLine,
  holderName: nameFrom(nameLine.slice(0, CARD_WIDTH)),
  number: cardNumber(first.slice(CODE_WIDTH + STATE_WIDTH), lines),
});

/** The state's code comes between the number and the dates, and may have lost or gained a letter. */
const numberBefore = (
  beforeDates: string,
  lines: string[],
): string | undefined => {
  const fromStart = beforeDates.slice(0, NUMBER_WIDTH);
  return (
    zoneNumber(beforeDates.slice(0, -STATE_WIDTH), lines) ??
    (passesCheck(fromStart) ? zoneNumber(fromStart, lines) : undefined)
  );
};

/** A passport or visa has the name, and then a line with the number and the dates. */
const readTwoLines = (
  nameLine: string,
  beforeDates: string,
  lines: string[],
): Zone => ({
  code: nameLine.slice(0, CODE_WIDTH),
  nameLine,
  holderName: nameFrom(
    nameLine.slice(CODE_WIDTH + STATE_WIDTH, PASSPORT_WIDTH),
  ),
  // An American visa's zone carries the number of the passport that it is in.
  number: AMERICAN_VISA.test(nameLine)
    ? undefined
    : numberBefore(beforeDates, lines),
});

/** Reads the first zone on the page in which a date passes its check. */
export const readZone = (page: string[], today: Day): Zone => {
  const lines = page.filter(line => line.trim());
  for (let at = 0; at < lines.length; at++) {
    const text = DATA_LINE.test(lines[at]) ? zoneTextIn(lines[at]) : '';
    const found = datesIn(text, today);
    if (found) {
      const {start, ...dates} = found;
      const above = zoneTextIn(lines[at - 1]);
      const first =
        FILLERS.test(above) || above.length === CARD_WIDTH ? above : '';
      return {
        ...dates,
        ...(start < STATE_WIDTH
          ? readCard(first, zoneTextIn(lines[at + 1]), lines)
          : readTwoLines(first, text.slice(0, start), lines)),
        ...(!first && PASSPORT_END.test(text) && {code: 'P<'}),
      };
    }
  }
  return {};
};
