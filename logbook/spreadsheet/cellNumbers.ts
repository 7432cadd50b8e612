import {MAX_AMOUNT} from '../records/contract';
import {readAmount} from '../sea-time/amounts';
import {CURRENCY_CODES} from '../sea-time/currencies';
import {bareImo, isSevenDigits} from '../sea-time/imo';
import type {Cell} from './cells';
import type {CellPart} from './headingMeanings';
import {hasAny, type Term, termsIn, wordsIn} from './headingWords';

export const MEASURES = [
  'grossTonnage',
  'deadweight',
  'enginePowerKw',
  'enginePowerHp',
] as const;
export type Measure = (typeof MEASURES)[number];

/** One number and the words around it. Germans write a round amount as "3.900,-". */
const NUMBER_AMONG_WORDS =
  /^([^\d−(<>-]*?)([.,]?\d(?:[\d\s.,'’]*\d)?)(?:[.,][-–]+)?(\D*)$/;

const CURRENCY_SIGNS: [RegExp, string][] = [
  [/€|\beuros?\b|евро/i, 'EUR'],
  [/£|\bpounds?\b/i, 'GBP'],
  [/zł\S*|\bzl\b/i, 'PLN'],
  [/₽|руб\S*/i, 'RUB'],
  [/₴|грн/i, 'UAH'],
  [/₹/, 'INR'],
  [/₱/, 'PHP'],
  [/₩/, 'KRW'],
  [/₺/, 'TRY'],
  [/\bAU?\$/, 'AUD'],
  [/\bCA?\$/, 'CAD'],
  [/\bSG?\$/, 'SGD'],
  [/\bNZ\$/, 'NZD'],
  [/\bHK\$/, 'HKD'],
  [/\bR\$/, 'BRL'],
  [/(?:\bUS ?)?(?:\$|\bd[oó]ll?ar\S*)|долл\S*(?: США)?/i, 'USD'],
];

/** The ISO 4217 code that the text gives, or whose sign it has. A bare $ is USD. */
export const currencyIn = (text: string): string | undefined => {
  const words = wordsIn(text).map(word => word.toUpperCase());
  // Among other words, ALL is not the Albanian lek.
  const code = words.find(
    word =>
      CURRENCY_CODES.includes(word) && (word !== 'ALL' || words.length === 1),
  );
  return code ?? CURRENCY_SIGNS.find(([sign]) => sign.test(text))?.[1];
};

export const withoutCurrency = (text: string): string =>
  CURRENCY_SIGNS.reduce(
    (rest, [sign]) => rest.replace(sign, ' '),
    text,
  ).replace(/\b[a-z]{3}\b/gi, word =>
    CURRENCY_CODES.includes(word.toUpperCase()) ? ' ' : word,
  );

export const hasOneNumber = ({text}: Cell): boolean =>
  NUMBER_AMONG_WORDS.test(text);

/** What stands around a cell's number: its unit or currency. */
export const unitOf = ({text}: Cell): string => text.replace(/\d/g, ' ');

export const numberIn = (
  {text, number}: Cell,
  decimals: number,
): number | 'notANumber' | 'ambiguous' => {
  if (number !== undefined) {
    return number >= 0 && number <= MAX_AMOUNT
      ? Number(number.toFixed(decimals))
      : 'notANumber';
  }
  const {amount, error} = readAmount(
    NUMBER_AMONG_WORDS.exec(text)?.[2] ?? '',
    decimals,
  );
  return amount ?? (error === 'ambiguous' ? error : 'notANumber');
};

export const isMeasure = (part: CellPart): part is Measure =>
  MEASURES.some(measure => measure === part);

/** The measure that a cell such as "12 900 BHP" names for itself. */
export const measureNamedIn = (cell: Cell): Measure | undefined => {
  const terms = termsIn(unitOf(cell));
  if (hasAny(terms, 'horsepower', 'metricHorsepower')) {
    return 'enginePowerHp';
  }
  if (hasAny(terms, 'kilowatts')) {
    return 'enginePowerKw';
  }
  if (hasAny(terms, 'deadweight')) {
    return 'deadweight';
  }
  return hasAny(terms, 'gross') ? 'grossTonnage' : undefined;
};

const TONNES = /\b(?:m\/)?t\b/i;
const WORDS_BESIDE_MEASURE: Term[] = [
  'gross',
  'deadweight',
  'kilowatts',
  'horsepower',
  'metricHorsepower',
  'filler',
];

/** A number with no unit, or with one that we know. "45k" and "2500 TEU" are not. */
export const isMeasurement = (cell: Cell): boolean =>
  hasOneNumber(cell) &&
  termsIn(unitOf(cell).replace(TONNES, '')).every(term =>
    WORDS_BESIDE_MEASURE.includes(term),
  );

/** Also after a spreadsheet has written it as 9,074,729 or 9074729.0. */
export const readImo = (text: string): string | undefined => {
  const imo = bareImo(text.replace(/^(?:OMI|ИМО)|[.,]00?$|[,'№]/gi, ''));
  return isSevenDigits(imo) ? imo : undefined;
};
