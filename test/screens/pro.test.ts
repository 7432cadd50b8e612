import {aLogbook} from '../builders';
import {createFakes} from '../fakes';
import {
  control,
  hasControl,
  launchOn,
  openTab,
  quit,
  shown,
  tap,
} from '../launch';

const openProOn = async fakes => {
  await launchOn(fakes);
  await openTab('Settings');
  await tap('Dittybox Pro');
  return fakes;
};

const openPro = options =>
  openProOn(createFakes({logbook: aLogbook(), ...options}));

describe('the Pro screen', () => {
  it('gives the store’s own price, period and trial', async () => {
    await openPro();

    expect(shown().getByText('7 days free, then €19.99 a year')).toBeVisible();
  });

  it('does not offer a second trial', async () => {
    await openPro({pro: 'expired'});

    expect([
      hasControl('button', 'Start free trial'),
      hasControl('button', 'Subscribe'),
    ]).toEqual([false, true]);
  });

  it('does not promise sync on Android', async () => {
    await openPro({platform: 'android'});

    expect(shown().queryByText(/iCloud/)).toBeNull();
  });

  it('starts a trial that Settings then shows', async () => {
    await openPro();

    await tap('Start free trial');
    await tap('Close');

    expect(
      control('button', 'Dittybox Pro, Your free trial is running'),
    ).toBeVisible();
  });

  it('does not treat cancelling as an error', async () => {
    const fakes = await openPro();
    fakes.billing.state.nextPurchase = 'cancelled';

    await tap('Start free trial');

    expect([
      hasControl('button', 'Start free trial'),
      hasControl('button', 'Retry'),
    ]).toEqual([true, false]);
  });

  it('gives the trial’s end date', async () => {
    await openPro();

    await tap('Start free trial');

    expect(shown().getByText('It ends on 14 Jan 2027.')).toBeVisible();
  });

  it('still shows a pending purchase at the next launch', async () => {
    const fakes = await openPro();
    fakes.billing.state.nextPurchase = 'pending';
    await tap('Start free trial');
    await tap('Close');
    quit();

    await openProOn(fakes);

    expect(shown().getByText(/Your purchase is pending/)).toBeVisible();
  });

  it.each(['Retry', 'Restore purchases'])(
    'drops an old store error when "%s" succeeds',
    async label => {
      const fakes = createFakes({logbook: aLogbook()});
      fakes.billing.state.connection = 'unreachable';
      await openProOn(fakes);
      await tap('Restore purchases');
      fakes.billing.state.connection = 'reachable';

      await tap(label);

      expect([
        hasControl('button', 'Start free trial'),
        hasControl('button', 'Retry'),
      ]).toEqual([true, false]);
    },
  );

  it('says that a purchase is pending', async () => {
    (await openPro()).billing.state.nextPurchase = 'pending';

    await tap('Start free trial');

    expect(shown().getByText(/Your purchase is pending/)).toBeVisible();
  });

  it('retries a purchase that could not reach the store', async () => {
    const {billing} = await openPro();
    billing.state.connection = 'unreachable';
    await tap('Start free trial');
    billing.state.connection = 'reachable';

    await tap('Retry');

    expect(shown().getByText('Your free trial is running')).toBeVisible();
  });

  it('restores a purchase made elsewhere', async () => {
    (await openPro()).billing.state.account = 'active';

    await tap('Restore purchases');

    expect(shown().getByText('Pro is active')).toBeVisible();
  });
});
