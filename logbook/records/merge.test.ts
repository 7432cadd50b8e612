import {aDocument, aLogbook} from '../../test/builders';
import {mergeLogbooks, newerOf} from './merge';
import {tombstoneOf} from './stamps';

const eitherWay = (choose, a, b) => [choose(a, b), choose(b, a)];

const original = aDocument({updatedAt: '2027-01-01T00:00:00.000Z'});

it('keeps the newer copy', () => {
  const edit = {...original, updatedAt: '2027-01-02T00:00:00.000Z'};

  expect(eitherWay(newerOf, original, edit)).toEqual([edit, edit]);
});

it('gives a tie to the deletion', () => {
  const deletion = {...original, deleted: true};

  expect(eitherWay(newerOf, original, deletion)).toEqual([deletion, deletion]);
});

it('never brings purged content back', () => {
  const tombstone = tombstoneOf(original);

  expect(eitherWay(newerOf, {...original, deleted: true}, tombstone)).toEqual([
    tombstone,
    tombstone,
  ]);
});

it('settles any other tie by content, whatever the order of keys', () => {
  const a = {...original, title: 'A'};
  const b = Object.fromEntries(
    Object.entries({...original, title: 'B'}).reverse(),
  );

  expect(eitherWay(newerOf, a, b)).toEqual([b, b]);
});

it('gives back the same logbook when nothing is new', () => {
  const logbook = aLogbook({documents: [original]});

  expect(mergeLogbooks(logbook, JSON.parse(JSON.stringify(logbook)))).toBe(
    logbook,
  );
});
