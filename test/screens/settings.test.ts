import {createCloud} from '../../dev/stand-ins/cloud';
import {aDocument} from '../builders';
import {storedLogbook} from '../fakes';
import {
  alertsOn,
  choose,
  control,
  goBack,
  hasControl,
  launch,
  openTab,
  shown,
  tap,
  toggle,
} from '../launch';
import {addDocument} from '../steps';

const openSettings = async (records, options) => {
  const fakes = await launch(records, options);
  await openTab('Settings');
  return fakes;
};

describe('changing the language', () => {
  beforeEach(async () => {
    await openSettings({
      documents: [aDocument({title: 'Visa', expiryDate: '2031-12-24'})],
    });
    await tap('Language');
    await choose('Deutsch');
  });

  it('retitles the tab and the top bar at once', () => {
    expect(shown().getAllByText('Einstellungen')).toHaveLength(2);
  });

  it('changes how numbers are written', async () => {
    await openTab('Documents');

    expect(shown().getByText(/1\.812 Tage/)).toBeVisible();
  });

  it('changes how dates are written', async () => {
    await openTab('Documents');
    await tap('Visa');

    expect(shown().getByText('24. Dez. 2031')).toBeVisible();
  });
});

it('gives a new document the changed default rules', async () => {
  const fakes = await openSettings();
  await tap('Default reminders');
  await tap('Remove reminder: 30 days before');
  await goBack();
  await openTab('Documents');

  await addDocument({title: 'Visa', expiryDate: '2029-01-01'});

  expect(storedLogbook(fakes).reminderRules).toMatchObject([
    {daysBefore: 90},
    {daysBefore: 7},
  ]);
});

it('shows the chosen calendar', async () => {
  await openSettings();
  await tap('Calendar');

  await choose('Work');

  expect(control('button', 'Calendar, Work')).toBeVisible();
});

it('has the privacy policy', async () => {
  await openSettings();

  await tap('Privacy policy');

  expect(control('heading', 'We collect nothing')).toBeVisible();
});

describe('sync', () => {
  it('is hidden on Android', async () => {
    await openSettings({}, {platform: 'android', pro: 'active'});

    expect(hasControl('switch', 'Sync with iCloud')).toBe(false);
  });

  it('gives the time of the last pass', async () => {
    await openSettings({}, {pro: 'active'});

    await toggle('Sync with iCloud');

    expect(
      shown().getByText('Last synced on 7 Jan 2027 at 12:00'),
    ).toBeVisible();
  });

  describe('with a full iCloud', () => {
    beforeEach(() => {
      const cloud = createCloud();
      cloud.state.connection = 'full';
      return launch({}, {cloud, pro: 'active', device: {syncEnabled: true}});
    });

    it('shows "Sync pending" on Documents', () => {
      expect(shown().getByText('Sync pending')).toBeVisible();
    });

    it('gives the reason in Settings', async () => {
      await openTab('Settings');

      expect(shown().getByText('Your iCloud storage is full.')).toBeVisible();
    });
  });
});

describe('exporting a backup', () => {
  it('notes the date once the file is saved', async () => {
    await openSettings();

    await tap('Export backup');

    expect(
      control('button', 'Export backup, Last backup: 7 Jan 2027'),
    ).toBeVisible();
  });

  it('does not say "saved" when the picker is cancelled', async () => {
    const fakes = await openSettings();
    fakes.filePicker.state.cancels = true;

    await tap('Export backup');

    expect(alertsOn(fakes)).toEqual([]);
    expect(shown().queryByText(/Last backup/)).toBeNull();
  });

  it('says so when saving fails', async () => {
    const fakes = await openSettings();
    jest
      .spyOn(fakes.filePicker, 'saveCopy')
      .mockRejectedValue(new Error('No space'));

    await tap('Export backup');

    expect(alertsOn(fakes)).toEqual(['The backup was not saved']);
  });
});
