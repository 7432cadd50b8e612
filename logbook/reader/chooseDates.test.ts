import {chooseDates} from './chooseDates';
import {labelledDates} from './labelledDates';
import {readPage} from './page';

const TODAY = '2027-01-07';
const read = (...lines) => {
  const page = readPage(lines, TODAY);
  return chooseDates(labelledDates(page.cells), page, TODAY);
};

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

it.each([
  ['Quality system to ISO 9001, valid until 30.09.2028'],
  ['Approval No. 58, expiry date 30.09.2028'],
  ['The school is approved by the Agency until 30.09.2028'],
  ['Harbour Academy holds an accreditation', 'valid until 30.09.2028'],
  ['Centre approval No. 58', 'Valid until 30.09.2028'],
  ['Licence of the clinic No. 58 valid until 30.09.2028'],
  ['Zulassung gültig bis 30.09.2028'],
])('passes over the centre\'s own date in "%s"', (...lines) => {
  expect(read('Issued 02.04.2025', ...lines)).toEqual({
    issueDate: '2025-04-02',
  });
});

it.each([
  'We are an accredited centre. This certificate is valid until 01.04.2030',
  'Issued by an approved school and valid until 01.04.2030',
  'The course is approved by the Agency. Valid until 01.04.2030',
])('keeps the expiry that follows talk of an approval in "%s"', line => {
  expect(read(line).expiryDate).toBe('2030-04-01');
});

describe('on a passport that expires on 13 June 2031', () => {
  const issueOn = line =>
    read(
      line,
      'P<NORMARLOWE<<INES<<<<<<',
      'HB73021652NOR9106042F3106132<<<<<<<<<<<<<<00',
    ).issueDate;

  it.each(['114062O21', '14 JUNIJUNE 21'])(
    'finds the issue date in "%s"',
    line => {
      expect(issueOn(line)).toBe('2021-06-14');
    },
  );

  it('passes over an unlabelled date that gives no whole months', () => {
    expect(issueOn('19.06.2021')).toBeUndefined();
  });

  it('takes a labelled date whatever the term', () => {
    expect(issueOn('Date of issue 19.01.2021')).toBe('2021-01-19');
  });
});
