import {Platform} from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import {calendar} from './calendar';

jest.mock('react-native-calendar-events', () => ({
  checkPermissions: jest.fn(),
  findCalendars: jest.fn(),
  findEventById: jest.fn(),
  fetchAllEvents: jest.fn(),
  saveEvent: jest.fn(),
  removeEvent: jest.fn(),
}));

const work = {
  id: '2',
  title: 'Work',
  source: 'Ship',
  allowsModifications: true,
};
const home = {...work, id: '3', title: 'Home', isPrimary: true};
const holidays = {...work, id: '1', allowsModifications: false};

const expiry = {
  documentId: 'doc',
  calendarId: '3',
  title: 'Passport',
  day: '2027-12-31',
};

const anEvent = overrides => ({
  id: '7',
  description: '[Dittybox doc]',
  calendar: home,
  ...overrides,
});

const saved = () => CalendarEvents.saveEvent.mock.lastCall[1];
const removedIds = () => CalendarEvents.removeEvent.mock.calls.flat();

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
  CalendarEvents.findCalendars.mockResolvedValue([holidays, work, home]);
  CalendarEvents.findEventById.mockResolvedValue(null);
  CalendarEvents.fetchAllEvents.mockResolvedValue([]);
  CalendarEvents.saveEvent.mockImplementation(async (_, {id}) => id ?? 'new');
  CalendarEvents.removeEvent.mockResolvedValue(true);
});

it.each([
  ['authorized', 'granted'],
  ['undetermined', 'undecided'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('takes the permission %s for %s', async (status, permission) => {
  CalendarEvents.checkPermissions.mockResolvedValue(status);

  expect(await calendar.permission()).toBe(permission);
});

it('lists the writable calendars, the main one first', async () => {
  expect(await calendar.writableCalendars()).toEqual([
    {id: '3', title: 'Home', account: 'Ship'},
    {id: '2', title: 'Work', account: 'Ship'},
  ]);
});

describe('saving', () => {
  it('makes a marked event between two UTC midnights on Android', async () => {
    await calendar.save(expiry);

    expect(CalendarEvents.saveEvent).toHaveBeenCalledWith('Passport', {
      calendarId: '3',
      description: '[Dittybox doc]',
      allDay: true,
      startDate: '2027-12-31T00:00:00.000Z',
      endDate: '2028-01-01T00:00:00.000Z',
      timeZone: 'UTC',
      endTimeZone: 'UTC',
    });
  });

  it('makes a marked event at local noon, with no zone, on iOS', async () => {
    Platform.OS = 'ios';
    const noon = new Date(2027, 11, 31, 12).toISOString();

    await calendar.save(expiry);

    expect(saved()).toEqual({
      calendarId: '3',
      notes: '[Dittybox doc]',
      allDay: true,
      startDate: noon,
      endDate: noon,
    });
  });

  it.each(['1', 'gone'])('refuses the calendar "%s"', async calendarId => {
    await expect(calendar.save({...expiry, calendarId})).rejects.toThrow(
      'cannot be written',
    );
  });

  it('changes the known event', async () => {
    CalendarEvents.findEventById.mockResolvedValue(anEvent());
    CalendarEvents.fetchAllEvents.mockResolvedValue([anEvent()]);

    expect(await calendar.save(expiry, '7')).toBe('7');
    expect(removedIds()).toEqual([]);
  });

  it("keeps what the user has added to the event's notes", async () => {
    CalendarEvents.findEventById.mockResolvedValue(
      anEvent({description: 'Ring the consulate [Dittybox doc]'}),
    );

    await calendar.save(expiry, '7');

    expect(saved()).not.toHaveProperty('description');
  });

  it('makes the event again when the user has deleted it', async () => {
    expect(await calendar.save(expiry, '7')).toBe('new');
  });

  it("leaves alone a stranger's event under the known id", async () => {
    CalendarEvents.findEventById.mockResolvedValue(
      anEvent({description: null}),
    );

    expect(await calendar.save(expiry, '7')).toBe('new');
    expect(removedIds()).toEqual([]);
  });

  it('takes over the event that another device left on that day', async () => {
    CalendarEvents.fetchAllEvents.mockResolvedValue([
      {id: '8', notes: '[Dittybox doc2]', calendar: home},
      {id: '9', notes: '[Dittybox doc]', calendar: home},
    ]);

    expect(await calendar.save(expiry)).toBe('9');
  });

  it('searches that day as every time zone has it', async () => {
    await calendar.save(expiry);

    expect(CalendarEvents.fetchAllEvents).toHaveBeenCalledWith(
      '2027-12-30T00:00:00.000Z',
      '2028-01-02T00:00:00.000Z',
      [],
    );
  });

  it('removes a double', async () => {
    CalendarEvents.findEventById.mockResolvedValue(anEvent());
    CalendarEvents.fetchAllEvents.mockResolvedValue([anEvent({id: '8'})]);

    await calendar.save(expiry, '7');

    expect(removedIds()).toEqual(['8']);
  });

  it('moves the event to a newly chosen calendar', async () => {
    CalendarEvents.findEventById.mockResolvedValue(anEvent({calendar: work}));

    expect(await calendar.save(expiry, '7')).toBe('new');
    expect(removedIds()).toEqual(['7']);
  });

  it('keeps the old event when the move fails', async () => {
    CalendarEvents.findEventById.mockResolvedValue(anEvent({calendar: work}));
    CalendarEvents.saveEvent.mockRejectedValue(new Error('Refused'));

    await expect(calendar.save(expiry, '7')).rejects.toThrow('Refused');
    expect(removedIds()).toEqual([]);
  });
});

describe('removing', () => {
  it("removes the document's event", async () => {
    CalendarEvents.findEventById.mockResolvedValue(anEvent());

    await calendar.remove('7', 'doc');

    expect(removedIds()).toEqual(['7']);
  });

  it('knows the marker in any letter case', async () => {
    CalendarEvents.findEventById.mockResolvedValue(
      anEvent({description: '[Dittybox DOC]'}),
    );

    await calendar.remove('7', 'doc');

    expect(removedIds()).toEqual(['7']);
  });

  it("leaves alone another document's event", async () => {
    CalendarEvents.findEventById.mockResolvedValue(anEvent());

    await calendar.remove('7', 'other');

    expect(removedIds()).toEqual([]);
  });

  it('accepts that the event is gone', async () => {
    await expect(calendar.remove('7', 'doc')).resolves.toBeUndefined();
  });

  it('rejects when Android gives false', async () => {
    CalendarEvents.findEventById.mockResolvedValue(anEvent());
    CalendarEvents.removeEvent.mockResolvedValue(false);

    await expect(calendar.remove('7', 'doc')).rejects.toThrow('did not remove');
  });
});
