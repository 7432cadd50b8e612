import {cellsOf} from './cells';
import {documentNumber} from './documentNumber';

const read = (category, ...lines) =>
  documentNumber(cellsOf(lines, '2027-01-07'), category);

it.each([
  [
    'after its label',
    ['Certificate No.: ....AF/7302.... issued on 02.04.2025'],
  ],
  ['beside its label', ['Number\tAF/7302']],
  ['under its label', ['Nr świadectwa', 'AF/7302']],
  ['under a translation of its label', ['Nummer', 'Number', 'AF/7302']],
  [
    'in a row of values',
    ['Issued Passport No. Certificate No.', '02.04.2025 HB7302165 AF/7302'],
  ],
  ['after the heading', ['NORWAY', 'Certificate of Proficiency № AF/7302']],
])('finds a number %s', (_, lines) => {
  expect(read('stcw', ...lines)).toBe('AF/7302');
});

it.each(['KOL 730216', 'NO-D2-7302', '73 021 65'])(
  'keeps all of %s',
  number => {
    expect(read('stcw', `No. ${number}`)).toBe(number);
  },
);

it.each([
  'Tel No. 5550 1234',
  'Approval Certificate No. 7302',
  'Passport No. HB7302165',
  'Licence No. 7302',
  'Fit for duty: Yes No',
])('finds no number of a medical in "%s"', line => {
  expect(read('medical', line)).toBeUndefined();
});

it("takes a passport's number on a passport", () => {
  expect(read('passport', 'Passport No. HB7302165')).toBe('HB7302165');
});

it("prefers an endorsement's number to that of the certificate it recognises", () => {
  expect(read('stcw', 'Certificate No. 7302', 'Endorsement No. E-9915')).toBe(
    'E-9915',
  );
});

it('takes the number that a visa sticker prints without a label', () => {
  expect(
    read('visa', 'Passport Number', 'HB7302165', 'Annotation', 'T9915027'),
  ).toBe('T9915027');
});

it('leaves out a date that is joined to the number', () => {
  expect(read('stcw', 'No. 7302/02.04.2025')).toBe('7302');
});

it.each(['GOC-31877', 'CoC/2021/123', 'REF/2231'])(
  'reads %s, which starts with a word of a label',
  number => {
    expect(read('stcw', `No. ${number}`)).toBe(number);
  },
);
