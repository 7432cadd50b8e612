import {aDocument} from '../../test/builders';
import {groupByStatus} from './groups';

const expiringOn = (...days) => days.map(expiryDate => aDocument({expiryDate}));

it('lists only the groups that have documents, the most urgent first', () => {
  const groups = groupByStatus(
    expiringOn(undefined, '2030-01-01', '2020-01-01'),
    '2027-01-07',
  );

  expect(groups.map(group => group.status)).toEqual([
    'expired',
    'valid',
    'noExpiry',
  ]);
});

it('puts the soonest expiry first within a group', () => {
  const [group] = groupByStatus(
    expiringOn('2031-01-01', '2029-01-01'),
    '2027-01-07',
  );

  expect(group.documents.map(document => document.expiryDate)).toEqual([
    '2029-01-01',
    '2031-01-01',
  ]);
});
