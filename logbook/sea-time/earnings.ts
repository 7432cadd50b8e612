import {type Day, daysBetween, plusDays} from '../days';
import {groupBy} from '../groupBy';
import {type Contract, PAY_BASES, type PayBasis} from '../records/contract';
import {compareText} from '../text';
import {bookedPeriod} from './contracts';
import {toMinorUnits} from './currencies';
import {DAYS_IN_MONTH} from './monthsAndDays';
import {ALL_TIME, daysIn, overlapOf, type Period} from './periods';
import {servedPeriod} from './seaDays';

/** Amounts are whole minor units of the currency. */
export interface Earnings {
  currency: string;
  earned: number;
  paid: number;
  unpaid: number;
}

export const payBasisOf = (contract: Partial<Contract>): PayBasis | undefined =>
  PAY_BASES.filter(basis => contract[basis] !== undefined).at(-1);

const receivedOf = ({paidStatus, amountPaid = 0, currency}: Contract): number =>
  paidStatus === 'unpaid' ? 0 : toMinorUnits(amountPaid, currency);

/** False when no money was entered, which is not the same as earning nothing. */
export const hasPay = (contract: Contract): boolean =>
  payBasisOf(contract) !== undefined || receivedOf(contract) > 0;

/** The pay, and the days that it is for. With no pay stated, it is what was received. */
const rateOf = (
  contract: Contract,
  served: Period,
  today: Day,
): {amount: number; days: number} => {
  const basis = payBasisOf(contract);
  if (!basis) {
    return {amount: receivedOf(contract), days: daysIn(served)};
  }
  const days = {
    monthlyWage: DAYS_IN_MONTH,
    dayRate: 1,
    totalPay: daysIn(bookedPeriod(contract, today)),
  };
  return {
    amount: toMinorUnits(contract[basis] ?? 0, contract.currency),
    days: days[basis],
  };
};

/**
 * What the contract earned within a period, if it has pay and falls there. It is
 * the difference between two rounded running totals, so the parts add up to the
 * whole exactly. Money received covers the earliest days first, and whatever is
 * beyond the estimate falls on the latest day: today, for an advance.
 */
export const earningsWithin = (
  contract: Contract,
  today: Day,
  within: Period = ALL_TIME,
): Earnings | undefined => {
  const whole =
    servedPeriod(contract, today) ??
    (receivedOf(contract) > 0 ? {from: today, to: today} : undefined);
  const part = whole && hasPay(contract) && overlapOf(whole, within);
  if (!part) {
    return undefined;
  }
  const received = receivedOf(contract);
  const rate = rateOf(contract, whole, today);
  const earnedThrough = (day: Day): number =>
    Math.round(
      (rate.amount * Math.max(0, daysBetween(contract.signOn, day) + 1)) /
        rate.days,
    );
  const before =
    part.from === whole.from ? 0 : earnedThrough(plusDays(part.from, -1));
  const through = Math.max(
    earnedThrough(part.to),
    part.to === whole.to ? received : 0,
  );
  const earned = through - before;
  const paid =
    contract.paidStatus === 'paid'
      ? earned
      : Math.min(through, received) - Math.min(before, received);
  return {currency: contract.currency, earned, paid, unpaid: earned - paid};
};

/** Currencies are kept apart and never converted. */
export const earningsByCurrency = (
  contracts: Contract[],
  today: Day,
  within?: Period,
): Earnings[] => {
  const all = contracts.flatMap(
    contract => earningsWithin(contract, today, within) ?? [],
  );
  return [...groupBy(all, ({currency}) => currency)]
    .map(([currency, parts]) => {
      const sum = (amount: 'earned' | 'paid' | 'unpaid'): number =>
        parts.reduce((total, part) => total + part[amount], 0);
      return {
        currency,
        earned: sum('earned'),
        paid: sum('paid'),
        unpaid: sum('unpaid'),
      };
    })
    .filter(({earned}) => earned > 0)
    .sort((a, b) => compareText(a.currency, b.currency));
};
