import {localeFor} from '../../i18n/locale';
import {plusMonths} from '../days';
import {LANGUAGES} from '../records/preferences';
import {readDate} from './readDate';

const TODAY = '2027-01-07';

it.each([
  '12.3.15',
  '12/03/2015',
  '12 3 15',
  '12,3,2015',
  '12. 03. 2015.',
  '120315',
  '12032015',
  '20150312',
  '2015-03-12',
  '12 mar 2015',
  '12MAR15',
  "12 Mar '15",
  '12th of March 2015',
  'March 12, 2015',
  '12 III 2015',
  '12 marca 2015 r.',
  '12 de marzo de 2015',
  '«12» марта 2015 года',
])('reads "%s" as 12 March 2015', typed => {
  expect(readDate(typed, TODAY)).toBe('2015-03-12');
});

it.each(LANGUAGES)('reads each month as the app prints it in %s', language => {
  const days = Array.from({length: 12}, (_, months) =>
    plusMonths('2015-01-02', months),
  );
  const printed = days.map(day => localeFor(language).date(day));

  expect(printed.map(text => readDate(text, TODAY))).toEqual(days);
});

it('takes a two-digit year that is far ahead as last century', () => {
  expect(readDate('12.3.85', TODAY)).toBe('1985-03-12');
});

it.each([
  '',
  '12',
  '12.3',
  '12.3.1',
  '12.3.201',
  '12031',
  '1203201',
  'mar 2015',
])('refuses the unfinished "%s"', typed => {
  expect(readDate(typed, TODAY)).toBeUndefined();
});

it.each([
  '12.3.15x',
  '12 mar 2015 or so',
  'about 12.3.15',
  '12.3.15?',
  '12.3.15.7',
])('refuses "%s", which is more than a date', typed => {
  expect(readDate(typed, TODAY)).toBeUndefined();
});

it.each(['30.2.15', '3/25/2015', '0.3.15', '12.3.0015', '12 marble 2015'])(
  'refuses "%s", which is not in the calendar',
  typed => {
    expect(readDate(typed, TODAY)).toBeUndefined();
  },
);

it('refuses an abbreviation that two months share', () => {
  expect(readDate('12 jui 2015', TODAY)).toBeUndefined();
});
