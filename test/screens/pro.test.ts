import {aContract, aDocument, aRule, times} from '../builders';
import {storedLogbook} from '../fakes';
import {
  control,
  field,
  hasControl,
  launch,
  openTab,
  shown,
  tap,
  toggle,
  type,
} from '../launch';

const isProScreenOpen = () =>
  shown().queryByText('Room for a whole career') !== null;

const openPro = async options => {
  const fakes = await launch({}, options);
  await openTab('Settings');
  await tap('Dittybox Pro');
  return fakes;
};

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
    const purchase = jest
      .spyOn((await openPro()).billing, 'purchase')
      .mockResolvedValue({outcome: 'cancelled'});

    await tap('Start free trial');

    expect(purchase).toHaveBeenCalled();
    expect(hasControl('button', 'Retry')).toBe(false);
  });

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

describe('the free limits', () => {
  const visa = aDocument({title: 'Visa'});

  it('allow a tenth document', async () => {
    await launch({documents: times(9, () => aDocument())});

    await tap('Add');

    expect(field('Title')).toBeVisible();
  });

  it('open Pro before the camera', async () => {
    await launch({documents: times(10, () => aDocument())});

    await tap('Scan');

    expect(isProScreenOpen()).toBe(true);
  });

  it('open Pro for a fourth contract', async () => {
    await launch({contracts: times(3, () => aContract())});
    await openTab('SeaTime');

    await tap('Add contract');

    expect(isProScreenOpen()).toBe(true);
  });

  it('open Pro for a document’s second rule', async () => {
    await launch({
      documents: [visa],
      reminderRules: [aRule({documentId: visa.id})],
    });
    await tap('Visa');

    await tap('Add reminder');

    expect(isProScreenOpen()).toBe(true);
  });

  it('allow a rule on a document that has none', async () => {
    await launch({documents: [visa]});
    await tap('Visa');

    await tap('Add reminder');

    expect(field('Days before expiry')).toBeVisible();
  });

  it('open Pro for a fourth default rule', async () => {
    await launch();
    await openTab('Settings');
    await tap('Default reminders');

    await tap('Add reminder');

    expect(isProScreenOpen()).toBe(true);
  });

  it('open Pro for sync', async () => {
    await launch();
    await openTab('Settings');

    await toggle('Sync with iCloud');

    expect(isProScreenOpen()).toBe(true);
  });
});

describe('a lapsed user with 30 documents', () => {
  const documents = times(30, index =>
    aDocument({title: `Course ${index}`, expiryDate: '2029-01-01'}),
  );
  const records = {
    documents,
    reminderRules: documents.map(({id}) => aRule({documentId: id})),
  };

  it('can edit them', async () => {
    const fakes = await launch(records, {pro: 'expired'});
    await tap('Course 0');
    await tap('Edit');
    await type('Number', 'N-2');

    await tap('Save');

    expect(storedLogbook(fakes).documents[0].number).toBe('N-2');
  });

  it('still gets every reminder', async () => {
    const {notifier} = await launch(records, {pro: 'expired'});

    expect(notifier.scheduled()).toHaveLength(30);
  });
});
