import {aContract, anAttachment, aProfile} from '../builders';
import {storedLogbook} from '../fakes';
import {
  choose,
  control,
  hasControl,
  launch,
  openTab,
  sees,
  shown,
  tap,
  type,
} from '../launch';

const past = aContract({
  vesselName: 'Amber Tern',
  rank: '3/O',
  grossTonnage: 2500,
  signOn: '2026-01-01',
  signOff: '2026-07-31',
});
const present = aContract({
  rank: '2/O',
  signOn: '2026-12-08',
  plannedEnd: '2027-06-07',
});
const cadetship = aContract({
  vesselName: 'Hanse Skua',
  rank: 'Deck Cadet',
  signOn: '2024-01-01',
  signOff: '2024-12-31',
});

let fakes;

const openSeaTime = async records => {
  fakes = await launch(records);
  await openTab('SeaTime');
};

const goal = label => shown().getByLabelText(label);

it('shows the next step, what is left and the day it is reached, with no set-up', async () => {
  await openSeaTime({contracts: [past, present]});

  expect(control('button', 'Next licence: Chief mate')).toHaveAccessibleName(
    /4 months to go, .* on 7 May 2027/,
  );
});

it('lets someone with no next step choose a goal', async () => {
  await openSeaTime({contracts: [{...past, rank: 'Cook'}]});

  await tap('Choose a licence to aim for');
  await tap('Save');

  expect(control('button', 'Next licence: Officer of the watch')).toBeVisible();
});

it('tells an engine cadet that workshop time counts too', async () => {
  await openSeaTime({contracts: [{...past, rank: 'Engine Cadet'}]});

  await tap('Next licence: Engineer officer of the watch');

  expect(sees(/Workshop time counts too/)).toBe(true);
});

it('suggests ranks and vessel types in the app’s language', async () => {
  await openSeaTime({
    contracts: [{...past, rank: ''}],
    profile: aProfile({language: 'pl'}),
  });

  await tap('Amber Tern');

  expect([
    hasControl('button', 'Starszy oficer'),
    hasControl('button', 'Masowiec'),
  ]).toEqual([true, true]);
});

describe('the goal’s screen', () => {
  beforeEach(async () => {
    await openSeaTime({
      contracts: [cadetship, past, present],
      attachments: [anAttachment({contractId: past.id})],
    });
    await tap('Next licence: Chief mate');
  });

  const change = async (label, typed) => {
    await tap('Change');
    await type(label, typed);
    await tap('Save');
  };

  it('says that the administration decides', () => {
    expect(sees(/Your administration decides/)).toBe(true);
  });

  it('shows which contracts count, and why another does not', () => {
    expect(control('heading', 'Counted (2)')).toBeVisible();
    expect(control('button', 'Hanse Skua')).toHaveAccessibleName(
      /This rank does not count/,
    );
  });

  it('marks only the counted contract that has no evidence', () => {
    expect(
      shown().getByRole('button', {name: /No evidence/}),
    ).toHaveAccessibleName(/^Baltic Petrel/);
  });

  it('counts from the chosen day', async () => {
    await change('Service counts from', '1.4.26');

    expect(goal('Chief mate (II/2), 7 months to go')).toBeVisible();
  });

  it('takes the administration’s own months', async () => {
    await change('Months needed', '18');

    expect(goal('Chief mate (II/2), 10 months to go')).toBeVisible();
  });

  it('refuses a goal of no months', async () => {
    await change('Months needed', '0');

    expect(shown().getByRole('alert')).toHaveTextContent(
      'Enter a whole number from 1 to 120.',
    );
  });

  it('leaves out a ship under the least tonnage', async () => {
    await change('Least gross tonnage', '3000');

    expect(control('button', 'Amber Tern')).toHaveAccessibleName(
      /The tonnage is too small/,
    );
  });

  it('counts and marks a ship whose tonnage is not stated', async () => {
    await change('Least gross tonnage', '3000');

    expect(goal('Chief mate (II/2), 11 months to go')).toBeVisible();
    expect(control('button', 'Baltic Petrel')).toHaveAccessibleName(
      /No tonnage is stated/,
    );
  });

  it('takes another licence, without the last one’s months', async () => {
    await change('Months needed', '9');
    await tap('Change');
    await tap('Licence');
    await choose('Master (II/2)');

    await tap('Save');

    expect(goal('Master (II/2), 16 months to go')).toBeVisible();
  });

  it('goes back to the usual next step', async () => {
    await change('Months needed', '18');
    await tap('Change');

    await tap('Follow my rank again');

    expect(goal('Chief mate (II/2), 4 months to go')).toBeVisible();
  });

  it('goes on following the rank when its form is saved unchanged', async () => {
    await tap('Change');

    await tap('Save');

    expect(storedLogbook(fakes).profile.goal).toBeUndefined();
  });
});
