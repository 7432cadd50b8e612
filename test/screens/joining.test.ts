import {aContract, aDocument} from '../builders';
import {
  choose,
  control,
  field,
  goBack,
  launch,
  pickDate,
  sees,
  tap,
  type,
} from '../launch';

const contract = aContract({signOn: '2027-03-01', plannedEnd: '2027-08-31'});
const medical = aDocument({
  category: 'medical',
  title: 'ENG 1',
  expiryDate: '2027-07-15',
});
const passport = aDocument({
  category: 'passport',
  title: 'Passport',
  expiryDate: '2033-01-01',
});
const documents = [medical, passport];

const renewMedical = async () => {
  await tap('ENG 1');
  await tap('Renew');
  await pickDate('Expiry date', '2029-01-15');
  await tap('Save');
  await goBack();
};

describe('a contract', () => {
  it('flags a medical that is still green but expires on board', async () => {
    await launch({documents, contracts: [contract]});
    expect(control('button', 'ENG 1, Valid')).toBeVisible();

    await tap('1 document will not last the contract');

    expect(
      control('button', 'ENG 1, Expires on board, 15 Jul 2027'),
    ).toBeVisible();
  });

  it('is all clear once that is renewed', async () => {
    await launch({documents, contracts: [contract]});

    await renewMedical();

    expect(
      control('button', 'All your documents last the contract'),
    ).toBeVisible();
  });

  it('is not all clear with no medical', async () => {
    await launch({documents: [passport], contracts: [contract]});

    expect(
      control('button', 'No medical with an expiry date is recorded'),
    ).toBeVisible();
  });

  it('is told from another on the same ship by its date', async () => {
    const hitch = aContract({signOn: '2027-01-10', plannedEnd: '2027-02-06'});
    await launch({documents, contracts: [contract, hitch]});
    await tap('1 document will not last the contract');

    await choose('Baltic Petrel, 10 Jan 2027');

    expect(sees('Everything lasts')).toBe(true);
  });
});

it('misses the passport and the medical when there are no current documents', async () => {
  await launch({documents: [{...passport, archived: true}]});

  await tap('Will my papers last a contract?');

  expect([sees(/No passport .* No medical/), sees('Everything lasts')]).toEqual(
    [true, false],
  );
});

describe('an offer', () => {
  beforeEach(async () => {
    await launch({documents});
    await tap('Will my papers last a contract?');
    await pickDate('Joining date', '2027-03-01');
  });

  it('takes a length in months', async () => {
    await choose('4');

    expect(
      control('button', 'ENG 1, Expires too soon after signing off'),
    ).toBeVisible();
  });

  it('takes an exact end date', async () => {
    await type('Or the exact end date', '14.6.27');

    expect([
      sees('1 Mar 2027 – 14 Jun 2027'),
      sees('Everything lasts'),
    ]).toEqual([true, true]);
  });

  it.each([
    ['a joining date in the past', 'Joining date', '1.3.25'],
    ['a joining date that is no date', 'Joining date', '31.2.27'],
    ['an end before the joining date', 'Or the exact end date', '1.2.27'],
  ])('gets no verdict with %s', async (_what, label, typed) => {
    await type(label, typed);

    expect([
      sees(/^Enter dates from today on/),
      sees('Everything lasts'),
    ]).toEqual([true, false]);
  });

  it('is still there after renewing from its list', async () => {
    await renewMedical();

    expect(field('Joining date')).toHaveDisplayValue('1 Mar 2027');
    expect(sees('Everything lasts')).toBe(true);
  });
});
