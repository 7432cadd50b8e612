import {daysIn, periodOf} from './periods';

it.each([
  ['P1Y', {unit: 'year', count: 1}],
  ['P12M', {unit: 'month', count: 12}],
])('reads the period %s', (duration, period) => {
  expect(periodOf(duration)).toEqual(period);
});

it.each([
  ['P7D', 7],
  ['P1W', 7],
  ['P1W3D', 10],
])('counts %s as %i days', (duration, days) => {
  expect(daysIn(duration)).toBe(days);
});

it('does not guess at a period that it cannot read', () => {
  expect(() => periodOf('')).toThrow('unknown period');
});
