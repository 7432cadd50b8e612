import {zoneNumber} from './zoneNumber';

it.each([
  ['a zero read as D', 'HB73D21652'],
  ['a seven read as T', 'HBT3021652'],
  ['a B read as 8', 'H873021652'],
  ['a check digit read as a letter', 'HB7302165Z'],
  ['a zero read twice', 'HB730O21652'],
  ['a stray mark in front', 'IHB73021652'],
])('settles %s by the check digit', (_, field) => {
  expect(zoneNumber(field, [])).toBe('HB7302165');
});

it('keeps the letter O of a series while correcting a zero', () => {
  expect(zoneNumber('HO73O21651', [])).toBe('HO7302165');
});

it('takes a printed number that passes the check which the zone fails', () => {
  expect(zoneNumber('HB73921652', ['P NOR HB 7302165'])).toBe('HB7302165');
});

it('passes over a printed number that passes the check but is unlike the zone', () => {
  expect(zoneNumber('HB73921652', ['000000002'])).toBeUndefined();
});
