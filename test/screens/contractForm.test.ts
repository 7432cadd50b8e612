import {aContract} from '../builders';
import {storedLogbook} from '../fakes';
import {
  choose,
  control,
  field,
  launch,
  openTab,
  pickDate,
  shown,
  tap,
  type,
} from '../launch';
import {saveContract} from '../steps';

const last = aContract({
  vesselName: 'Amber Tern',
  imo: '9074729',
  grossTonnage: 11900,
  rank: 'Bosun',
  currency: 'NOK',
  dayRate: 2400,
  paidStatus: 'paid',
  signOn: '2026-01-01',
  signOff: '2026-03-01',
});
const NEXT = {signOn: '2026-06-01', signOff: '2026-07-01'};

let fakes;

const saved = () => storedLogbook(fakes).contracts[1];

beforeEach(async () => {
  fakes = await launch({contracts: [last]});
  await openTab('SeaTime');
});

it('deletes a contract once that is confirmed', async () => {
  await tap('Amber Tern');

  await tap('Delete');

  expect(control('button', 'Log your first contract')).toBeVisible();
});

describe('"Repeat this contract"', () => {
  beforeEach(() => tap('Amber Tern'));

  it('starts the next hitch with the same ship, rank and pay', async () => {
    await tap('Repeat this contract');
    await type('Sign-on date', '1.1.27');

    await tap('Save');

    expect(storedLogbook(fakes).contracts).toEqual([
      last,
      {
        ...last,
        id: expect.any(String),
        updatedAt: expect.any(String),
        signOn: '2027-01-01',
        signOff: undefined,
        paidStatus: 'unpaid',
      },
    ]);
  });

  it('first saves what was typed', async () => {
    await type('Notes', 'Good ship');

    await tap('Repeat this contract');

    expect(storedLogbook(fakes).contracts).toMatchObject([
      {notes: 'Good ship'},
    ]);
  });
});

describe('a new contract', () => {
  beforeEach(() => tap('Add contract'));

  it('starts with the last one’s rank and currency', async () => {
    await saveContract(NEXT);

    expect(saved()).toMatchObject({rank: 'Bosun', currency: 'NOK'});
  });

  it('takes the particulars of a ship sailed before', async () => {
    await tap('Amber Tern');
    await tap('More details');

    expect(field('IMO number')).toHaveDisplayValue('9074729');
    expect(field('Gross tonnage')).toHaveDisplayValue('11900');
  });

  it('keeps what was typed when a ship is picked', async () => {
    await type('IMO number', '9000003');
    await type('Vessel type', 'Tug');
    await tap('Flag');
    await type('Search', 'malta');
    await choose('Malta');

    await tap('Amber Tern');
    await saveContract(NEXT);

    expect(saved()).toMatchObject({
      imo: '9000003',
      vesselType: 'Tug',
      flag: 'MT',
      grossTonnage: 11900,
    });
  });

  it('reads "IMO 9074729" as 9074729', async () => {
    await type('IMO number', 'IMO 9074729');

    await saveContract(NEXT);

    expect(saved().imo).toBe('9074729');
  });

  it('saves in spite of the check-digit warning', async () => {
    await type('IMO number', '9074728');

    await saveContract(NEXT);

    expect(saved().imo).toBe('9074728');
  });

  it('takes its flag from a searchable list', async () => {
    await tap('Flag');
    await type('Search', 'marsh');
    await choose('Marshall Islands');

    await saveContract(NEXT);

    expect(saved().flag).toBe('MH');
  });

  it.each(['12.3.15', '120315', '12 mar 2015'])(
    'takes the typed date %s',
    async typed => {
      await type('Vessel name', 'Hanse Skua');
      await type('Sign-on date', typed);

      await tap('Save');

      expect(saved().signOn).toBe('2015-03-12');
    },
  );

  it('shows how a typed date was understood', async () => {
    await type('Sign-on date', '120315');

    expect(shown().getByText(/^Thursday,? 12 March 2015$/)).toBeVisible();
  });

  it('starts the sign-off’s picker at the sign-on', async () => {
    await type('Sign-on date', '12.3.15');

    await tap('Choose a date: Sign-off date');

    expect(shown().getByTestId('date-picker')).toHaveProp('day', '2015-03-12');
  });

  it('refuses a sign-on in 9999', async () => {
    await saveContract({signOn: '9999-01-01'});

    expect(shown().getByRole('alert')).toHaveTextContent(/^Check the year/);
  });

  it('keeps a scanned page as evidence', async () => {
    fakes.textRecogniser.state.lines = ['No. A-1001'];
    await tap('Scan a page');
    await tap('Take photo');

    await saveContract(NEXT);

    expect(storedLogbook(fakes).attachments).toMatchObject([
      {contractId: saved().id},
    ]);
  });

  it('points out an overlap with another contract', async () => {
    await pickDate('Sign-on date', '2026-02-20');

    expect(shown().getByText(/overlap with Amber Tern/)).toBeVisible();
  });

  it('refuses a sign-off before the sign-on', async () => {
    await saveContract({signOn: '2026-06-01', signOff: '2026-05-31'});

    expect(shown().getByRole('alert')).toHaveTextContent(
      'This date must be on or after the sign-on date.',
    );
  });
});
