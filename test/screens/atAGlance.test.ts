import {aContract, aDocument, anAttachment, aRule, times} from '../builders';
import {choose, launch, openTab, sees, shown, tap, type} from '../launch';

const passport = aDocument({category: 'passport', title: 'Polish passport'});
const course = aDocument({title: 'ECDIS', expiryDate: '2027-01-20'});

it('filters the documents by category', async () => {
  await launch({documents: [passport, course]});
  await tap('Filter by category');

  await choose('Passport');

  expect(['Polish passport', 'ECDIS'].map(sees)).toEqual([true, false]);
});

it('shows a thumbnail on the row that has a scan', async () => {
  await launch({
    documents: [passport, course],
    attachments: [anAttachment({documentId: course.id})],
  });

  expect(shown().getAllByTestId('row-thumbnail')).toHaveLength(1);
});

it('shows only the most urgent notice', async () => {
  await launch({documents: times(5, () => aDocument())}, {platform: 'android'});

  expect([/Android may pause/, /in no backup/].map(sees)).toEqual([
    true,
    false,
  ]);
});

it('folds the reminders that have passed into one line', async () => {
  await launch({
    documents: [course],
    reminderRules: [90, 30, 7].map(daysBefore =>
      aRule({documentId: course.id, daysBefore}),
    ),
  });

  await tap('ECDIS');

  expect(['2 reminders have passed', '90 days before'].map(sees)).toEqual([
    true,
    false,
  ]);
});

it('shows a contract’s days of the year that is chosen', async () => {
  await launch({
    contracts: [aContract({signOn: '2025-12-22', signOff: '2026-01-31'})],
  });
  await openTab('SeaTime');

  await choose('2025');

  expect(sees('10 days')).toBe(true);
});

it('leaves an unpaid amount of zero out of the totals', async () => {
  await launch({
    contracts: [
      aContract({signOff: '2026-01-30', monthlyWage: 3000, paidStatus: 'paid'}),
    ],
  });

  await openTab('SeaTime');

  expect([/^Paid: /, /^Unpaid: /].map(sees)).toEqual([true, false]);
});

it('lists every hit of a search, however far down they were', async () => {
  await launch({
    documents: [
      ...times(40, () => aDocument({expiryDate: '2030-01-01'})),
      ...times(5, () => aDocument({title: 'Permit'})),
    ],
  });

  await type('Search', 'permit');

  expect(shown().getAllByText('Permit')).toHaveLength(5);
});
