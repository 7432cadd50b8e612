import {aDocument} from '../../test/builders';
import {shortfallsFor} from './check';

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
