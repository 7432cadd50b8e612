import {aContract} from '../../test/builders';
import {yearsOf} from './years';

it('lists each tax year with a day at sea, the latest first', () => {
  const contract = aContract({signOn: '2026-04-05', signOff: '2026-04-06'});

  expect(yearsOf([contract], '04-06', '2027-01-07')).toEqual([2026, 2025]);
});

it('leaves out a sign-on in 9999', () => {
  expect(
    yearsOf([aContract({signOn: '9999-01-01'})], '01-01', '2027-01-07'),
  ).toEqual([]);
});

it('lists this year for an advance on next year’s contract', () => {
  const contract = aContract({
    signOn: '2027-01-10',
    paidStatus: 'partial',
    amountPaid: 500,
  });

  expect(yearsOf([contract], '01-01', '2026-12-20')).toEqual([2027, 2026]);
});
