import {cellsOf} from './cells';
import {labelledDates} from './labelledDates';

const labelsOn = (...lines) =>
  labelledDates(cellsOf(lines, '2027-01-07')).map(({label}) => label);

it.each([
  ['Date of issue', 'Valid until'],
  ['Data wydania', 'Ważne do'],
  ['Ausgestellt am', 'Gültig bis'],
  ['Datum van afgifte', 'Geldig tot'],
  ['Délivré le', 'Date d’expiration'],
  ['Fecha de expedición', 'Válido hasta'],
  ['Дата выдачи', 'Действительно до'],
  ['Date ot lssue', 'Date of explry'],
])('knows "%s" and "%s"', (issued, expires) => {
  expect(labelsOn(`${issued} 02.04.2025`, `${expires} 01.04.2030`)).toEqual([
    'issued',
    'expires',
  ]);
});

it('pairs a row of labels with the row of dates under it', () => {
  expect(labelsOn('Expiry date Issue date', '01.04.2030 02.04.2025')).toEqual([
    'expires',
    'issued',
  ]);
});

it('pairs a list of labels with the list of values after it', () => {
  expect(
    labelsOn(
      'Expires:',
      'Home port:',
      'Issued:',
      '01.04.2030',
      'Bergen',
      '02.04.2025',
    ),
  ).toEqual(['expires', 'issued']);
});

it('pairs labels that are printed under their dates', () => {
  expect(
    labelsOn('02.04.2025', 'Date of issue', '01.04.2030', 'Date of expiry'),
  ).toEqual(['issued', 'expires']);
});

it('leaves a date beside a label to the label above it', () => {
  expect(
    labelsOn('\tDate of expiry', 'Date of issue\t01.04.2030', '02.04.2025'),
  ).toEqual(['expires', 'issued']);
});

it('reads a period of validity as its start and its end', () => {
  expect(labelsOn('Validity: 02.04.2025 - 01.07.2025')).toEqual([
    'validFrom',
    'expires',
  ]);
});

it('takes no label from a sentence on the line before', () => {
  expect(
    labelsOn(
      'It is valid for five years from the date of issue.',
      '02.04.2025',
    ),
  ).toEqual([undefined]);
});
