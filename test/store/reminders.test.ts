import {plusDays} from '../../logbook/days';
import {changeDocument, deleteDocument} from '../../store/documents';
import {enterForeground} from '../../store/lifecycle';
import {changeProfile} from '../../store/profile';
import {aDocument, aLogbook, aRule, times} from '../builders';
import {DAY, HOUR, openStore, openStoreOn} from '../openStore';

const passport = aDocument({
  title: 'Passport',
  number: 'ZS0000177',
  expiryDate: '2027-06-30',
});

const openWith = (documents, daysBefore) => {
  const reminderRules = documents.flatMap(({id}) =>
    daysBefore.map(days => aRule({documentId: id, daysBefore: days})),
  );
  return openStore({logbook: aLogbook({documents, reminderRules})});
};

const fireTimes = app =>
  app.notifier.scheduled().map(({fireAt}) => fireAt.toISOString());

it('names the title and the expiry, and not the number', async () => {
  const app = await openWith([passport], [30]);

  expect(app.notifier.scheduled()).toMatchObject([
    {title: 'Passport', body: 'Expires in 30 days, on 30 Jun 2027.'},
  ]);
});

it('moves every reminder when the expiry date is edited', async () => {
  const app = await openWith([passport], [30, 7]);

  await app.run(changeDocument(passport, {expiryDate: '2028-01-31'}));

  expect(fireTimes(app)).toEqual([
    '2028-01-01T09:00:00.000Z',
    '2028-01-24T09:00:00.000Z',
  ]);
});

it('cancels the reminders of a deleted document', async () => {
  const app = await openWith([passport], [30, 7]);

  await app.run(deleteDocument(passport.id));

  expect(fireTimes(app)).toEqual([]);
});

it('does not cancel a reminder that is due but may not have been shown yet', async () => {
  const app = await openWith([{...passport, expiryDate: '2027-01-08'}], [0]);

  // Unlike a move, this passes the time without delivering, as a late alarm does.
  app.clock.state.offset = DAY;
  await app.run(enterForeground());

  expect(fireTimes(app)).toEqual(['2027-01-08T09:00:00.000Z']);
});

describe('a reminder for 09:00 on 8 January', () => {
  let app;

  beforeEach(async () => {
    app = await openWith([{...passport, expiryDate: '2027-02-07'}], [30]);
  });

  it('comes once when the ship’s clock is set back across it', async () => {
    await app.stayAway(21.5 * HOUR);

    await app.stayAway(-HOUR);
    await app.stayAway(2 * HOUR);

    expect(app.notifier.delivered).toHaveLength(1);
  });

  it('comes once when the app is next launched a zone further west', async () => {
    app.clock.move(21.5 * HOUR);

    setTimeZone('Atlantic/Azores');
    const relaunched = await openStoreOn(app);
    await relaunched.stayAway(2 * HOUR);

    expect(app.notifier.delivered).toHaveLength(1);
  });

  it('still comes when the date line takes that day away', async () => {
    setTimeZone('Etc/GMT+12');
    await app.stayAway();
    await app.stayAway(22 * HOUR);

    setTimeZone('Etc/GMT-12');
    await app.stayAway(3 * HOUR);
    await app.stayAway(9 * HOUR);

    expect(app.notifier.delivered).toHaveLength(1);
  });
});

it('delivers one notification for a document saved five days before its expiry', async () => {
  const app = await openWith(
    [{...passport, expiryDate: '2027-01-12'}],
    [90, 30, 7],
  );

  await app.stayAway(5 * DAY);

  expect(app.notifier.delivered).toMatchObject([
    {body: 'Expires today, 12 Jan 2027.'},
  ]);
});

it('moves to the new 09:00 after a change of zone', async () => {
  const app = await openWith([passport], [0]);

  setTimeZone('Asia/Singapore');
  await app.stayAway();

  expect(fireTimes(app)).toEqual(['2027-06-30T01:00:00.000Z']);
});

it('rewords the reminders when the language changes', async () => {
  const app = await openWith([passport], [30]);

  await app.run(changeProfile({language: 'de'}));

  expect(app.notifier.scheduled()[0].body).toContain('30 Tagen');
});

it('arms the others when the phone refuses one', async () => {
  const app = await openWith([passport], [30, 7]);
  await Promise.all(
    (await app.notifier.scheduledIds()).map(app.notifier.cancel),
  );
  jest
    .spyOn(app.notifier, 'schedule')
    .mockRejectedValueOnce(new Error('refused'));

  await app.stayAway();

  expect(fireTimes(app)).toEqual(['2027-06-23T09:00:00.000Z']);
});

describe('45 documents with three rules', () => {
  // A hundred days apart, so each has had its three before the next one starts.
  const documents = times(45, index =>
    aDocument({
      title: `No. ${index + 1}`,
      expiryDate: plusDays('2027-06-01', index * 100),
    }),
  );
  const titles = app => app.notifier.scheduled().map(({title}) => title);

  it('arm the soonest 49 and the notice', async () => {
    const app = await openWith(documents, [90, 30, 7]);

    expect(titles(app).slice(47)).toEqual([
      'No. 16',
      'No. 17',
      'Open Dittybox',
    ]);
  });

  it('get the notice at the time of the first reminder left out', async () => {
    const app = await openWith(documents, [90, 30, 7]);

    expect(fireTimes(app)[49]).toBe('2031-09-18T09:00:00.000Z');
  });

  it('have later reminders armed once earlier ones have passed', async () => {
    const app = await openWith(documents, [90, 30, 7]);

    await app.stayAway(145 * DAY);

    expect(titles(app).slice(47)).toEqual([
      'No. 17',
      'No. 18',
      'Open Dittybox',
    ]);
  });
});
