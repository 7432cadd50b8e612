import {aProfile} from '../../test/builders';
import {mergeProfiles} from './mergeProfiles';
import {editedProfile} from './profile';

const onboarded = (day, fields) =>
  aProfile({
    ...fields,
    createdAt: `${day}T00:00:00.000Z`,
    updatedAt: `${day}T00:00:00.000Z`,
  });
const changed = (profile, day, changes) =>
  editedProfile(profile, changes, new Date(`${day}T12:00Z`));

const eitherWay = (field, a, b) => [
  mergeProfiles(a, b)[field],
  mergeProfiles(b, a)[field],
];

const first = onboarded('2026-01-01', {rank: 'Cadet'});

it('keeps the later change of a field', () => {
  const earlier = changed(first, '2026-02-01', {rank: 'Third Officer'});
  const later = changed(first, '2026-03-01', {rank: 'Master'});

  expect(eitherWay('rank', earlier, later)).toEqual(['Master', 'Master']);
});

it('keeps a field cleared', () => {
  const filled = changed(first, '2026-02-01', {dateOfBirth: '1990-01-01'});
  const cleared = changed(filled, '2026-03-01', {dateOfBirth: undefined});

  expect(eitherWay('dateOfBirth', filled, cleared)).toEqual([
    undefined,
    undefined,
  ]);
});

it('keeps an edit over a later onboarding', () => {
  const edited = changed(first, '2026-02-01', {rank: 'Bosun'});
  const fresh = onboarded('2027-01-01', {rank: 'Master'});

  expect(eitherWay('rank', edited, fresh)).toEqual(['Bosun', 'Bosun']);
});

it('keeps a chosen preference over an older profile’s default', () => {
  const inUse = changed(onboarded('2026-01-02'), '2026-06-01', {
    yearStart: '04-06',
  });

  expect(eitherWay('yearStart', first, inUse)).toEqual(['04-06', '04-06']);
});

it('keeps a filled field over an empty one when neither was edited', () => {
  const second = onboarded('2027-01-01', {nationality: 'Polish'});

  expect(eitherWay('nationality', first, second)).toEqual(['Polish', 'Polish']);
});

it('keeps the older profile’s value when both were filled at onboarding', () => {
  const second = onboarded('2027-01-01', {rank: 'Master'});

  expect(eitherWay('rank', first, second)).toEqual(['Cadet', 'Cadet']);
});
