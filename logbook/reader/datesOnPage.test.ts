import {datesOnPage} from './datesOnPage';

const read = (...lines) => datesOnPage(lines, '2027-01-07');

it('lists each date once, earliest first', () => {
  expect(read('09.08.2029 and 01.02.2024', '1 Feb 2024')).toEqual([
    '2024-02-01',
    '2029-08-09',
  ]);
});

it.each([
  '12.03.2027',
  '12/03/2027',
  '2027-03-12',
  '12 MAR 2027',
  '12MAR2027',
  '12-Mar-27',
  '12.03.27',
  '12 03 2027',
  'March 12th, 2027',
  '12th day of March, 2027',
  '2027 MAR 12',
  '12 MAA/MAR 2027',
  '12 III 2027',
  '12 marca 2027r.',
  '12. März 2027',
  '12 maart 2027',
  '12 mars 2027',
  '12 de marzo de 2027',
  '«12» марта 2027 г.',
  '12 MapTa 2027 r.',
  'l2. O3 .2O27',
  '12™ March 2027',
  "12'' March 2027",
  '12 MARIMAR 27',
  '2027 03 12',
  'No. 7302/12.03.27',
  'No. 7302/12.03.2027',
  'Expires: 20270312',
  'Expires\t12032027',
])('reads %s', printed => {
  expect(read(printed)).toEqual(['2027-03-12']);
});

it.each([
  '31.02.2027',
  'STCW 1978, as amended',
  'Regulation VI/1, paragraph 2.1.14',
  'No. 731-02-11-26',
  'Tel. 02.11.10.24.55',
  '11/2030',
  'Certificate No. 20270312',
])('finds no date in %s', printed => {
  expect(read(printed)).toEqual([]);
});

it('reads both ends of a validity printed as bare digits', () => {
  expect(read('Valid from 20270312 to 20320311')).toEqual([
    '2027-03-12',
    '2032-03-11',
  ]);
});

it('puts a two-digit year far ahead in the last century', () => {
  expect(read('04 JUN 61')).toEqual(['1961-06-04']);
});

it('reads the month first on a page where another date must be', () => {
  expect(read('04/06/2025', '07/23/2026')).toEqual([
    '2025-04-06',
    '2026-07-23',
  ]);
});

it('reads a date that wraps onto the next line', () => {
  expect(read('may serve until 14 August', '2029 in these capacities')).toEqual(
    ['2029-08-14'],
  );
});

it('includes the dates of a machine-readable zone', () => {
  expect(read('HB73021652NOR9106042F3106132<<<<<<<<<<<<<<00')).toEqual([
    '1991-06-04',
    '2031-06-13',
  ]);
});
