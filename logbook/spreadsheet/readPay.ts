import {type PaidStatus, PAY_BASES, type PayBasis} from '../records/contract';
import type {ContractFields} from '../sea-time/contracts';
import {minorUnitDigits} from '../sea-time/currencies';
import {
  currencyIn,
  hasOneNumber,
  numberIn,
  unitOf,
  withoutCurrency,
} from './cellNumbers';
import type {Cell} from './cells';
import {readPaidStatus} from './cellWords';
import type {Entry, ReportProblem} from './entries';
import {hasAny, type Term, termsIn} from './headingWords';

type MoneyField = PayBasis | 'amountPaid';

/** The currency is absent when the row names none. */
type Pay = Pick<ContractFields, MoneyField | 'paidStatus'> & {
  currency?: string;
};

interface Money {
  /** The column that it stands in. */
  field: MoneyField;
  /** What the cell itself says, as in "350/day". */
  basis?: PayBasis;
  amount: number;
  currency?: string;
}

const WORDS_BESIDE_AMOUNT: Term[] = [
  'day',
  'month',
  'total',
  'gross',
  'net',
  'filler',
  'to',
];

/** ¥ is both the yen and the yuan, and 1.5m may be millions. */
const UNCLEAR_SIGN = /[¥%]|\d ?m\b/i;
const BARE_DOLLAR_SIGN = /(?:^|[^a-z])\$/i;

/** In a number's format, `[$€-407]` is the euro sign, and `[$-409]` only a language. */
const signsInFormat = (format = ''): string =>
  format
    .replace(/\[\$([^\]-]*)[^\]]*\]/g, ' $1 ')
    .replace(/\[[^\]]*\]|_.|[\\"]/g, '');

/** The nearest mention counts, but a bare $ is whichever dollar is named further off. */
const currencyOf = (
  cell: Cell,
  field: MoneyField,
  {cells, headings}: Entry,
): string | undefined => {
  const mentions = [
    unitOf(cell),
    cells.currency?.text ?? '',
    signsInFormat(cell.format),
    headings[field] ?? '',
  ]
    .map(text => ({text, currency: currencyIn(text)}))
    .filter(({currency}) => currency);
  const [nearest] = mentions;
  const named = mentions.find(
    ({text, currency}) => currency !== 'USD' || !BARE_DOLLAR_SIGN.test(text),
  );
  return named?.currency?.endsWith('D') ? named.currency : nearest?.currency;
};

const basisNamedBy = (terms: Term[]): PayBasis | undefined => {
  if (hasAny(terms, 'month')) {
    return 'monthlyWage';
  }
  if (hasAny(terms, 'day')) {
    return 'dayRate';
  }
  return hasAny(terms, 'total') ? 'totalPay' : undefined;
};

const readMoney = (
  entry: Entry,
  field: MoneyField,
  usualCurrency: string,
  report: ReportProblem,
): Money | undefined => {
  const cell = entry.cells[field];
  if (!cell) {
    return undefined;
  }
  const terms = termsIn(withoutCurrency(unitOf(cell)));
  if (
    terms.some(term => !WORDS_BESIDE_AMOUNT.includes(term)) ||
    UNCLEAR_SIGN.test(cell.text)
  ) {
    report(field, hasOneNumber(cell) ? 'ambiguous' : 'notANumber');
    return undefined;
  }
  const currency = currencyOf(cell, field, entry);
  const amount = numberIn(cell, minorUnitDigits(currency ?? usualCurrency));
  if (typeof amount !== 'number') {
    report(field, amount);
    return undefined;
  }
  return {field, basis: basisNamedBy(terms), amount, currency};
};

const readAmounts = (
  entry: Entry,
  usualCurrency: string,
  report: ReportProblem,
): Omit<Pay, 'paidStatus'> => {
  const named = entry.cells.currency && currencyIn(entry.cells.currency.text);
  if (entry.cells.currency && !named) {
    report('currency', 'notRecognised');
    return {};
  }
  const stated = PAY_BASES.flatMap(
    field => readMoney(entry, field, usualCurrency, report) ?? [],
  );
  // A zero beside another amount only fills its column.
  const [pay = stated.at(0), ...others] = stated.filter(
    ({amount}) => amount > 0,
  );
  others.forEach(({field}) => report(field, 'secondPay'));
  const paid = readMoney(entry, 'amountPaid', usualCurrency, report);
  const currency = pay?.currency ?? paid?.currency ?? named;
  const isOtherCurrency =
    paid?.currency !== undefined && paid.currency !== currency;
  if (isOtherCurrency) {
    report('amountPaid', 'ambiguous');
  }
  return {
    ...(pay && {[pay.basis ?? pay.field]: pay.amount}),
    currency,
    amountPaid: isOtherCurrency ? undefined : paid?.amount,
  };
};

const usualStatus = (isFinished: boolean, amountPaid?: number): PaidStatus => {
  if (amountPaid !== undefined) {
    return amountPaid > 0 ? 'partial' : 'unpaid';
  }
  return isFinished ? 'paid' : 'unpaid';
};

export const readPay = (
  entry: Entry,
  {isFinished, usualCurrency}: {isFinished: boolean; usualCurrency: string},
  report: ReportProblem,
): Pay => {
  const amounts = readAmounts(entry, usualCurrency, report);
  const cell = entry.cells.paidStatus;
  const status = cell && readPaidStatus(cell.text);
  if (cell && !status) {
    report('paidStatus', 'notRecognised');
  }
  return {
    ...amounts,
    paidStatus: status ?? usualStatus(isFinished, amounts.amountPaid),
  };
};
