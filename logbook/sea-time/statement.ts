import type {Day} from '../days';
import type {Contract} from '../records/contract';
import {newestFirst, phaseOf} from './contracts';
import {
  type Earnings,
  earningsByCurrency,
  earningsWithin,
  payBasisOf,
} from './earnings';
import {daysIn, type Period} from './periods';
import {servedPeriod, totalSeaDays} from './seaDays';

/** A contract's share of one year. */
export interface StatementRow {
  contract: Contract;
  /** Absent for an advance on a contract that has not begun. */
  served?: Period;
  days: number;
  earnings?: Earnings;
  /** Only a sum that was really paid, and lies wholly within the year, is not one. */
  isEstimate: boolean;
}

/** What the screen and the shared file both show. */
export interface Statement {
  rows: StatementRow[];
  /** A day that two contracts share counts once. */
  seaDays: number;
  totals: Earnings[];
}

const isEstimate = (contract: Contract, days: number, today: Day): boolean => {
  const isShare = days < totalSeaDays([contract], today);
  const basis = payBasisOf(contract);
  return basis === 'totalPay'
    ? isShare || phaseOf(contract, today) !== 'finished'
    : isShare || basis !== undefined;
};

const rowFor = (contract: Contract, year: Period, today: Day): StatementRow => {
  const served = servedPeriod(contract, today, year);
  const days = served ? daysIn(served) : 0;
  return {
    contract,
    served,
    days,
    earnings: earningsWithin(contract, today, year),
    isEstimate: isEstimate(contract, days, today),
  };
};

export const statementFor = (
  contracts: Contract[],
  year: Period,
  today: Day,
): Statement => ({
  rows: newestFirst(contracts)
    .reverse()
    .map(contract => rowFor(contract, year, today))
    .filter(({served, earnings}) => served || earnings),
  seaDays: totalSeaDays(contracts, today, year),
  totals: earningsByCurrency(contracts, today, year),
});
