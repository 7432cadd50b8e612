import {createFakes, storedLogbook} from '../fakes';
import {
  choose,
  control,
  field,
  launchOn,
  shown,
  tap,
  toggle,
  type,
} from '../launch';

it('starts in the device’s language', async () => {
  await launchOn(createFakes({languages: ['uk', 'de']}));

  expect(control('button', 'Sprache, Deutsch')).toBeVisible();
});

it('changes language as soon as one is chosen', async () => {
  await launchOn(createFakes());
  await tap('Language');

  await choose('Polski');

  expect(control('button', 'Język, Polski')).toBeVisible();
});

it('asks for a name', async () => {
  await launchOn(createFakes());
  await type('Full name', '   ');

  await tap('Get started');

  expect(shown().getByRole('alert')).toHaveTextContent('Fill this in.');
});

it('stores the profile without stray spaces', async () => {
  const fakes = await launchOn(createFakes());
  await type('Full name', ' Anna Nowak ');
  await tap('Chief Officer');

  await tap('Get started');

  expect(storedLogbook(fakes).profile).toMatchObject({
    fullName: 'Anna Nowak',
    rank: 'Chief Officer',
  });
});

it('makes the profile’s name the holder of a new document', async () => {
  await launchOn(createFakes());
  await type('Full name', 'Anna Nowak');
  await tap('Get started');

  await tap('Add');

  expect(field('Holder name')).toHaveDisplayValue('Anna Nowak');
});

it('offers notifications again on Documents to whoever skipped them', async () => {
  await launchOn(createFakes());
  await type('Full name', 'Anna Nowak');
  await toggle('Notify me before expiry');

  await tap('Get started');

  expect(control('button', 'Turn on')).toBeVisible();
});
