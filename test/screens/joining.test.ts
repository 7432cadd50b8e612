import {aContract, aDocument, aRule, times} from '../builders';
import {storedLogbook} from '../fakes';
import {
  choose,
  control,
  goBack,
  hasControl,
  launch,
  pickDate,
  shown,
  tap,
  type,
} from '../launch';

const contract = aContract({signOn: '2027-03-01', plannedEnd: '2027-08-31'});
const medical = aDocument({
  category: 'medical',
  title: 'ENG 1',
  number: 'M-1',
  holderName: 'A. Nowak',
  issuer: 'MCA',
  expiryDate: '2027-07-15',
});
const records = {
  contracts: [contract],
  documents: [medical],
  reminderRules: [aRule({documentId: medical.id, daysBefore: 14})],
};

const renewMedical = async () => {
  await tap('ENG 1');
  await tap('Renew');
  await pickDate('Expiry date', '2029-01-15');
  await tap('Save');
};

it('flags a medical that is still green but expires on board', async () => {
  await launch(records);
  expect(control('button', 'ENG 1, Valid')).toBeVisible();

  await tap('1 document will not last the contract');

  expect(
    control('button', 'ENG 1, Expires on board, 15 Jul 2027'),
  ).toBeVisible();
});

it('tries an offer when there is no contract', async () => {
  await launch({documents: [medical]});
  await tap('Will my papers last a contract?');

  await pickDate('Joining date', '2027-03-01');
  await choose('4');

  expect(
    control('button', 'ENG 1, Expires too soon after signing off'),
  ).toBeVisible();
});

describe('renewing', () => {
  it('clears the flag', async () => {
    await launch(records);

    await renewMedical();
    await goBack();

    expect(
      control('button', 'All your documents last the contract'),
    ).toBeVisible();
  });

  it('moves the reminders to the new date', async () => {
    const {notifier} = await launch(records);

    await renewMedical();

    expect(notifier.scheduled()).toMatchObject([
      {fireAt: new Date('2029-01-01T09:00')},
    ]);
  });

  it('archives the old document', async () => {
    const fakes = await launch(records);

    await renewMedical();

    expect(storedLogbook(fakes).documents).toMatchObject([
      {id: medical.id, archived: true},
      {archived: false},
    ]);
  });

  it('takes over the category, title, holder and issuer, but not the number', async () => {
    const fakes = await launch(records);

    await renewMedical();

    expect(storedLogbook(fakes).documents[1]).toMatchObject({
      category: 'medical',
      title: 'ENG 1',
      holderName: 'A. Nowak',
      issuer: 'MCA',
      number: '',
    });
  });

  it('never meets the paywall', async () => {
    const fakes = await launch({
      documents: [medical, ...times(9, () => aDocument())],
    });

    await renewMedical();

    expect(storedLogbook(fakes).documents).toHaveLength(11);
  });
});

describe('an archived document', () => {
  const archived = {...medical, archived: true};

  const bringBack = async () => {
    await type('Search', 'ENG');
    await tap('Archived (1)');
    await tap('ENG 1');
    await tap('Bring back from the archive');
  };

  it('goes into a folded group', async () => {
    await launch({documents: [medical]});
    await tap('ENG 1');

    await tap('Archive');
    await goBack();

    expect([
      hasControl('button', 'Archived (1)'),
      hasControl('button', 'ENG 1'),
    ]).toEqual([true, false]);
  });

  it('does not count toward the free ten', async () => {
    await launch({documents: [archived, ...times(9, () => aDocument())]});

    await tap('Add');

    expect(shown().getByText('Add document')).toBeVisible();
  });

  it('gets its reminders again when it is brought back', async () => {
    const {notifier} = await launch({...records, documents: [archived]});

    await bringBack();

    expect(notifier.scheduled()).toHaveLength(1);
  });

  it('counts as adding when it is brought back', async () => {
    await launch({documents: [archived, ...times(10, () => aDocument())]});

    await bringBack();

    expect(shown().getByText('Dittybox Pro')).toBeVisible();
  });
});
