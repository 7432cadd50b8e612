import {aContract} from '../builders';
import {choose, launch, openTab, sees, shown, tap, type} from '../launch';

const winter = aContract({
  rank: 'Capt.',
  flag: 'NO',
  vesselType: 'Oil/chem',
  company: 'Nordkap',
  signOn: '2025-12-02',
  signOff: '2026-05-31',
});

const openWith = async contract => {
  await launch({contracts: [contract]});
  await openTab('SeaTime');
  await tap('Breakdown and revalidation');
};

describe('for six months as master of an oil/chemical tanker', () => {
  beforeEach(() => openWith(winter));

  it.each([
    ['the time under each flag', 'Norway, 6 months'],
    ['the time with each company', 'Nordkap, 6 months'],
    [
      'what revalidation still needs',
      /^12 months in the last five years, 6 months to go/,
    ],
    ['each tanker endorsement', /^Chemical tankers, Met/],
  ])('gives %s', (_what, label) => {
    expect(shown().getByLabelText(label)).toBeVisible();
  });

  it('gives the four figures that employers ask for', () => {
    expect(
      shown().getAllByLabelText(
        /^(With the company|In rank|On this ship type|On all tankers).*, 0.5 years$/,
      ),
    ).toHaveLength(4);
  });

  it('counts by the chosen method', async () => {
    await choose('30-day months');

    expect(shown().getByLabelText('Master, 6 months 1 day')).toBeVisible();
  });
});

it('shows no revalidation to a cadet', async () => {
  await openWith({...winter, rank: 'Deck Cadet'});

  expect([sees('By rank'), sees(/^Revalidation/)]).toEqual([true, false]);
});

it('lists an unknown rank as not counted, and counts it once corrected', async () => {
  await openWith({...winter, rank: 'Mastr'});
  expect(sees('Not counted')).toBe(true);

  await tap('Baltic Petrel, Mastr');
  await type('Rank', 'Master');
  await tap('Save');

  expect([sees('Not counted'), sees(/^Revalidation/)]).toEqual([false, true]);
});
