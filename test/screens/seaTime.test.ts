import {textOf} from '../../logbook/bytes';
import {aContract} from '../builders';
import {choose, hasControl, launch, openTab, shown, tap} from '../launch';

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

  expect(shown().getByLabelText('Paid, EUR 2,900.00, USD 0.00')).toBeVisible();
  expect(
    shown().getByLabelText('Unpaid, EUR 0.00, USD 18,100.00'),
  ).toBeVisible();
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

it('asks whether the user has signed off from a contract past its planned end', async () => {
  await openWith([aContract({signOn: '2026-08-01', plannedEnd: '2026-12-01'})]);

  expect(shown().getByText(/Have you signed off\?/)).toBeVisible();
});

it('asks the same about an open contract that a later one has followed', async () => {
  await openWith([aContract({signOn: '2025-01-01'}), winter]);

  expect(
    shown().getByText(/^Baltic Petrel has no sign-off date/),
  ).toBeVisible();
});

describe('the breakdown', () => {
  beforeEach(async () => {
    await openWith([winter]);
    await tap('Breakdown and revalidation');
  });

  it('gives the time under each flag in months and days', () => {
    expect(shown().getByLabelText('Norway, 6 months')).toBeVisible();
  });

  it('counts by the chosen method', async () => {
    await choose('30-day months');

    expect(shown().getByLabelText('Master, 6 months 1 day')).toBeVisible();
  });

  it('says how much service revalidation still needs', () => {
    expect(
      shown().getByLabelText(
        /^12 months in the last five years, 6 months to go/,
      ),
    ).toBeVisible();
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
