import {data} from 'currency-codes';

export const USUAL_CURRENCY = 'USD';

const USUAL_DIGITS = 2;

// The Caribbean guilder is newer than the library's list.
export const CURRENCY_CODES = [...data.map(({code}) => code), 'XCG'].sort();

const digitsByCode = new Map(data.map(({code, digits}) => [code, digits]));

/** How many decimals a currency has: none for JPY, three for KWD. */
export const minorUnitDigits = (currency: string): number =>
  digitsByCode.get(currency) ?? USUAL_DIGITS;

export const toMinorUnits = (amount: number, currency: string): number =>
  Math.round(amount * 10 ** minorUnitDigits(currency));

export const toMajorUnits = (minorUnits: number, currency: string): number =>
  minorUnits / 10 ** minorUnitDigits(currency);
