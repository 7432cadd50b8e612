import {fireEvent} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {aDocument} from '../builders';
import {storedLogbook} from '../fakes';
import {
  alertsOn,
  choose,
  control,
  field,
  happen,
  hasControl,
  launch,
  launchOn,
  quit,
  shown,
  tap,
  type,
} from '../launch';
import {addDocument} from '../steps';

it('shows a date picked in Honolulu as the same date in Kiritimati', async () => {
  setTimeZone('Pacific/Honolulu');
  const fakes = await launch();
  await addDocument({title: 'Visa', expiryDate: '2027-03-12'});
  quit();

  setTimeZone('Pacific/Kiritimati');
  await launchOn(fakes);
  await tap('Visa');

  expect(shown().getByLabelText('Expiry date, 12 Mar 2027')).toBeVisible();
});

it('shows an edit on the detail screen', async () => {
  await launch({
    documents: [aDocument({title: 'Visa', expiryDate: '2027-03-12'})],
  });
  await tap('Visa');
  await tap('Edit');

  await tap('Clear: Expiry date');
  await tap('Save');

  expect(shown().getByText('No expiry')).toBeVisible();
});

it('asks before an edit takes the expiry date away', async () => {
  const fakes = await launch({
    documents: [aDocument({title: 'Visa', expiryDate: '2027-03-12'})],
  });
  fakes.dialogs.state.answer = false;
  await tap('Visa');
  await tap('Edit');

  await tap('Clear: Expiry date');
  await tap('Save');

  expect(alertsOn(fakes)).toEqual(['Remove the expiry date?']);
  expect(storedLogbook(fakes).documents[0].expiryDate).toBe('2027-03-12');
});

describe('the form for a new document', () => {
  let fakes;

  beforeEach(async () => {
    fakes = await launch();
    await tap('Add');
  });

  it('suggests the usual titles as one is typed', async () => {
    await type('Title', 'advanced fire');

    await tap('Advanced Fire Fighting VI/3');

    expect(field('Title')).toHaveDisplayValue('Advanced Fire Fighting VI/3');
  });

  it('suggests only titles of the chosen category', async () => {
    await choose('Visa');

    expect([
      hasControl('button', 'US C1/D Visa'),
      hasControl('button', 'Basic Safety Training VI/1'),
    ]).toEqual([true, false]);
  });

  it('refuses a title that is too long instead of cutting it', async () => {
    await type('Title', 'x'.repeat(121));

    await tap('Save');

    expect(shown().getByRole('alert')).toHaveTextContent(
      'Use at most 120 characters.',
    );
  });

  it.each([
    ['Issue date', '7.1.2030', /^Check the year/],
    ['Expiry date', '31.2.29', /^Type the day, month and year/],
  ])('refuses the %s %s', async (label, typed, error) => {
    await type('Title', 'Visa');
    await type(label, typed);

    await tap('Save');

    expect(shown().getByRole('alert')).toHaveTextContent(error);
  });

  it('announces an error to a screen reader', async () => {
    await tap('Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Title, Fill this in.',
    );
  });

  it('clears an error as soon as it is put right', async () => {
    await tap('Save');

    await type('Title', 'Visa');

    expect(shown().queryByRole('alert')).toBeNull();
  });

  it('saves once on a double tap', async () => {
    await type('Title', 'Visa');
    const save = control('button', 'Save');

    await happen(() => {
      fireEvent.press(save);
      fireEvent.press(save);
    });

    expect(storedLogbook(fakes).documents).toHaveLength(1);
  });

  it('closes without a question while it is unchanged', async () => {
    await tap('Cancel');

    expect(shown().getByText('No documents yet')).toBeVisible();
    expect(fakes.dialogs.state.shown).toEqual([]);
  });

  it('keeps what was typed when the user chooses to go on editing', async () => {
    fakes.dialogs.state.answer = false;
    await type('Title', 'Visa');

    await tap('Cancel');

    expect(field('Title')).toHaveDisplayValue('Visa');
  });
});
