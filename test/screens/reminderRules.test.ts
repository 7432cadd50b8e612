import {aDocument, aRule} from '../builders';
import {alertsOn, launch, sees, stayAway, tap, type} from '../launch';
import {DAY} from '../openStore';

const PROMISE = /Reminders come at 09:00/;

const visa = aDocument({title: 'Visa', expiryDate: '2027-06-30'});
const reminderRules = [30, 7].map(daysBefore =>
  aRule({documentId: visa.id, daysBefore}),
);

let fakes;

const fireDays = () =>
  fakes.notifier
    .scheduled()
    .map(({fireAt}) => fireAt.toISOString().slice(0, 10));

beforeEach(async () => {
  fakes = await launch({documents: [visa], reminderRules});
  await tap('Visa');
});

describe('on the free tier', () => {
  it('asks before removing a rule that could not be added back', async () => {
    fakes.dialogs.state.answer = false;

    await tap('Remove reminder: 30 days before');

    expect(alertsOn(fakes)).toEqual(['Remove this reminder?']);
    expect(fireDays()).toEqual(['2027-05-31', '2027-06-23']);
  });

  it('does not ask again for the last rule, which could', async () => {
    await tap('Remove reminder: 30 days before');

    await tap('Remove reminder: 7 days before');

    expect(alertsOn(fakes)).toHaveLength(1);
  });

  it('changes a rule’s days in place', async () => {
    await tap('Change reminder: 30 days before');
    await type('Days before expiry', '60');

    await tap('Save');

    expect(fireDays()).toEqual(['2027-05-01', '2027-06-23']);
  });
});

describe('the promise of reminders', () => {
  it('is made while they are set', () => {
    expect(sees(PROMISE)).toBe(true);
  });

  it('gives way to a warning while notifications are refused', async () => {
    fakes.notifier.state.permission = 'denied';

    await stayAway(fakes, 0);

    expect([sees(PROMISE), sees(/^Notifications are off/)]).toEqual([
      false,
      true,
    ]);
  });

  it('gives way to an error when they could not be set', async () => {
    fakes.notifier.schedule = () => Promise.reject(new Error('No alarms'));

    await stayAway(fakes, 0);

    expect([sees(PROMISE), sees(/could not be set/)]).toEqual([false, true]);
  });

  it('names the expiry day once the rules have passed with the screen open', async () => {
    await stayAway(fakes, 170 * DAY);

    expect(sees(/one more comes on the expiry day/)).toBe(true);
  });
});
