import {aDocument} from '../../test/builders';

const book = aDocument({
  title: 'Książeczka żeglarska',
  number: 'GD-4471',
  issuer: 'Urząd Morski',
  notes: 'agent',
});
const documents = [book, aDocument({title: 'Passport'})];

it.each([
  ['its title without accents or case', 'KSIAZECZKA'],
  ['its number', '4471'],
  ['its issuer', 'urzad'],
  ['words in any order, with stray spaces', ' morski  żeglarska '],
])('finds a document by %s', (_how, query) => {
  expect(searchDocuments(documents, query)).toEqual([book]);
});

it('does not search the notes', () => {
  expect(searchDocuments(documents, 'agent')).toEqual([]);
});
