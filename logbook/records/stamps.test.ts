import {aDocument} from '../../test/builders';
import {latestCopy, stampAfter, tombstoneOf} from './stamps';

it('stamps an edit with the present time', () => {
  expect(
    stampAfter('2027-01-01T00:00:00.000Z', new Date('2027-01-07T12:00Z')),
  ).toBe('2027-01-07T12:00:00.000Z');
});

it('never goes back when the clock does', () => {
  expect(
    stampAfter('2027-01-07T12:00:00.000Z', new Date('2027-01-07T11:00Z')),
  ).toBe('2027-01-07T12:00:00.001Z');
});

it('revives the shown record when it was purged while its form was open', () => {
  const shown = aDocument();
  const tombstone = tombstoneOf({
    id: shown.id,
    updatedAt: '2027-01-01T00:00:00.000Z',
  });

  expect(latestCopy(shown, [tombstone])).toEqual({
    ...shown,
    updatedAt: '2027-01-01T00:00:00.000Z',
  });
});
