import {aContract, aDocument, aRule, times} from '../builders';
import {storedLogbook} from '../fakes';
import {
  field,
  happen,
  launch,
  openTab,
  sees,
  tap,
  toggle,
  type,
} from '../launch';

const isProScreenOpen = () => sees('Room for a whole career');

describe('the free limits', () => {
  const visa = aDocument({title: 'Visa'});

  it('are shown before they are met', async () => {
    await launch({documents: times(8, () => aDocument())});

    expect(sees(/^8 of 10/)).toBe(true);
  });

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

  it('open Pro for repeating a third contract', async () => {
    await launch({
      contracts: times(3, index => aContract({vesselName: `Ship ${index}`})),
    });
    await openTab('SeaTime');
    await tap('Ship 0');

    await tap('Repeat this contract');

    expect(sees(/holds 3 contracts/)).toBe(true);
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

describe('adding an eleventh document', () => {
  let billing;

  beforeEach(async () => {
    ({billing} = await launch({documents: times(10, () => aDocument())}));
    await tap('Add');
  });

  it('names the limit that was met', () => {
    expect(sees(/holds 10 documents\. With Pro/)).toBe(true);
  });

  it('goes on after a purchase', async () => {
    await tap('Start free trial');

    expect(sees('Add document')).toBe(true);
  });

  it('goes on when a pending purchase is confirmed', async () => {
    billing.state.nextPurchase = 'pending';
    await tap('Start free trial');

    billing.state.account = 'active';
    await happen(billing.announce);

    expect(sees('Add document')).toBe(true);
  });

  it('does not go on when Pro is closed', async () => {
    await tap('Close');

    expect([sees(/^10 of 10/), sees('Add document')]).toEqual([true, false]);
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
