import {isOverdue, progressPercent} from './contracts';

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
