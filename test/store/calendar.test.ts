import {addToCalendar, removeFromCalendar} from '../../store/calendar/events';
import {calendarChosen} from '../../store/device';
import {
  addDocument,
  changeDocument,
  deleteDocument,
  setArchived,
} from '../../store/documents';
import {selectDocument} from '../../store/logbook';
import {backupOf, importFile} from '../backups';
import {aDocument, aLogbook} from '../builders';
import {createFakes} from '../fakes';
import {openStore, openStoreOn, settle} from '../openStore';

const visa = aDocument({title: 'Visa', expiryDate: '2028-03-12'});

let app;

const events = () => Object.values(app.calendar.state.events);
const edit = fields => app.run(changeDocument(visa, fields));
const renewUntil = expiryDate =>
  app.run(addDocument({...visa, expiryDate}, [], visa.id));

beforeEach(async () => {
  app = await openStore({logbook: aLogbook({documents: [visa]})});
  await app.run(addToCalendar(visa.id));
});

it('never doubles an event', async () => {
  await app.run(addToCalendar(visa.id));

  expect(events()).toHaveLength(1);
});

it('follows a change of title', async () => {
  await edit({title: 'US Visa'});

  expect(events()).toMatchObject([{title: 'US Visa'}]);
});

it('follows a change of expiry', async () => {
  await edit({expiryDate: '2029-01-01'});

  expect(events()).toMatchObject([{day: '2029-01-01'}]);
});

it('follows the choice of calendar', async () => {
  await app.run(calendarChosen('work'));

  expect(events()).toMatchObject([{calendarId: 'work'}]);
});

it('passes to the document’s renewal', async () => {
  await renewUntil('2033-03-12');

  expect(events()).toMatchObject([{day: '2033-03-12'}]);
});

it('passes to a renewal whose date is added later', async () => {
  const renewal = app.select(selectDocument, await renewUntil(undefined));

  await app.run(changeDocument(renewal, {expiryDate: '2033-03-12'}));

  expect(events()).toMatchObject([{day: '2033-03-12'}]);
});

describe('after a renewal is undone', () => {
  beforeEach(async () => {
    await app.run(deleteDocument(await renewUntil('2033-03-12')));
    await app.run(setArchived(visa.id, false));
  });

  it('returns to the old document', () => {
    expect(events()).toMatchObject([{day: '2028-03-12'}]);
  });

  it('passes to the renewal that is made in its place', async () => {
    await renewUntil('2034-03-12');

    expect(events()).toMatchObject([{day: '2034-03-12'}]);
  });
});

it('returns when the document is brought back from the archive', async () => {
  await app.run(setArchived(visa.id, true));

  await app.run(setArchived(visa.id, false));

  expect(events()).toMatchObject([{day: '2028-03-12'}]);
});

it('does not pass to a renewal once the user has removed it', async () => {
  await app.run(removeFromCalendar(visa.id));

  await renewUntil('2033-03-12');

  expect(events()).toEqual([]);
});

it.each([
  ['is deleted', () => app.run(deleteDocument(visa.id))],
  ['is archived', () => app.run(setArchived(visa.id, true))],
  ['loses its expiry date', () => edit({expiryDate: undefined})],
  [
    'is not in a restored backup',
    async () => importFile(app, await backupOf({}), 'replace'),
  ],
])('goes when the document %s', async (_how, remove) => {
  await remove();

  expect(events()).toEqual([]);
});

it('puts back an event that is gone, at the next launch', async () => {
  app.calendar.state.events = {};

  await openStoreOn(app);

  expect(events()).toMatchObject([{title: 'Visa'}]);
});

it('catches up once access is given back', async () => {
  app.calendar.state.permission = 'denied';
  await app.run(deleteDocument(visa.id));

  app.calendar.state.permission = 'granted';
  await app.stayAway();

  expect(events()).toEqual([]);
});

it('says so when no calendar takes events', async () => {
  await app.run(removeFromCalendar(visa.id));
  app.calendar.state.calendars = [];

  await expect(app.run(addToCalendar(visa.id))).rejects.toThrow(
    'This device has no calendar that takes new events.',
  );
});

it('makes a change that the calendar refused on the next return', async () => {
  app.calendar.state.writes = 'fail';
  await edit({expiryDate: '2029-01-01'});

  app.calendar.state.writes = 'succeed';
  await app.stayAway();

  expect(events()).toMatchObject([{day: '2029-01-01'}]);
});

describe('after a reinstall and a restore', () => {
  const allowAccess = () => {
    app.calendar.state.permission = 'granted';
    return app.stayAway();
  };

  beforeEach(async () => {
    const {calendar} = app;
    calendar.state.permission = 'undecided';
    app = await openStoreOn({...createFakes(), calendar});
    await importFile(app, await backupOf({documents: [visa]}), 'replace');
  });

  it('moves the old event with the expiry date', async () => {
    await allowAccess();

    await edit({expiryDate: '2029-01-01'});

    expect(events()).toMatchObject([{day: '2029-01-01'}]);
  });

  it('removes the old event of a document that was deleted before access was given', async () => {
    await app.run(deleteDocument(visa.id));

    await allowAccess();

    expect(events()).toEqual([]);
  });

  it('moves the old event when its document is edited and then added again', async () => {
    const {findEvents} = app.calendar;
    // A phone takes longer to search twenty years than to save one event.
    app.calendar.findEvents = (...days) =>
      new Promise(resolve => setTimeout(resolve, 100, findEvents(...days)));
    await edit({expiryDate: '2029-01-01'});

    app.store.dispatch(addToCalendar(visa.id));
    await settle();

    expect(events()).toMatchObject([{day: '2029-01-01'}]);
  });
});
