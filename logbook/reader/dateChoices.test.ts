import {dateChoices} from './dateChoices';
import {suggestFields} from './suggestFields';

const TODAY = '2027-01-07';
const choices = (...lines) => dateChoices(lines, TODAY);

it('gives both readings of dates that could be either way round', () => {
  expect(choices('Issued 02/04/2025', 'Expires 02/04/2030').ambiguous).toEqual({
    issueDate: ['2025-04-02', '2025-02-04'],
    expiryDate: ['2030-04-02', '2030-02-04'],
  });
});

it('does not ask about a date that is the same either way', () => {
  expect(choices('Issued 04/04/2025').ambiguous).toEqual({});
});

describe.each([
  ['dots', ['Issued 02.04.2025', 'Expires 02.04.2030'], '2025-04-02'],
  ['a day-first date', ['Born 23/06/1991', 'Issued 02/04/2025'], '2025-04-02'],
  [
    'a month-first date',
    ['Born 06/23/1991', 'Issued 02/04/2025'],
    '2025-02-04',
  ],
  ['a printed hint', ['Issued (mm/dd/yyyy) 02/04/2025'], '2025-02-04'],
  [
    'an American address',
    ['Norfolk, VA 23510', 'Issued 02/04/2025'],
    '2025-02-04',
  ],
  ['its language', ['Délivré le 02/04/2025'], '2025-04-02'],
  [
    'a term of whole years',
    ['Issued 02/04/2025', 'Expires 02/03/2030'],
    '2025-02-04',
  ],
  ['an issue date that would lie ahead', ['Issued 01/05/2027'], '2027-01-05'],
])('a page that shows its order by %s', (_, lines, issueDate) => {
  it('is read in that order', () => {
    expect(suggestFields(lines, TODAY).issueDate).toBe(issueDate);
  });

  it('asks nothing', () => {
    expect(choices(...lines)).toEqual({ambiguous: {}});
  });
});

it.each([
  'This certificate is valid for a period of five (5) years',
  'Validity: 60 months',
  'Ważne przez pięć lat',
  'Die Bescheinigung ist fünf Jahre gültig',
  'Vijf jaar geldig',
  'Valable cinq ans',
  'Válido por cinco años',
  'Действительно в течение пяти лет',
])('reads the period of validity from "%s"', line => {
  expect(choices('Issued 02.04.2025', line).validMonths).toBe(60);
});

it.each([
  [
    'an end date is printed',
    ['Issued 02.04.2025', 'Valid for five years', 'Expires 01.04.2030'],
  ],
  ['there is no issue date', ['Valid for five years']],
  [
    "the period is the centre's",
    ['Issued 02.04.2025', 'Our accreditation is valid for three years'],
  ],
  [
    'the period is no validity',
    ['Issued 02.04.2025', 'after 12 months of sea service'],
  ],
])('offers no period of validity when %s', (_, lines) => {
  expect(choices(...lines).validMonths).toBeUndefined();
});
