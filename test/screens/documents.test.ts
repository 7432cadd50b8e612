import {aDocument, aLogbook, aRule, times} from '../builders';
import {createFakes} from '../fakes';
import {
  control,
  field,
  goBack,
  happen,
  launch,
  launchOn,
  openTab,
  quit,
  shown,
  stayAway,
  tap,
  type,
} from '../launch';
import {DAY} from '../openStore';

const medical = aDocument({
  title: 'Medical',
  number: 'M-1',
  expiryDate: '2027-01-07',
});
const rule = aRule({documentId: medical.id});
const notificationId = `${rule.id}:2027-01-07`;

it('moves a document to Expired at midnight', async () => {
  const {clock} = await launch({documents: [medical]});

  await happen(() => clock.move(DAY / 2));

  expect(control('button', 'Medical, Expired, 1 day ago')).toBeVisible();
});

it('draws only a screenful of a long list', async () => {
  await launch({documents: times(600, () => aDocument({title: 'Course'}))});

  expect(shown().getAllByText('Course').length).toBeLessThan(20);
});

describe('when notifications are denied', () => {
  let fakes;

  beforeEach(async () => {
    fakes = createFakes({
      logbook: aLogbook(),
      device: {notificationsAsked: true},
    });
    fakes.notifier.state.permission = 'denied';
    await launchOn(fakes);
  });

  it('has a banner that leads to the system settings', async () => {
    await tap('Open settings');

    expect(fakes.system.opened).toEqual(['settings']);
  });

  it('drops the banner once they are allowed there', async () => {
    fakes.notifier.state.permission = 'granted';

    await stayAway(fakes, 0);

    expect(shown().queryByText(/Notifications are off/)).toBeNull();
  });
});

describe('the notice that unused apps get paused', () => {
  const notice = () => shown().queryByText(/Android may pause/);

  it('is shown on Android', async () => {
    await launch({documents: [medical]}, {platform: 'android'});

    expect(notice()).toBeVisible();
  });

  it('is shown only once', async () => {
    const fakes = await launch({documents: [medical]}, {platform: 'android'});
    await tap('Details');
    quit();

    await launchOn(fakes);

    expect(notice()).toBeNull();
  });

  it('is not shown on iOS', async () => {
    await launch({documents: [medical]});

    expect(notice()).toBeNull();
  });
});

describe('a tapped notification', () => {
  const records = {documents: [medical], reminderRules: [rule]};

  it('opens its document from another tab', async () => {
    const {notifier} = await launch(records);
    await openTab('Settings');

    await happen(() => notifier.tap(notificationId));

    expect(shown().getByLabelText('Number, M-1')).toBeVisible();
  });

  it('opens its document from a cold start', async () => {
    const fakes = createFakes({logbook: aLogbook(records)});
    fakes.notifier.tap(notificationId);

    await launchOn(fakes);

    expect(shown().getByLabelText('Number, M-1')).toBeVisible();
  });

  it('spares an open draft', async () => {
    const {notifier} = await launch(records);
    await tap('Add');
    await type('Title', 'Half typed');

    await happen(() => notifier.tap(notificationId));
    await goBack();

    expect(field('Title')).toHaveDisplayValue('Half typed');
  });
});
