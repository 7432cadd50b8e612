import {aContract, aDocument, aLogbook, times} from '../../test/builders';
import {isBackupDue} from './due';

it.each([
  [3, false],
  [4, true],
])('with no backup, a contract and %i documents, is %s', (count, isDue) => {
  const logbook = aLogbook({
    documents: times(count, () => aDocument()),
    contracts: [aContract()],
  });

  expect(isBackupDue(logbook, undefined, '2027-01-07')).toBe(isDue);
});

describe('with a change on 1 January', () => {
  const logbook = aLogbook({
    documents: [aDocument({updatedAt: '2027-01-01T12:00:00.000Z'})],
  });

  it.each([
    ['89 days later', '2027-03-31', false],
    ['90 days later', '2027-04-01', true],
  ])('after the last backup, %s on %s is %s', (_when, today, isDue) => {
    expect(isBackupDue(logbook, '2026-12-01T00:00:00.000Z', today)).toBe(isDue);
  });

  it('is never due once a backup has it', () => {
    expect(isBackupDue(logbook, '2027-01-01T13:00:00.000Z', '2030-01-01')).toBe(
      false,
    );
  });
});
