import {aContract} from '../../test/builders';
import {
  daysLeftOf,
  forgottenSignOff,
  isOverdue,
  progressPercent,
} from './contracts';

it('rounds 30 days out of 121 to 25 %', () => {
  expect(
    progressPercent(
      {signOn: '2026-12-08', plannedEnd: '2027-04-07'},
      '2027-01-07',
    ),
  ).toBe(25);
});

it('caps progress at 100 %', () => {
  expect(
    progressPercent(
      {signOn: '2026-01-01', plannedEnd: '2026-02-01'},
      '2027-01-07',
    ),
  ).toBe(100);
});

it.each([
  ['with no planned end', {signOn: '2026-12-08'}],
  ['before signing on', {signOn: '2027-02-01', plannedEnd: '2027-04-07'}],
  [
    'after signing off',
    {signOn: '2026-12-08', signOff: '2027-01-01', plannedEnd: '2027-04-07'},
  ],
])('shows no progress %s', (_when, dates) => {
  expect(progressPercent(dates, '2027-01-07')).toBeUndefined();
});

it('does not call a contract overdue on its planned last day', () => {
  expect(
    isOverdue({signOn: '2026-10-01', plannedEnd: '2027-01-07'}, '2027-01-07'),
  ).toBe(false);
});

describe('a sign-off that lies ahead, after the planned end', () => {
  const dates = {
    signOn: '2026-12-25',
    plannedEnd: '2027-01-01',
    signOff: '2027-03-01',
  };

  it('is the end for progress', () => {
    expect(progressPercent(dates, '2027-01-07')).toBe(19);
  });

  it('is the end for the days left', () => {
    expect(daysLeftOf(dates, '2027-01-07')).toBe(53);
  });
});

describe('a sign-off', () => {
  const isForgotten = dates =>
    forgottenSignOff(dates.map(aContract), '2027-01-07') !== undefined;

  it.each([
    [
      'past the planned end',
      [{signOn: '2020-01-01', plannedEnd: '2020-05-01'}],
    ],
    ['after more than a year with no planned end', [{signOn: '2026-01-06'}]],
    [
      'once a later contract has begun',
      [{signOn: '2026-09-01'}, {signOn: '2027-01-07'}],
    ],
  ])('is taken for forgotten %s', (_when, dates) => {
    expect(isForgotten(dates)).toBe(true);
  });

  it('is not asked for because a later contract is planned', () => {
    expect(isForgotten([{signOn: '2026-09-01'}, {signOn: '2027-01-08'}])).toBe(
      false,
    );
  });
});
