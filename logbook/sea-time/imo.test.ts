import {bareImo, hasValidImoCheckDigit} from './imo';

it('accepts a number whose check digit holds', () => {
  expect(hasValidImoCheckDigit('9074729')).toBe(true);
});

it.each(['9074728', '907472', '90747290', ''])('does not accept "%s"', imo => {
  expect(hasValidImoCheckDigit(imo)).toBe(false);
});

it.each(['IMO 9074729', 'imo9074729', ' IMO No. 907 4729 '])(
  'reads "%s" as 9074729',
  typed => {
    expect(bareImo(typed)).toBe('9074729');
  },
);
