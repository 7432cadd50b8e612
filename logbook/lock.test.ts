import {locksOnReturn} from './lock';

it('does not lock after 60 s away', () => {
  expect(locksOnReturn(1_000_000, 1_060_000)).toBe(false);
});

it('locks after 61 s away', () => {
  expect(locksOnReturn(1_000_000, 1_061_000)).toBe(true);
});

it('locks when the clock was set back', () => {
  expect(locksOnReturn(1_000_000, 999_000)).toBe(true);
});
