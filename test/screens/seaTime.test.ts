import {textOf} from '../../logbook/bytes';
import {aContract} from '../builders';
import {choose, hasControl, launch, openTab, shown, tap} from '../launch';
import {saveContract} from '../steps';

const winter = aContract({
  vesselName: 'Amber Tern',
  rank: 'Master',
  flag: 'NO',
  signOn: '2025-12-02',
  signOff: '2026-05-31',
  monthlyWage: 3000,
});
const earlier = aContract({
  vesselName: 'Hanse Skua',
  signOn: '2024-02-01',
  signOff: '2024-02-29',
  currency: 'EUR',
  monthlyWage: 3000,
  paidStatus: 'paid',
});

const openWith = async contracts => {
  const fakes = await launch({contracts});
  await openTab('SeaTime');
  return fakes;
};

it('lists the newest contract first', async () => {
  await openWith([earlier, winter]);

  expect(shown().getAllByText(/Amber Tern|Hanse Skua/)[0]).toHaveTextContent(
    'Amber Tern',
  );
});

it('totals the earnings of each currency apart', async () => {
  await openWith([earlier, winter]);

  expect(shown().getByLabelText('Paid, EUR 2,900.00')).toBeVisible();
  expect(shown().getByLabelText('Unpaid, USD 18,100.00')).toBeVisible();
});

it('lists only the contracts of the chosen year', async () => {
  await openWith([earlier, winter]);

  await choose('2025');

  expect([
    hasControl('button', 'Amber Tern'),
    hasControl('button', 'Hanse Skua'),
  ]).toEqual([true, false]);
});

it('makes the totals follow the chosen year', async () => {
  await openWith([earlier, winter]);

  await choose('2025');

  expect(shown().getByLabelText('Sea days in 2025, 30')).toBeVisible();
  expect(shown().getByLabelText('Unpaid, USD 3,000.00')).toBeVisible();
});

it('does not let the chosen year hide a contract that was just saved', async () => {
  await openWith([earlier]);
  await choose('2024');

  await tap('Add contract');
  await saveContract({signOn: '2026-06-01', signOff: '2026-07-01'});

  expect(hasControl('button', 'Baltic Petrel')).toBe(true);
});

it('shows the progress and the days left up to a sign-off that lies ahead', async () => {
  await openWith([
    aContract({
      signOn: '2026-12-25',
      plannedEnd: '2027-01-01',
      signOff: '2027-03-01',
    }),
  ]);

  expect(shown().getByLabelText(/14 days, 19 %$/)).toBeVisible();
  expect(shown().getByText('53 days left')).toBeVisible();
});

it('filters by year in spite of a stored sign-on in 9999', async () => {
  await openWith([
    {...earlier, rank: '2/O'},
    aContract({rank: '2/O', signOn: '9999-12-31'}),
  ]);

  await choose('2024');

  expect(shown().getByLabelText('Sea days in 2024, 29')).toBeVisible();
});

describe('the earnings of two contracts that share a day', () => {
  let sharer;

  beforeEach(async () => {
    const next = aContract({
      signOn: '2026-05-31',
      signOff: '2026-06-09',
      totalPay: 2000,
    });
    ({sharer} = await openWith([winter, next]));
    await tap('Earnings for tax');
  });

  it('have the same totals on the screen and in the statement', async () => {
    await tap('Share statement (CSV)');

    expect(shown().getByLabelText('Days at sea, 160')).toBeVisible();
    expect(shown().getByLabelText('Earned, USD 17,100.00')).toBeVisible();
    expect(textOf(sharer.shared[0].bytes)).toMatch(
      /Total sea days,+160,+\s+Total,+USD,17100.00,/,
    );
  });

  it('come with a warning that sea days are not days abroad', () => {
    expect(shown().getByText(/^Sea days are not days abroad/)).toBeVisible();
  });
});

describe('the statement of a tax year that starts on 6 April', () => {
  let shared;

  beforeEach(async () => {
    const {sharer} = await openWith([winter]);
    await tap('Earnings for tax');
    await tap('Tax year starts on');
    await choose('6 April');
    await choose('2025/26');
    await tap('Share statement (CSV)');
    [shared] = sharer.shared;
  });

  it('is shared as a CSV file named after the year', () => {
    expect(shared).toMatchObject({
      name: 'Earnings 2025-26.csv',
      mime: 'text/csv',
    });
  });

  it('counts up to 5 April', () => {
    expect(textOf(shared.bytes)).toContain(
      '2025-12-02,2026-04-05,125,USD,12500.00',
    );
  });
});

it('deletes a contract that a backup brought with its planned end before its sign-on', async () => {
  await openWith([{...earlier, plannedEnd: '2023-02-28'}]);
  await tap('Hanse Skua');

  await tap('Delete');

  expect(hasControl('button', 'Log your first contract')).toBe(true);
});
