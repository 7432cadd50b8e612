import {aDocument, aRule} from '../builders';
import {
  control,
  hasControl,
  launch,
  shown,
  stayAway,
  tap,
  type,
} from '../launch';

const visa = aDocument({title: 'Visa', expiryDate: '2027-06-30'});

let fakes;

beforeEach(async () => {
  fakes = await launch(
    {
      documents: [visa],
      reminderRules: [aRule({documentId: visa.id, daysBefore: 30})],
    },
    {pro: 'active'},
  );
  await tap('Visa');
});

const addRule = async days => {
  await tap('Add reminder');
  await type('Days before expiry', days);
  await tap('Add');
};

it('arms a rule that is added', async () => {
  await addRule('14');

  expect(fakes.notifier.scheduled().at(-1).fireAt).toEqual(
    new Date('2027-06-16T09:00'),
  );
});

it('rejects a rule that the document already has', async () => {
  await addRule(' 030');

  expect(shown().getByRole('alert')).toHaveTextContent(
    'There is already a reminder on that day.',
  );
});

it('cancels a rule that is removed', async () => {
  await tap('Remove reminder: 30 days before');

  expect(fakes.notifier.scheduled()).toEqual([]);
});

it('deletes the document once that is confirmed', async () => {
  await tap('Delete');

  expect(shown().getByText('No documents yet')).toBeVisible();
});

it('keeps the document when deleting is not confirmed', async () => {
  fakes.dialogs.state.answer = false;

  await tap('Delete');

  expect(control('button', 'Edit')).toBeVisible();
});

it('takes its event out of the calendar again', async () => {
  await tap('Add to calendar');

  await tap('Remove from calendar');

  expect(fakes.calendar.state.events).toEqual({});
});

it('has an explanation in place of the calendar action when access is denied', async () => {
  fakes.calendar.state.permission = 'denied';

  await stayAway(fakes, 0);

  expect(hasControl('button', 'Add to calendar')).toBe(false);
  expect(shown().getByText(/Calendar access is off/)).toBeVisible();
});

it('shows that the calendar refused a new expiry date', async () => {
  await tap('Add to calendar');
  fakes.calendar.state.writes = 'fail';

  await tap('Edit');
  await type('Expiry date', '30.6.29');
  await tap('Save');

  expect(shown().getByText(/Your calendar could not be updated/)).toBeVisible();
});

it('shows on the list that the calendar kept a deleted document’s event', async () => {
  await tap('Add to calendar');
  fakes.calendar.state.writes = 'fail';

  await tap('Delete');

  expect(shown().getByText(/Your calendar could not be updated/)).toBeVisible();
});
