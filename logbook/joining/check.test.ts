import {aDocument} from '../../test/builders';
import {missingEssentials, shortfallsFor} from './check';

const voyage = {from: '2027-03-01', to: '2027-08-31'};

const reasonFor = fields =>
  shortfallsFor([aDocument(fields)], voyage).at(0)?.reason;

it.each([
  ['medical', '2027-02-28', 'beforeJoining'],
  ['medical', '2027-07-15', 'onBoard'],
  ['medical', '2027-09-30', 'tooSoonAfter'],
  ['passport', '2028-01-31', 'tooSoonAfter'],
])('flags a %s that expires on %s: %s', (category, expiryDate, reason) => {
  expect(reasonFor({category, expiryDate})).toBe(reason);
});

it.each([
  ['medical', '2027-10-01'],
  ['passport', '2028-03-01'],
])('does not flag a %s that expires on %s', (category, expiryDate) => {
  expect(reasonFor({category, expiryDate})).toBeUndefined();
});

it('does not flag a document with no expiry', () => {
  expect(reasonFor({expiryDate: undefined})).toBeUndefined();
});

it('does not flag an archived document', () => {
  expect(reasonFor({expiryDate: '2027-07-15', archived: true})).toBeUndefined();
});

it('lists the soonest expiry first', () => {
  const documents = [
    aDocument({expiryDate: '2027-07-15'}),
    aDocument({expiryDate: '2027-04-01'}),
  ];

  expect(
    shortfallsFor(documents, voyage).map(({expiryDate}) => expiryDate),
  ).toEqual(['2027-04-01', '2027-07-15']);
});

it('flags a document on a contract that a backup plans until 9999', () => {
  expect(
    shortfallsFor([aDocument({expiryDate: '2027-07-15'})], {
      ...voyage,
      to: '9999-12-31',
    }),
  ).toMatchObject([{reason: 'onBoard'}]);
});

describe('the passport and the medical', () => {
  const passport = aDocument({category: 'passport', expiryDate: '2030-01-01'});
  const medical = aDocument({
    category: 'medical',
    title: 'Fit for duty',
    expiryDate: '2030-01-01',
  });

  it('are both missed when there are no documents', () => {
    expect(missingEssentials([])).toEqual(['passport', 'medical']);
  });

  it('are known by their categories', () => {
    expect(missingEssentials([passport, medical])).toEqual([]);
  });

  it.each([
    {expiryDate: undefined},
    {archived: true},
    {belongsTo: 'someoneElse'},
    {title: 'Yellow fever'},
    {title: 'Drug and Alcohol Test'},
  ])('do not include a medical with %p', fields => {
    expect(missingEssentials([passport, {...medical, ...fields}])).toEqual([
      'medical',
    ]);
  });
});
