import {backupOf} from '../backups';
import {aDocument, aLogbook} from '../builders';
import {createFakes} from '../fakes';
import {control, hasControl, launch, launchOn, shown, tap} from '../launch';
import {addDocument} from '../steps';

const launchSpoiled = spoil => {
  const fakes = createFakes({
    logbook: aLogbook({documents: [aDocument({title: 'Passport'})]}),
  });
  spoil(fakes.keyValueStore.state);
  return launchOn(fakes);
};

it('opens an unreadable store at a later Retry', async () => {
  const fakes = await launchSpoiled(storage => (storage.failing = 'reads'));
  fakes.keyValueStore.state.failing = 'nothing';

  await tap('Retry');

  expect(control('button', 'Passport')).toBeVisible();
});

it('restores a backup over a corrupt store', async () => {
  const backup = await backupOf({
    documents: [aDocument({title: 'From the backup'})],
  });
  const fakes = await launchSpoiled(
    storage => (storage.values.logbook = '{"prof'),
  );
  fakes.filePicker.state.file = backup;

  await tap('Restore from a backup');
  await tap('Choose file');
  await tap('Replace all');
  await tap('Done');

  expect(control('button', 'From the backup')).toBeVisible();
});

it('says so when Retry has failed', async () => {
  await launchSpoiled(storage => (storage.failing = 'reads'));

  await tap('Retry');

  expect(
    shown().getByText('That did not help. It still cannot be opened.'),
  ).toBeVisible();
});

it.each(['Restore from a backup', 'Start afresh', 'Reset these settings'])(
  'does not offer "%s" while reads merely fail',
  async label => {
    await launchSpoiled(storage => (storage.failing = 'reads'));

    expect(hasControl('button', label)).toBe(false);
  },
);

it('lets only the owner restore over a corrupt store', async () => {
  const fakes = await launchSpoiled(storage => (storage.values.logbook = '{'));
  fakes.authenticator.state.answer = 'failed';

  await tap('Restore from a backup');

  expect(hasControl('button', 'Choose file')).toBe(false);
});

it('opens a store that has come right instead of restoring over it', async () => {
  const {keyValueStore} = await launchSpoiled(
    storage => (storage.values.logbook += '?'),
  );
  const {values} = keyValueStore.state;
  values.logbook = values.logbook.slice(0, -1);

  await tap('Restore from a backup');

  expect(control('button', 'Passport')).toBeVisible();
});

describe('a store that a newer version wrote', () => {
  beforeEach(() =>
    launchSpoiled(
      storage => (storage.values.logbook = '{"_persist":{"version":99}}'),
    ),
  );

  it('asks for an update', () => {
    expect(shown().getByText(/Update the app/)).toBeVisible();
  });

  it('cannot be restored over', () => {
    expect(hasControl('button', 'Restore from a backup')).toBe(false);
  });
});

describe('a failed save', () => {
  const warning = () => shown().queryByText('Your last change is not saved');
  let storage;

  beforeEach(async () => {
    storage = (await launch()).keyValueStore.state;
    storage.failing = 'writes';
    await addDocument({title: 'Visa', expiryDate: '2028-01-01'});
  });

  it('is shown', () => {
    expect(warning()).toBeVisible();
  });

  it('is no longer shown once Retry has worked', async () => {
    storage.failing = 'nothing';

    await tap('Retry');

    expect(warning()).toBeNull();
  });
});
