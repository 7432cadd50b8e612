import {act, fireEvent} from '@testing-library/react-native';
import {aDocument, anAttachment, aRule, times} from '../builders';
import {storedLogbook} from '../fakes';
import {control, happen, hasControl, launch, sees, tap} from '../launch';
import {photographPage} from '../steps';

const visa = aDocument({title: 'Visa', expiryDate: '2028-06-30'});
const reminderRules = [90, 30, 7].map(daysBefore =>
  aRule({documentId: visa.id, daysBefore}),
);

const touch = (label, pageY) =>
  act(async () => {
    fireEvent.press(control('button', label), {
      nativeEvent: {pageX: 300, pageY},
    });
    await jest.advanceTimersByTimeAsync(180);
  });

/** Two taps 180 ms apart, the second on the control that has come under the finger. */
const doubleTap = async (first, second, distance = 5) => {
  await touch(first, 400);
  await touch(second, 400 + distance);
  await happen();
};

const openVisa = async records => {
  const fakes = await launch({documents: [visa], ...records}, {pro: 'active'});
  await tap('Visa');
  return fakes;
};

it('removes one rule', async () => {
  const {notifier} = await openVisa({reminderRules});

  await doubleTap(
    'Remove reminder: 90 days before',
    'Remove reminder: 30 days before',
  );

  expect(notifier.scheduled()).toHaveLength(2);
});

it('is not two quick taps in different places', async () => {
  const {notifier} = await openVisa({reminderRules});

  await doubleTap(
    'Remove reminder: 90 days before',
    'Remove reminder: 7 days before',
    52,
  );

  expect(notifier.scheduled()).toHaveLength(1);
});

it('removes one page', async () => {
  await openVisa({
    attachments: times(2, () => anAttachment({documentId: visa.id})),
  });
  await tap('Edit');

  await doubleTap('Remove page 1', 'Remove page 1');

  expect([
    hasControl('button', 'Page 1'),
    hasControl('button', 'Page 2'),
  ]).toEqual([true, false]);
});

it('does not undo "Add to calendar"', async () => {
  const {calendar} = await openVisa();

  await doubleTap('Add to calendar', 'Remove from calendar');

  expect(Object.values(calendar.state.events)).toHaveLength(1);
});

it('does not open Renew after "Bring back"', async () => {
  await launch({documents: [{...visa, archived: true}]});
  await tap('Archived (1)');
  await tap('Visa');

  await doubleTap('Bring back from the archive', 'Renew');

  expect(sees('Renew document')).toBe(false);
});

it('does not skip the form after "Use"', async () => {
  const fakes = await launch();
  await photographPage(fakes, ['Basic Safety Training', 'No. A-1001']);

  await doubleTap('Use', 'Save');

  expect(storedLogbook(fakes).documents).toEqual([]);
});
