import {aDocument} from '../../test/builders';
import {createDocumentSearch} from './search';

const search = createDocumentSearch(() => '');

const book = aDocument({
  title: 'Książeczka żeglarska',
  number: 'PL-41400/22',
  issuer: 'Urząd Morski',
  holderName: 'Anna Nowak',
  expiryDate: '2031-06-30',
  notes: 'Left with the agent',
});
const documents = [book, aDocument({title: 'Passport'})];

it.each([
  ['its title without accents or case', 'KSIAZECZKA'],
  ['part of its number', '1400'],
  ['part of its number, across a stroke', '400/22'],
  ['its number without punctuation', 'PL41400'],
  ['its number with other punctuation', 'pl 414.00'],
  ['its issuer', 'urzad'],
  ['its holder', 'nowak'],
  ['its expiry date', '30.06.2031'],
  ['a word in its notes', 'agent'],
  ['words in any order, with stray spaces', ' morski  żeglarska '],
])('finds a document by %s', (_how, query) => {
  expect(search(documents, query)).toEqual([book]);
});

it('needs every word', () => {
  expect(search(documents, 'morski passport')).toEqual([]);
});

it.each([
  ['seamans', "Seaman's Book"],
  ['c1d', 'US C1/D Visa'],
  ['CoC', 'Certificate of Competency'],
  ['BST', 'Basic Safety Training VI/1'],
  ['PSCRB', 'Survival Craft and Rescue Boats VI/2'],
  ['AFF', 'Advanced Fire Fighting VI/3'],
  ['SSO', 'Ship Security Officer VI/5'],
  ['GOC', 'GMDSS IV/2'],
  ['ENG1', 'Seafarer Medical Certificate I/9'],
  ['eng 1', 'Świadectwo zdrowia'],
  ['SID', 'Seeleute-Ausweis'],
  ['yellow fever', 'International Certificate of Vaccination'],
  ['CRA', 'Certificate of Receipt of Application I/10'],
  ['MCV', 'Australian Maritime Crew Visa'],
  ['SIRB', "Seafarer's Record Book"],
  ['advanced fire', 'AFF'],
])('finds with "%s" the title %s', (query, title) => {
  expect(search([aDocument({title}), documents[1]], query)).toMatchObject([
    {title},
  ]);
});

it('does not find an abbreviation across two words', () => {
  expect(search([aDocument({title: 'Class of 2019'})], 'sso')).toEqual([]);
});
