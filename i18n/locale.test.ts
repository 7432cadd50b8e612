import {bestLanguage} from './languages';
import {localeFor} from './locale';

it('writes an English date day first, with the month’s name', () => {
  expect(localeFor('en').date('2027-12-03')).toBe('3 Dec 2027');
});

it('writes money with the decimals of its currency', () => {
  expect(localeFor('de').money(4250500, 'KWD')).toBe('4.250,500\u00a0KWD');
});

it.each([
  [1, '1 день'],
  [3, '3 дня'],
  [11, '11 дней'],
  [21, '21 день'],
])('declines %i days in Russian', (days, text) => {
  expect(localeFor('ru').duration({months: 0, days})).toBe(text);
});

it('names a flag state in the chosen language', () => {
  expect(localeFor('pl').country('MH')).toBe('Wyspy Marshalla');
});

it('shows a code that is no country as it is', () => {
  expect(localeFor('en').country('UK')).toBe('UK');
});

it('picks the first of the device’s languages that it speaks', () => {
  expect(bestLanguage(['uk', 'ru', 'en'])).toBe('ru');
});

it('falls back on English', () => {
  expect(bestLanguage(['tl'])).toBe('en');
});
