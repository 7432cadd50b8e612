import {control, launch, shown, tap, type} from '../launch';
import {openFirstContractForm, saveContract} from '../steps';

beforeEach(async () => {
  await launch();
  await openFirstContractForm();
});

it('check 5: contracts of 1–31 Jan and 20 Jan–10 Feb total 41 sea days', async () => {
  await saveContract({signOn: '2026-01-01', signOff: '2026-01-31'});
  await tap('Add contract');
  await saveContract({signOn: '2026-01-20', signOff: '2026-02-10'});

  expect(shown().getByLabelText('Total sea days, 41')).toBeVisible();
});

it('check 6: IMO 9074728 raises the check-digit warning', async () => {
  await type('IMO number', '9074728');

  expect(shown().getByText(/The check digit does not match/)).toBeVisible();
});

it('check 7: 30 days into a contract planned for 120, the bar shows 25 %', async () => {
  await saveContract({signOn: '2026-12-08', plannedEnd: '2027-04-07'});

  expect(control('progressbar', 'Progress')).toHaveAccessibilityValue({
    now: 25,
  });
  expect(shown().getByText(/25 %/)).toBeVisible();
});
