import {MAX_AMOUNT} from '../records/contract';

export type AmountError =
  | 'notANumber'
  | 'ambiguous'
  | 'tooManyDecimals'
  | 'tooLarge';

type ReadAmount =
  | {amount: number; error?: undefined}
  | {amount?: undefined; error: AmountError};

// Thousands may also be grouped the Indian way: 1,25,000.
const WITH_DECIMAL_POINT =
  /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/;
const WITH_DECIMAL_COMMA = /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;

const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DIGITS_IN_GROUP = 3;

const SPACE_BETWEEN_DIGITS = /\d[\s'’]+\d/;
const SPACED_THOUSANDS =
  /^[1-9]\d{0,2}(?:[\s'’]+\d{2,3})*[\s'’]+\d{3}(?:\s*[.,]\s*\d*)?$/;

const USUAL_DECIMALS = 2;

/**
 * Spare zeros may be a slip in the thousands, as in `4,2500`. Only the usual
 * `.00` passes, and the one zero that tells three decimals from thousands.
 */
const mostDigitsAfterMark = (maxDecimals: number): number =>
  maxDecimals === DIGITS_IN_GROUP
    ? maxDecimals + 1
    : Math.max(maxDecimals, USUAL_DECIMALS);

const withoutSeparators = (text: string): string => text.replace(/[.,]/g, '');

/**
 * Reads a number as people of any country type it. `4.250` is 4250, unless
 * three decimals are allowed: then it could be either, and is refused.
 */
export const readAmount = (typed: string, maxDecimals: number): ReadAmount => {
  if (
    SPACE_BETWEEN_DIGITS.test(typed) &&
    !SPACED_THOUSANDS.test(typed.trim())
  ) {
    return {error: 'notANumber'};
  }
  const text = typed.replace(/[\s'’]/g, '');
  if (THOUSANDS_OR_DECIMALS.test(text)) {
    return maxDecimals < DIGITS_IN_GROUP
      ? {amount: Number(withoutSeparators(text))}
      : {error: 'ambiguous'};
  }
  const match = WITH_DECIMAL_POINT.exec(text) ?? WITH_DECIMAL_COMMA.exec(text);
  if (!match || !/\d/.test(text)) {
    return {error: 'notANumber'};
  }
  const [, whole, decimals = ''] = match;
  if (
    decimals.length > mostDigitsAfterMark(maxDecimals) ||
    /[1-9]/.test(decimals.slice(maxDecimals))
  ) {
    return {error: 'tooManyDecimals'};
  }
  const amount = Number(`${withoutSeparators(whole)}.${decimals}`);
  return amount > MAX_AMOUNT ? {error: 'tooLarge'} : {amount};
};

/** Text for a field that `readAmount` reads back as the same amount. */
export const writeAmount = (amount: number, decimalMark: string): string => {
  const text = String(amount);
  const needsZero = THOUSANDS_OR_DECIMALS.test(text) || /\.\d$/.test(text);
  return (needsZero ? `${text}0` : text).replace('.', decimalMark);
};
