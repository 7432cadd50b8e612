import {isValid, parseISO} from 'date-fns';
import fc from 'fast-check';
import {suggestFields} from './suggestFields';

const TODAY = '2027-01-07';
const read = (...lines) => suggestFields(lines, TODAY);

it('reads the number and dates of a printed certificate', () => {
  expect(
    read('No. GMDSS-4471', 'Issued 03.02.2022', 'Expiring 03.02.2027'),
  ).toMatchObject({
    number: 'GMDSS-4471',
    issueDate: '2022-02-03',
    expiryDate: '2027-02-03',
  });
});

it('reads every field of a course certificate', () => {
  expect(
    read(
      'Harbour Academy',
      'Certificate of Proficiency in Advanced Fire Fighting',
      'This is to certify that Ines Marlowe, born 4 June 1991,',
      'meets Regulation VI/3 of the STCW Convention, 1978, as amended',
      'Certificate No. AF/7302 issued on 2 April 2025, valid until 1 April 2030',
    ),
  ).toEqual({
    category: 'stcw',
    title: 'Advanced Fire Fighting VI/3',
    holderName: 'Ines Marlowe',
    issuer: 'Harbour Academy',
    number: 'AF/7302',
    issueDate: '2025-04-02',
    expiryDate: '2030-04-01',
  });
});

it('trusts a machine-readable zone over misread print', () => {
  expect(
    read(
      'Passport No. HB7302168',
      'Date of expiry 18.06.2031',
      'P<NORMARLOWE<<INES<<<<<<<<<<<<<<<<<<<<<<<<<<',
      'HB73021652NOR9106042F3106132<<<<<<<<<<<<<<00',
    ),
  ).toMatchObject({number: 'HB7302165', expiryDate: '2031-06-13'});
});

it('suggests nothing for a page that says nothing', () => {
  expect(read('Fair winds', '')).toStrictEqual({});
});

it('suggests no heading that is too long to save', () => {
  expect(read(`${'Longwindedness '.repeat(9)}Certificate`)).toStrictEqual({});
});

describe('whatever the text', () => {
  const upTo = max => fc.integer({min: 0, max});
  const printedDate = fc
    .tuple(
      upTo(33),
      fc.oneof(upTo(14), fc.constantFrom('FEB', 'mei', 'IV')),
      fc.oneof(upTo(99), fc.integer({min: 1990, max: 2040})),
      fc.constantFrom('.', '/', '-', ' '),
    )
    .map(([day, month, year, mark]) => [day, month, year].join(mark));
  const printedWords = fc.constantFrom(
    'Issued',
    'Expires',
    'valid from',
    'until',
    'extended until',
    'born',
    'Name:',
    'No.',
    'unlimited',
    '\t',
    '/',
    'HB73021652NOR9106042F3106132<<<<<<<<<<<<<<00',
    '9106042F3106132NOR<<<<<<<<<<<0',
  );
  const line = fc
    .array(fc.oneof(printedDate, printedWords, fc.string({unit: 'binary'})), {
      maxLength: 4,
    })
    .map(parts => parts.join(' '));
  const forEveryPage = check =>
    fc.assert(fc.property(fc.array(line), check), {seed: 1978, numRuns: 300});

  it('never throws', () => {
    forEveryPage(lines => {
      expect(() => suggestFields(lines, TODAY, lines[0])).not.toThrow();
    });
  });

  it('suggests only days that the calendar has', () => {
    forEveryPage(lines => {
      const {issueDate, expiryDate} = read(...lines);

      expect(
        [issueDate, expiryDate].filter(day => day && !isValid(parseISO(day))),
      ).toEqual([]);
    });
  });

  it('never suggests an expiry before the issue date', () => {
    forEveryPage(lines => {
      const {issueDate, expiryDate} = read(...lines);
      const days = [issueDate, expiryDate].filter(Boolean);

      expect(days).toEqual([...days].sort());
    });
  });
});
