import {aContract} from '../../test/builders';
import {nextLicence} from './licences';

const next = (profileRank, ...contracts) =>
  nextLicence(profileRank, contracts.map(aContract), '2027-01-07');

it.each([
  ['OS', 'deckRating'],
  ['AB', 'deckOfficer'],
  ['Deck Cadet', 'deckOfficer'],
  ['3/O', 'chiefMate'],
  ['C/O', 'master'],
  ['Wiper', 'engineRating'],
  ['Engine Cadet', 'engineerOfficer'],
  ['4/E', 'secondEngineer'],
  ['2/E', 'chiefEngineer'],
])('leads from %s to %s', (rank, licence) => {
  expect(next(rank)).toBe(licence);
});

it.each(['Master', 'C/E', 'Cook', 'Ice Pilot', ''])(
  'has no next step for "%s"',
  rank => {
    expect(next(rank)).toBeUndefined();
  },
);

it('follows a promotion that the profile has missed', () => {
  expect(next('3/O', {rank: 'C/O'})).toBe('master');
});

it('does not follow a promotion that is only planned', () => {
  expect(next('3/O', {rank: 'C/O', signOn: '2027-03-01'})).toBe('chiefMate');
});

it.each(['OS', 'Messman'])(
  'keeps a cadet who last sailed as %s on the way to officer',
  rank => {
    expect(next('Deck Cadet', {rank})).toBe('deckOfficer');
  },
);
