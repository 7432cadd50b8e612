import type {Day} from '../days';
import type {Contract} from '../records/contract';
import {newestFirst} from './contracts';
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
  /** Only a payslips' total that lies wholly within the year is not one. */
  isEstimate: boolean;
}

/** What the screen and the shared file both show. */
export interface Statement {
  rows: StatementRow[];
  /** A day that two contracts share counts once. */
  seaDays: number;
  totals: Earnings[];
}

export const statementFor = (
  contracts: Contract[],
  year: Period,
  today: Day,
): Statement => ({
  rows: newestFirst(contracts)
    .reverse()
    .flatMap(contract => {
      const served = servedPeriod(contract, today, year);
      const earnings = earningsWithin(contract, today, year);
      const basis = payBasisOf(contract);
      const isWhole =
        served?.from === contract.signOn && served.to === contract.signOff;
      const isEstimate = basis === 'totalPay' ? !isWhole : basis !== undefined;
      return served || earnings
        ? [
            {
              contract,
              served,
              days: served ? daysIn(served) : 0,
              earnings,
              isEstimate,
            },
          ]
        : [];
    }),
  seaDays: totalSeaDays(contracts, today, year),
  totals: earningsByCurrency(contracts, today, year),
});
