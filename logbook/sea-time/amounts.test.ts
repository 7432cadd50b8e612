import fc from 'fast-check';
import {SEEDED} from '../../test/properties';
import {readAmount, writeAmount} from './amounts';

it.each([
  '4250,50',
  '4250.50',
  '4 250,50',
  '4,250.50',
  '4.250,50',
  '4\u00a0250,5',
  "4'250.50",
  ' 4250.5 ',
])('reads "%s" as 4250.5', typed => {
  expect(readAmount(typed, 2)).toEqual({amount: 4250.5});
});

it.each([
  ['4.250', 4250],
  ['4,250', 4250],
  ['1.250.000', 1250000],
  ['1,25,000', 125000],
])('reads the thousands in "%s"', (typed, amount) => {
  expect(readAmount(typed, 2)).toEqual({amount});
});

it('refuses to guess at "4.250" in a currency with three decimals', () => {
  expect(readAmount('4.250', 3)).toEqual({error: 'ambiguous'});
});

it.each(['', '.', 'abc', '-5', '1e3', '4,25,0', '1.2.3'])(
  'finds no number in "%s"',
  typed => {
    expect(readAmount(typed, 2)).toEqual({error: 'notANumber'});
  },
);

it('refuses decimals that the currency does not have', () => {
  expect(readAmount('4250.5', 0)).toEqual({error: 'tooManyDecimals'});
});

it.each([
  ['4,2500', 2],
  ['4.2500', 2],
  ['4250,000', 2],
  ['45,0000', 0],
  ['4,25000', 3],
])('refuses the spare zeros of "%s" with %i decimals', (typed, digits) => {
  expect(readAmount(typed, digits)).toEqual({error: 'tooManyDecimals'});
});

it('takes one spare zero as the sign of three decimals', () => {
  expect(readAmount('4.2500', 3)).toEqual({amount: 4.25});
});

it('passes over ".00" in a currency without decimals', () => {
  expect(readAmount('450000.00', 0)).toEqual({amount: 450000});
});

it.each(['4250 50', '4 2500', "42'50", '4250.5 0'])(
  'does not join the digits of "%s", which are not grouped in thousands',
  typed => {
    expect(readAmount(typed, 2)).toEqual({error: 'notANumber'});
  },
);

it('refuses an amount beyond any wage', () => {
  expect(readAmount('99999999999', 2)).toEqual({error: 'tooLarge'});
});

it('reads back whatever it writes into a field', () => {
  const property = fc.property(
    fc.nat(9_999_999),
    fc.constantFrom(0, 2, 3),
    fc.constantFrom('.', ','),
    (units, digits, mark) => {
      const amount = units / 10 ** digits;

      expect(readAmount(writeAmount(amount, mark), digits)).toEqual({amount});
    },
  );

  fc.assert(property, SEEDED);
});
