import type {Day} from '../days';
import type {Contract} from '../records/contract';
import {newestFirst} from './contracts';
import {type Earnings, earningsDuring} from './earnings';
import {daysIn, type Period} from './periods';
import {servedPeriod} from './seaDays';

/** A contract's share of one year. */
export interface StatementRow {
  contract: Contract;
  served: Period;
  days: number;
  /** Absent when no wage was entered, which is not the same as earning nothing. */
  earnings?: Earnings;
}

export const statementRows = (
  contracts: Contract[],
  year: Period,
  today: Day,
): StatementRow[] =>
  newestFirst(contracts)
    .reverse()
    .flatMap(contract => {
      const served = servedPeriod(contract, today, year);
      if (!served) {
        return [];
      }
      const earnings =
        contract.monthlyWage === undefined
          ? undefined
          : earningsDuring(contract, served);
      return [{contract, served, days: daysIn(served), earnings}];
    });
