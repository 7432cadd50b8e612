import {data} from 'currency-codes';

const USUAL_DIGITS = 2;

const digitsByCode = new Map(data.map(({code, digits}) => [code, digits]));

/** How many decimals a currency has: none for JPY, three for KWD. */
export const minorUnitDigits = (currency: string): number =>
  digitsByCode.get(currency) ?? USUAL_DIGITS;
