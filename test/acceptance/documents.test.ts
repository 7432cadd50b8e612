import {lightColors} from '../../theme/colors';
import {aDocument, times} from '../builders';
import {createFakes, storedLogbook} from '../fakes';
import {
  control,
  field,
  goBack,
  launch,
  launchOn,
  pickDate,
  shown,
  tap,
  type,
} from '../launch';
import {addDocument, photographPage} from '../steps';

const installAndOnboard = async () => {
  const fakes = await launchOn(createFakes());
  await type('Full name', 'Anna Nowak');
  await tap('Get started');
  return fakes;
};

it('check 1: a fresh install shows "No documents yet" with Add and Scan', async () => {
  await installAndOnboard();

  expect(shown().getByText('No documents yet')).toBeVisible();
  expect(control('button', 'Add')).toBeVisible();
  expect(control('button', 'Scan')).toBeVisible();
});

describe('check 2: a passport that expires in 45 days', () => {
  const passport = {
    category: 'Passport',
    title: 'Passport',
    expiryDate: '2027-02-21',
  };

  it('appears amber under Expiring with "45 days left"', async () => {
    await installAndOnboard();

    await addDocument(passport);
    await goBack();

    expect(control('heading', 'Expiring (1)')).toBeVisible();
    expect(control('button', 'Passport, Expiring, 45 days left')).toBeVisible();
    expect(shown().getByText('Expiring')).toHaveStyle({
      color: lightColors.tones.warning.text,
    });
  });

  it('gets notifications 30 and 7 days before, and none for 90', async () => {
    const {notifier} = await installAndOnboard();

    await addDocument(passport);

    expect(notifier.scheduled().map(({fireAt}) => fireAt)).toEqual([
      new Date('2027-01-22T09:00'),
      new Date('2027-02-14T09:00'),
    ]);
  });
});

it('check 3: a scanned certificate prefills the form with its number and dates', async () => {
  const fakes = await launch();

  await photographPage(fakes, [
    'No. GMDSS-4471',
    'Issued 03.02.2022',
    'Expires 03.02.2027',
  ]);
  await tap('Use');

  expect(shown().getByText('Add document')).toBeVisible();
  expect(field('Number')).toHaveDisplayValue('GMDSS-4471');
  expect(field('Issue date')).toHaveDisplayValue('3 Feb 2022');
  expect(field('Expiry date')).toHaveDisplayValue('3 Feb 2027');
});

it('check 4: an expiry before the issue date blocks Save, with an error on the field', async () => {
  const fakes = await launch();
  await tap('Add');
  await type('Title', 'Medical');
  await pickDate('Issue date', '2026-05-10');
  await pickDate('Expiry date', '2026-05-09');

  await tap('Save');

  expect(shown().getByRole('alert')).toHaveTextContent(
    'The expiry date must be on or after the issue date.',
  );
  expect(storedLogbook(fakes).documents).toEqual([]);
});

it('check 8: a free user with 10 documents who adds an 11th meets the Pro screen', async () => {
  await launch({documents: times(10, () => aDocument())});

  await tap('Add');

  expect(shown().getByText('Dittybox Pro')).toBeVisible();
});

it('check 12: "Add to calendar" makes an event with the document’s name on its expiry date', async () => {
  const {calendar} = await launch({
    documents: [aDocument({title: 'Passport', expiryDate: '2031-06-30'})],
  });
  await tap('Passport');

  await tap('Add to calendar');

  expect(Object.values(calendar.state.events)).toMatchObject([
    {title: 'Passport', day: '2031-06-30'},
  ]);
});
