import {addDocument} from '../../store/documents';
import {aDocument, aRule, times} from '../builders';
import {storedLogbook} from '../fakes';
import {alertsOn, goBack, launch, sees, tap, type} from '../launch';
import {launchInSync} from '../otherDevice';

const medical = aDocument({
  category: 'medical',
  title: 'ENG 1',
  number: 'M-1',
  holderName: 'A. Nowak',
  issuer: 'MCA',
  expiryDate: '2027-07-15',
  notes: 'Book Dr Lee early',
});
const records = {
  documents: [medical],
  reminderRules: [aRule({documentId: medical.id, daysBefore: 14})],
};

let fakes;

const stored = () => storedLogbook(fakes).documents;
const lastAlert = () => fakes.dialogs.state.shown.at(-1)?.message;

const openRenewal = async () => {
  await tap('ENG 1');
  await tap('Renew');
};

const saveUntil = async typed => {
  await type('Expiry date', typed);
  await tap('Save');
};

describe('a renewal', () => {
  beforeEach(async () => {
    fakes = await launch(records);
    await openRenewal();
    await saveUntil('15.1.29');
  });

  it('is saved without a question, and archives the old document', () => {
    expect(alertsOn(fakes)).toEqual([]);
    expect(stored()).toMatchObject([
      {id: medical.id, archived: true},
      {archived: false},
    ]);
  });

  it('moves the reminders to the new date', () => {
    expect(fakes.notifier.scheduled()).toMatchObject([
      {fireAt: new Date('2029-01-01T09:00')},
    ]);
  });

  it('takes over the category, title, holder, issuer and notes, but not the number', () => {
    expect(stored()[1]).toMatchObject({
      category: 'medical',
      title: 'ENG 1',
      holderName: 'A. Nowak',
      issuer: 'MCA',
      notes: 'Book Dr Lee early',
      number: '',
    });
  });

  it('brings the old document and its reminders back when it is deleted', async () => {
    await tap('Delete');

    expect(alertsOn(fakes)).toEqual([
      'Delete this document?',
      'Bring the old document back?',
    ]);
    expect(fakes.notifier.scheduled()).toMatchObject([
      {fireAt: new Date('2027-07-01T09:00')},
    ]);
  });

  it('leaves the old document archived if that offer is declined', async () => {
    fakes.dialogs.ask = async ({title}) => title === 'Delete this document?';

    await tap('Delete');

    expect(stored()).toMatchObject([{archived: true}, {deleted: true}]);
  });

  it('bars a second one, though the old document is brought back', async () => {
    await goBack();
    await tap('Archived (1)');
    await tap('ENG 1, Archived');
    await tap('Bring back from the archive');

    await tap('Renew');

    expect(lastAlert()).toMatch(/has been renewed meanwhile/);
    expect(sees('Renew document')).toBe(false);
  });
});

describe('a doubtful renewal', () => {
  beforeEach(async () => {
    fakes = await launch(records);
    await openRenewal();
  });

  it.each([
    ['', /has no expiry date/],
    ['15.7.27', /does not expire later/],
  ])(
    'asks first when the expiry is "%s", and changes nothing on a no',
    async (typed, question) => {
      fakes.dialogs.state.answer = false;

      await saveUntil(typed);

      expect(lastAlert()).toMatch(question);
      expect(stored()).toEqual([medical]);
    },
  );

  it('is saved on a yes', async () => {
    await tap('Save');

    expect(stored()).toMatchObject([{archived: true}, {archived: false}]);
  });
});

it('refuses a renewal when the other device has made one while the form was open', async () => {
  fakes = await launchInSync(records);
  await openRenewal();
  await fakes.receive(
    addDocument({...medical, expiryDate: '2029-01-15'}, [], medical.id),
  );

  await saveUntil('15.1.29');

  expect(lastAlert()).toMatch(/has been renewed meanwhile/);
  expect(stored()).toHaveLength(2);
});

it('never meets the paywall', async () => {
  fakes = await launch({documents: [medical, ...times(9, () => aDocument())]});
  await openRenewal();

  await saveUntil('15.1.29');

  expect(stored()).toHaveLength(11);
});

it('does not offer the old document when one of two devices’ renewals is deleted', async () => {
  const renewals = ['Phone', 'Tablet'].map(title =>
    aDocument({title, renewedId: medical.id}),
  );
  fakes = await launch({
    documents: [{...medical, archived: true}, ...renewals],
  });
  await tap('Tablet');

  await tap('Delete');

  expect(alertsOn(fakes)).toEqual(['Delete this document?']);
});
