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

  it('reads a wage with a space and a decimal comma', async () => {
    await type('Monthly wage', '4 250,50');

    await saveContract(NEXT);

    expect(saved().monthlyWage).toBe(4250.5);
  });

  it('says what is wrong with a wage that is no number', async () => {
    await type('Monthly wage', 'about 4k');

    await saveContract(NEXT);

    expect(shown().getByRole('alert')).toHaveTextContent(
      'Enter a number, in digits only.',
    );
  });

  it('asks for the amount paid once the status is partial', async () => {
    await choose('Partly paid');
    await type('Amount paid', '900');

    await saveContract(NEXT);

    expect(saved()).toMatchObject({paidStatus: 'partial', amountPaid: 900});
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
