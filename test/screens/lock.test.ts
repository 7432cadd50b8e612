import {fireEvent, screen} from '@testing-library/react-native';
import {aDocument, aLogbook, anAttachment, aRule} from '../builders';
import {createFakes, held, storedLogbook} from '../fakes';
import {
  control,
  field,
  happen,
  launch,
  launchOn,
  openTab,
  shown,
  stayAway,
  tap,
  toggle,
  type,
} from '../launch';
import {SECOND} from '../openStore';

const passport = aDocument({title: 'Polish passport', number: 'ZS1'});
const rule = aRule({documentId: passport.id});
const notificationId = `${rule.id}:2027-01-07`;
const logbook = aLogbook({
  documents: [passport],
  reminderRules: [rule],
  attachments: [anAttachment({documentId: passport.id})],
});

let fakes;

const answerPrompts = answer => (fakes.authenticator.state.answer = answer);

// Queries skip whatever is hidden from a screen reader, on every mounted screen.
const isDataExposed = () => screen.queryAllByText('Polish passport').length > 0;

beforeEach(() => {
  fakes = createFakes({logbook, device: {lockEnabled: true}});
});

describe('at launch', () => {
  it('hides all data from sight while the prompt is open', async () => {
    answerPrompts(held().promise);

    await launchOn(fakes);

    expect(
      screen.getByText('Polish passport', {includeHiddenElements: true}),
    ).not.toBeVisible();
  });

  it.each(['failed', 'cancelled', 'noPasscode'])(
    'stays locked when the check ends as %s',
    async answer => {
      answerPrompts(answer);

      await launchOn(fakes);

      expect(isDataExposed()).toBe(false);
    },
  );

  it('opens Home at a successful Retry', async () => {
    answerPrompts('failed');
    await launchOn(fakes);
    answerPrompts('passed');

    await tap('Retry');

    expect(control('button', 'Polish passport')).toBeVisible();
  });

  it('opens a tapped notification’s document once unlocked', async () => {
    answerPrompts('cancelled');
    fakes.notifier.tap(notificationId);
    await launchOn(fakes);
    answerPrompts('passed');

    await tap('Retry');

    expect(shown().getByLabelText('Number, ZS1')).toBeVisible();
  });

  it('keeps the app out of the app switcher', async () => {
    await launchOn(fakes);

    expect(fakes.authenticator.state.hiddenFromSwitcher).toBe(true);
  });
});

describe('once unlocked', () => {
  beforeEach(async () => {
    await launchOn(fakes);
    answerPrompts('cancelled');
  });

  it('does not lock after 60 s away', async () => {
    await stayAway(fakes, 60 * SECOND);

    expect(isDataExposed()).toBe(true);
  });

  it('locks after 61 s away', async () => {
    await stayAway(fakes, 61 * SECOND);

    expect(isDataExposed()).toBe(false);
  });

  it('locks when the clock was set back', async () => {
    await stayAway(fakes, -SECOND);

    expect(isDataExposed()).toBe(false);
  });

  it('hides the data already in the background', async () => {
    await happen(fakes.system.goToBackground);

    expect(isDataExposed()).toBe(false);
  });

  it('is not opened by a notification', async () => {
    await stayAway(fakes, 61 * SECOND);

    await happen(() => fakes.notifier.tap(notificationId));

    expect(isDataExposed()).toBe(false);
  });

  it('covers a full-screen scan', async () => {
    await tap('Polish passport');
    await tap('Page 1');

    await stayAway(fakes, 61 * SECOND);

    expect(screen.queryAllByTestId('page-image')).toEqual([]);
  });

  it('gives an open draft back intact', async () => {
    await tap('Add');
    await type('Title', 'Half typed');
    await stayAway(fakes, 61 * SECOND);
    answerPrompts('passed');

    await tap('Retry');

    expect(field('Title')).toHaveDisplayValue('Half typed');
  });

  it('closes an open date picker', async () => {
    await tap('Add');
    await tap('Choose a date: Expiry date');

    await stayAway(fakes, 61 * SECOND);

    expect(
      screen.queryByTestId('date-picker', {includeHiddenElements: true}),
    ).toBeNull();
  });

  it('ignores a deletion that is confirmed over the lock', async () => {
    const {promise, release} = held();
    fakes.dialogs.state.answer = promise;
    await tap('Polish passport');
    await tap('Delete');
    await stayAway(fakes, 61 * SECOND);

    await happen(() => release(true));

    expect(storedLogbook(fakes).documents).toEqual([passport]);
  });

  it('ignores the buttons of a top bar, which the lock cannot cover', async () => {
    await tap('Polish passport');
    await tap('Edit');
    await type('Title', 'Half typed');
    const save = control('button', 'Save');
    await stayAway(fakes, 61 * SECOND);

    await happen(() => fireEvent.press(save));

    expect(storedLogbook(fakes).documents).toEqual([passport]);
  });

  it('starts no second prompt while one is open', async () => {
    Object.assign(fakes.authenticator.state, {
      prompts: 0,
      answer: held().promise,
    });

    await stayAway(fakes, 61 * SECOND);
    await stayAway(fakes, 61 * SECOND);

    expect(fakes.authenticator.state.prompts).toBe(1);
  });

  it('cannot be turned off without a successful check', async () => {
    await openTab('Settings');

    await toggle('App lock');

    expect(control('switch', 'App lock')).toBeChecked();
  });
});

it('cannot be turned on where the device has no passcode', async () => {
  fakes = await launch();
  answerPrompts('noPasscode');
  await openTab('Settings');

  await toggle('App lock');

  expect(control('switch', 'App lock')).not.toBeChecked();
  expect(shown().getByText(/Set a passcode/)).toBeVisible();
});
