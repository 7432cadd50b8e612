import {aDocument, aLogbook, anAttachment, aRule} from '../builders';
import {createFakes, imageOf} from '../fakes';
import {
  alertsOn,
  control,
  hasControl,
  launchOn,
  openTab,
  sees,
  tap,
} from '../launch';

const passport = aDocument({title: 'Passport'});
const page = anAttachment({documentId: passport.id});
const records = {documents: [passport], attachments: [page]};

let fakes;

describe('a logbook with one rule of 777 days', () => {
  beforeEach(async () => {
    const reminderRules = [aRule({documentId: passport.id, daysBefore: 777})];
    fakes = await launchOn(
      createFakes({logbook: aLogbook({...records, reminderRules})}),
    );
  });

  it('says what would be left out', () => {
    expect(sees('Reminders: 1')).toBe(true);
  });

  it('opens with its good records and their scans', async () => {
    await tap('Open what is readable');

    expect(control('button', 'Passport')).toBeVisible();
    expect(fakes.files.contents.get(`/app/${page.filePath}`)).toBe(
      imageOf(page),
    );
  });

  it('opens only for the owner', async () => {
    fakes.authenticator.state.answer = 'failed';

    await tap('Open what is readable');

    expect(hasControl('button', 'Passport')).toBe(false);
  });

  it('can be started afresh', async () => {
    await tap('Start afresh');

    expect(control('button', 'Get started')).toBeVisible();
  });

  it('is not started afresh without a yes', async () => {
    fakes.dialogs.state.answer = false;

    await tap('Start afresh');

    expect(control('button', 'Open what is readable')).toBeVisible();
  });
});

describe('resetting damaged settings, with the app store out of reach,', () => {
  const launchSpoiled = spoil => {
    const entitlement = {
      productId: 'dittybox_pro_yearly',
      state: 'active',
      lastCheckedAt: '2027-01-01T00:00:00.000Z',
    };
    fakes = createFakes({
      logbook: aLogbook(records),
      device: {lockEnabled: true, entitlement},
    });
    fakes.billing.state.connection = 'unreachable';
    const {values} = fakes.keyValueStore.state;
    values.device = spoil(values.device);
    return launchOn(fakes);
  };

  it('opens the logbook as it was', async () => {
    await launchSpoiled(() => '{');

    await tap('Reset these settings');

    expect(control('button', 'Passport')).toBeVisible();
  });

  it('is no way around the lock', async () => {
    await launchSpoiled(() => '{');
    fakes.authenticator.state.answer = 'failed';

    await tap('Reset these settings');

    expect(hasControl('button', 'Passport')).toBe(false);
  });

  it('keeps Pro if its record is readable', async () => {
    await launchSpoiled(text => text.slice(0, -9));

    await tap('Reset these settings');
    await openTab('Settings');

    expect([sees('Pro is active'), alertsOn(fakes)]).toEqual([true, []]);
  });

  it('otherwise says that Pro needs restoring', async () => {
    await launchSpoiled(() => '{');

    await tap('Reset these settings');

    expect(alertsOn(fakes)).toEqual(['Pro needs restoring']);
  });
});
