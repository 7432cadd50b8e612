import {data} from 'currency-codes';

interface Currency {
  code: string;
  /** In English, as ISO 4217 gives it. */
  name: string;
  digits: number;
}

const USUAL_DIGITS = 2;

export const CURRENCIES: Currency[] = [
  ...data.map(({code, currency, digits}) => ({code, name: currency, digits})),
  // Newer than the library's list.
  {code: 'XCG', name: 'Caribbean Guilder', digits: USUAL_DIGITS},
];

const digitsByCode = new Map(
  CURRENCIES.map(({code, digits}) => [code, digits]),
);

/** How many decimals a currency has: none for JPY, three for KWD. */
export const minorUnitDigits = (currency: string): number =>
  digitsByCode.get(currency) ?? USUAL_DIGITS;

export const toMinorUnits = (amount: number, currency: string): number =>
  Math.round(amount * 10 ** minorUnitDigits(currency));

export const toMajorUnits = (minorUnits: number, currency: string): number =>
  minorUnits / 10 ** minorUnitDigits(currency);
