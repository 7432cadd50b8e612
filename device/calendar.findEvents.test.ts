import {Platform} from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import {calendar} from './calendar';

jest.mock('react-native-calendar-events', () => ({
  findCalendars: async () => [
    {id: 'holidays', allowsModifications: false},
    {id: 'home', allowsModifications: true},
  ],
  fetchAllEvents: jest.fn(),
}));

const FOUR_YEARS_MS = 4 * 365 * 24 * 60 * 60 * 1000;

const anEvent = overrides => ({
  id: '7',
  title: 'Passport',
  description: '[Dittybox doc]',
  calendar: {id: 'home'},
  allDay: true,
  startDate: '2027-03-12T00:00:00.000Z',
  ...overrides,
});

/** Searches a calendar that, like iOS's, looks no further than four years a query. */
const findAmong = (events, from = '2027-01-01', to = '2046-12-31') => {
  CalendarEvents.fetchAllEvents.mockImplementation(async (start, end) => {
    const first = Date.parse(start);
    const last = Math.min(Date.parse(end), first + FOUR_YEARS_MS);
    return events.filter(
      ({startDate}) =>
        first <= Date.parse(startDate) && Date.parse(startDate) < last,
    );
  });
  return calendar.findEvents(from, to);
};

beforeEach(() => {
  Platform.OS = 'android';
});

it("gives a marked event, with the document's id as it was written", async () => {
  const event = anEvent({description: 'Ring first [Dittybox 3F2A-b1] today'});

  expect(await findAmong([event])).toEqual([
    {
      id: '7',
      documentId: '3F2A-b1',
      calendarId: 'home',
      title: 'Passport',
      day: '2027-03-12',
    },
  ]);
});

it("leaves out the user's own events", async () => {
  expect(await findAmong([anEvent({description: null})])).toEqual([]);
});

it('searches only the calendars that can be written to', async () => {
  await findAmong([]);

  expect(CalendarEvents.fetchAllEvents.mock.lastCall[2]).toEqual(['home']);
});

it('finds an event on each day of twenty years, once', async () => {
  const events = Array.from({length: 7305}, (_, index) =>
    anEvent({
      id: String(index),
      startDate: new Date(Date.UTC(2027, 0, 1 + index)).toISOString(),
    }),
  );

  expect(await findAmong(events)).toHaveLength(7305);
});

it.each(['2027-03-11', '2027-03-13'])(
  'leaves out an event a day away from %s',
  async day => {
    expect(await findAmong([anEvent()], day, day)).toEqual([]);
  },
);

it.each([
  ['android', 'America/Los_Angeles', '2027-03-12T00:00:00.000Z'],
  ['ios', 'America/Los_Angeles', '2027-03-12T08:00:00.000Z'],
  ['ios', 'Asia/Manila', '2027-03-11T16:00:00.000Z'],
])('reads the day as %s stores it in %s', async (platform, zone, startDate) => {
  Platform.OS = platform;
  global.setTimeZone(zone);

  const found = await findAmong(
    [anEvent({startDate})],
    '2027-03-12',
    '2027-03-12',
  );

  expect(found).toMatchObject([{day: '2027-03-12'}]);
});
