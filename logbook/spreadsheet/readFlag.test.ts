import {readFlag} from './readFlag';

it.each([
  'MH',
  'mhl',
  'MARSHALL ISLANDS',
  'Marshall Isl.',
  'Marsh. Is.',
  'M.I.',
  'Majuro',
  'Wyspy Marshalla',
  'Marshallinseln',
  'Marshalleilanden',
  'Iles Marshall',
  'Islas Marshall',
  'Маршалловы о-ва',
])('reads "%s" as the Marshall Islands', text => {
  expect(readFlag(text)).toBe('MH');
});

it.each([
  ['UK', 'GB'],
  ['DE', 'DE'],
  ['Antigua & Barb.', 'AG'],
  ['St. Vincent', 'VC'],
  ['Isle of Man', 'IM'],
  ['Norway (NIS)', 'NO'],
  ['Portugal (MAR)', 'PT'],
  ['Мальта / Malta', 'MT'],
])('reads "%s" as %s', (text, code) => {
  expect(readFlag(text)).toBe(code);
});

it.each(['Congo', 'MAR', 'Mal', 'Austr.', 'Malta / Panama', 'ZZ', '?'])(
  'does not guess at "%s"',
  text => {
    expect(readFlag(text)).toBeUndefined();
  },
);
