import fc from 'fast-check';
import {aContract} from '../../test/builders';
import {anyContractDates, SEEDED} from '../../test/properties';
import {PAID_STATUSES} from '../records/contract';
import {YEAR_STARTS} from '../records/preferences';
import {ALL_TIME} from './periods';
import {yearPeriod, yearsOf} from './years';

const TODAY = '2029-06-01';

const rowsByYear = (contract, start) =>
  yearsOf([contract], start, TODAY)
    .reverse()
    .flatMap(year => statementRows([contract], yearPeriod(year, start), TODAY));

const winter = aContract({signOn: '2026-12-01', signOff: '2027-05-31'});

it('splits 1 December to 31 May 31/151 by calendar year', () => {
  expect(rowsByYear(winter, '01-01').map(row => row.days)).toEqual([31, 151]);
});

it('splits 1 December to 31 May 126/56 at 6 April', () => {
  expect(rowsByYear(winter, '04-06').map(row => row.days)).toEqual([126, 56]);
});

const sum = numbers => numbers.reduce((total, each) => total + each, 0);

const totalsOf = rows => ({
  days: sum(rows.map(row => row.days)),
  earned: sum(rows.map(row => row.earnings.earned)),
  paid: sum(rows.map(row => row.earnings.paid)),
});

it.each([
  ['USD', 100],
  ['JPY', 1],
  ['KWD', 1000],
])('adds a contract’s years up to its whole in %s', (currency, minorUnits) => {
  const anyAmount = fc
    .integer({min: 0, max: 9_999_999})
    .map(units => units / minorUnits);
  const anyPay = fc.record({
    monthlyWage: anyAmount,
    amountPaid: anyAmount,
    paidStatus: fc.constantFrom(...PAID_STATUSES),
  });
  const property = fc.property(
    anyContractDates,
    anyPay,
    fc.constantFrom(...YEAR_STARTS),
    (dates, pay, start) => {
      const contract = aContract({...dates, ...pay, currency});

      expect(totalsOf(rowsByYear(contract, start))).toEqual(
        totalsOf(statementRows([contract], ALL_TIME, TODAY)),
      );
    },
  );

  fc.assert(property, SEEDED);
});
