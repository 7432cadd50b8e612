import {Alert} from 'react-native';
import {dialogs} from './dialogs';

const alert = jest.spyOn(Alert, 'alert').mockImplementation();

const notice = {title: 'Delete?', message: 'For good', dismissLabel: 'Keep'};
const question = {...notice, confirmLabel: 'Delete', destructive: true};

const button = text => alert.mock.lastCall[2].find(each => each.text === text);
const pressBack = () => alert.mock.lastCall[3].onDismiss();

it.each([
  ['Delete', true],
  ['Keep', false],
])('takes %s for %s', async (label, expected) => {
  const answer = dialogs.ask(question);

  button(label).onPress();

  expect(await answer).toBe(expected);
});

it("takes Android's Back for a no", async () => {
  const answer = dialogs.ask(question);

  pressBack();

  expect(await answer).toBe(false);
});

it('marks a destructive choice', () => {
  dialogs.ask(question);

  expect(button('Delete').style).toBe('destructive');
});

it("ends a notice on Android's Back too", async () => {
  const told = dialogs.tell(notice);

  pressBack();

  await expect(told).resolves.toBeUndefined();
});
