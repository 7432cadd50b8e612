import {cellsOf} from './cells';
import {printedName} from './printedName';

const read = lines => printedName(cellsOf(lines, '2027-01-07'));

it.each([
  ['after its label', ['Full name: Ines Marlowe Nationality: Irish']],
  ['beside its label', ['Name\tInes Marlowe']],
  ['over its caption', ['Ines Marlowe', '(name and surname)']],
  ['in a sentence', ['We certify that Capt. Ines Marlowe has passed']],
  [
    'across a line break',
    ['has been issued to Ines', 'Marlowe who has been found fit'],
  ],
  [
    'in a row of values',
    ['Sex Name Date of birth Nationality', 'F Ines Marlowe 04.06.1991 Irish'],
  ],
  ['after a form of address', ['Frau Ines Marlowe', 'Lehrgang', 'Emden']],
  ['alone over what she did', ['Ines Marlowe', 'has completed the course']],
])('finds a name %s', (_, lines) => {
  expect(read(lines)).toBe('Ines Marlowe');
});

it('joins a surname and given names', () => {
  expect(
    read([
      'Naam / Surname',
      'van der Meulen',
      'Voornamen / Given names',
      'Ines',
    ]),
  ).toBe('van der Meulen Ines');
});

it('passes over labels in a language that it does not know', () => {
  expect(read(['Sukunimi / Surname KOSKELA Etunimet / Given names AINO'])).toBe(
    'KOSKELA AINO',
  );
});

it('takes the Latin spelling of a name printed twice', () => {
  expect(
    read(['Surname', 'ШЕВЧУК/SHEVCHUK', 'Given names', 'ОЛЕНА/OLENA']),
  ).toBe('SHEVCHUK OLENA');
});

it.each([
  'Name of doctor: Paul Renner',
  "Ship's name: Polar Dawn",
  'Issued to Harbour Training Centre',
])('finds no holder in "%s"', line => {
  expect(read([line])).toBeUndefined();
});
