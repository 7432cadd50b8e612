import {addToCalendar} from '../../store/calendar/events';
import {
  addDocument,
  deleteDocument,
  editDocument,
  setArchived,
} from '../../store/documents';
import {backupOf, importFile} from '../backups';
import {aDocument, aLogbook} from '../builders';
import {openStore, openStoreOn} from '../openStore';

const visa = aDocument({title: 'Visa', expiryDate: '2028-03-12'});

let app;

const events = () => Object.values(app.calendar.state.events);
const edit = fields =>
  app.run(editDocument(visa, {...visa, ...fields}, [], []));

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
  await app.run(deviceChanged({calendarId: 'work'}));

  expect(events()).toMatchObject([{calendarId: 'work'}]);
});

it('passes to the document’s renewal', async () => {
  await app.run(addDocument({...visa, expiryDate: '2033-03-12'}, [], visa.id));

  expect(events()).toMatchObject([{day: '2033-03-12'}]);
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
  app.calendar.state.calendars = [];

  await expect(app.run(addToCalendar(visa.id))).rejects.toThrow(
    NoCalendarError,
  );
});
