import {cellsOf} from './cells';
import {chooseDates} from './chooseDates';
import {labelledDates} from './labelledDates';

const TODAY = '2027-01-07';
const read = (...lines) =>
  chooseDates(labelledDates(cellsOf(lines, TODAY)), {}, TODAY);

it('takes the earliest and the latest of dates without labels', () => {
  expect(read('01.04.2030', '02.04.2025')).toEqual({
    issueDate: '2025-04-02',
    expiryDate: '2030-04-01',
  });
});

it('takes a lone date ahead for the expiry', () => {
  expect(read('01.04.2030')).toEqual({expiryDate: '2030-04-01'});
});

it('never offers a birth date', () => {
  expect(read('Date of birth 04.06.2010', 'Expires 01.04.2020')).toEqual({
    expiryDate: '2020-04-01',
  });
});

it('passes over a date that is old enough to be a birth date', () => {
  expect(read('04.06.1991', '02.04.2025').issueDate).toBe('2025-04-02');
});

it('never offers the date of a law', () => {
  expect(read('Issued under the Shipping Act dated 9 May 2019')).toEqual({});
});

it('does not take the end of a course for an expiry', () => {
  expect(read('from 24.03.2025 until 28.03.2025')).toEqual({});
});

it('does not work out an expiry from a period', () => {
  expect(read('Issued 02.04.2025', 'Valid for five years')).toEqual({
    issueDate: '2025-04-02',
  });
});

it('offers no expiry where the page says that there is none', () => {
  expect(read('Valid until: unlimited', 'Reunion 01.04.2030')).toEqual({});
});

it('takes the day of the examination when no issue date is printed', () => {
  expect(
    read('Date of test 07.01.2023', 'Date of examination 02.04.2025').issueDate,
  ).toBe('2025-04-02');
});

it('takes the date by the place of signing for the issue date', () => {
  expect(
    read('Sea trial 20.03.2025', 'Emden, den 2. April 2025').issueDate,
  ).toBe('2025-04-02');
});

it('prefers an extension to the first expiry', () => {
  expect(
    read('Valid until 01.04.2025', 'Extended until 01.04.2030').expiryDate,
  ).toBe('2030-04-01');
});

it('passes over the dates of a passport that the page quotes', () => {
  expect(
    read(
      'Passport No. HB7302165 valid until 13.06.2031',
      'Examined on 02.04.2025',
    ),
  ).toEqual({issueDate: '2025-04-02'});
});
