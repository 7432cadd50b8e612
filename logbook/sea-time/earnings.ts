import {type Day, daysBetween} from '../days';
import type {Contract} from '../records/contract';
import {compareText} from '../text';
import {toMinorUnits} from './currencies';
import {DAYS_IN_MONTH} from './monthsAndDays';
import type {Period} from './periods';
import {servedPeriod} from './seaDays';

/** Amounts are whole minor units of the currency. */
export interface Earnings {
  currency: string;
  earned: number;
  paid: number;
  unpaid: number;
}

const earnedInFirst = (
  days: number,
  {monthlyWage = 0, currency}: Contract,
): number =>
  Math.round((toMinorUnits(monthlyWage, currency) * days) / DAYS_IN_MONTH);

/** A partial payment covers the earliest days first. */
const paidOutOf = (
  earned: number,
  {paidStatus, amountPaid = 0, currency}: Contract,
): number => {
  if (paidStatus === 'partial') {
    return Math.min(earned, toMinorUnits(amountPaid, currency));
  }
  return paidStatus === 'paid' ? earned : 0;
};

/**
 * What a part of the contract's served days earned. It is the difference between
 * two rounded running totals, so the parts add up to the whole exactly.
 */
export const earningsDuring = (
  contract: Contract,
  served: Period,
): Earnings => {
  const before = earnedInFirst(
    daysBetween(contract.signOn, served.from),
    contract,
  );
  const through = earnedInFirst(
    daysBetween(contract.signOn, served.to) + 1,
    contract,
  );
  const earned = through - before;
  const paid = paidOutOf(through, contract) - paidOutOf(before, contract);
  return {currency: contract.currency, earned, paid, unpaid: earned - paid};
};

/** Currencies are kept apart and never converted. */
export const earningsByCurrency = (
  contracts: Contract[],
  today: Day,
  within?: Period,
): Earnings[] => {
  const totals = new Map<string, Earnings>();
  for (const contract of contracts) {
    const served = servedPeriod(contract, today, within);
    if (served && contract.monthlyWage) {
      const {currency, earned, paid, unpaid} = earningsDuring(contract, served);
      const total = totals.get(currency) ?? {
        currency,
        earned: 0,
        paid: 0,
        unpaid: 0,
      };
      total.earned += earned;
      total.paid += paid;
      total.unpaid += unpaid;
      totals.set(currency, total);
    }
  }
  return [...totals.values()].sort((a, b) =>
    compareText(a.currency, b.currency),
  );
};
