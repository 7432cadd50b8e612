import {aContract} from '../builders';
import {storedLogbook} from '../fakes';
import {choose, control, launch, openTab, shown, tap, type} from '../launch';
import {openFirstContractForm, saveContract} from '../steps';

const TEN_DAYS = {signOn: '2026-06-01', signOff: '2026-06-10'};

let fakes;

const saved = () => storedLogbook(fakes).contracts[0];

describe('a new contract', () => {
  beforeEach(async () => {
    fakes = await launch();
    await openFirstContractForm();
  });

  it('reads a wage with a space and a decimal comma', async () => {
    await type('Monthly wage', '4 250,50');

    await saveContract(TEN_DAYS);

    expect(saved().monthlyWage).toBe(4250.5);
  });

  it.each([
    ['about 4k', 'Enter a number, in digits only.'],
    ['4,2500', 'Use at most 2 decimal places.'],
  ])('says what is wrong with the wage "%s"', async (typed, error) => {
    await type('Monthly wage', typed);

    await saveContract(TEN_DAYS);

    expect(shown().getByRole('alert')).toHaveTextContent(error);
  });

  it.each([
    ['By the day', 'Day rate', 'USD 4,500.00'],
    ['In total', 'Actual total', 'USD 450.00'],
  ])('takes pay that is stated "%s"', async (basis, label, total) => {
    await choose(basis);
    await type(label, '450');

    await saveContract(TEN_DAYS);

    expect(shown().getByLabelText(`Paid, ${total}`)).toBeVisible();
  });

  it('shows an amount paid with no wage in the totals', async () => {
    await choose('Partly paid');
    await type('Amount paid', '900');

    await saveContract(TEN_DAYS);

    expect(saved()).toMatchObject({paidStatus: 'partial', amountPaid: 900});
    expect(shown().getByLabelText('Paid, USD 900.00')).toBeVisible();
  });

  it.each(['', '0'])(
    'refuses "Partly paid" with the amount "%s"',
    async typed => {
      await choose('Partly paid');
      await type('Amount paid', typed);

      await saveContract(TEN_DAYS);

      expect(shown().getByRole('alert')).toHaveTextContent(
        'Enter how much has been paid.',
      );
    },
  );

  it('starts as paid when it has already ended', async () => {
    await saveContract(TEN_DAYS);

    expect(saved().paidStatus).toBe('paid');
  });

  it('starts as paid after it was first saved empty too', async () => {
    await tap('Save');

    await saveContract(TEN_DAYS);

    expect(saved().paidStatus).toBe('paid');
  });

  it('is unpaid again when its sign-off is corrected to one ahead', async () => {
    await type('Sign-off date', '10.6.26');

    await type('Sign-off date', '10.6.27');

    expect(control('radio', 'Unpaid')).toBeChecked();
  });

  it('stays unpaid once the user has said so', async () => {
    await choose('Unpaid');

    await saveContract(TEN_DAYS);

    expect(saved().paidStatus).toBe('unpaid');
  });
});

it('does not mark a saved contract as paid when it is signed off', async () => {
  fakes = await launch({contracts: [aContract({signOn: '2026-10-01'})]});
  await openTab('SeaTime');
  await tap('Baltic Petrel');

  await type('Sign-off date', '5.1.27');
  await tap('Save');

  expect(saved()).toMatchObject({signOff: '2027-01-05', paidStatus: 'unpaid'});
});
