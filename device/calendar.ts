import {Platform} from 'react-native';
import CalendarEvents, {
  type AuthorizationStatus,
  type CalendarEventReadable,
  type CalendarEventWritable,
} from 'react-native-calendar-events';
import {type Day, plusDays} from '../logbook/days';
import type {
  Calendar,
  ExpiryEvent,
  WritableCalendar,
} from '../services/calendar';
import type {Permission} from '../services/system';
import {localNoonOn} from './localNoon';

// The library reads `endTimeZone`, though its types leave it out.
type EventTimes = CalendarEventWritable & {endTimeZone?: string};

const permissions: Record<AuthorizationStatus, Permission> = {
  authorized: 'granted',
  undetermined: 'undecided',
  denied: 'denied',
  restricted: 'denied',
};

const markerOf = (documentId: string): string => `[Dittybox ${documentId}]`;

const markingFor = (documentId: string): Partial<CalendarEventWritable> =>
  Platform.OS === 'ios'
    ? {notes: markerOf(documentId)}
    : {description: markerOf(documentId)};

const isMarked = (event: CalendarEventReadable, documentId: string): boolean =>
  (event.notes ?? event.description ?? '').includes(markerOf(documentId));

const utcMidnightOn = (day: Day): string => `${day}T00:00:00.000Z`;

// iOS reads an all-day event's dates in the local zone, and Android in UTC.
const allDayOn = (day: Day): EventTimes => {
  if (Platform.OS === 'ios') {
    const noon = localNoonOn(day).toISOString();
    return {allDay: true, startDate: noon, endDate: noon};
  }
  return {
    allDay: true,
    startDate: utcMidnightOn(day),
    endDate: utcMidnightOn(plusDays(day, 1)),
    timeZone: 'UTC',
    endTimeZone: 'UTC',
  };
};

// Android's ids are row numbers: on a restored phone, another event's.
const markedEvent = async (
  eventId: string,
  documentId: string,
): Promise<CalendarEventReadable | undefined> => {
  const event = await CalendarEvents.findEventById(eventId);
  return event && isMarked(event, documentId) ? event : undefined;
};

/** Also those that another device or an earlier installation has left. */
const existingEvents = async (
  {documentId, day}: ExpiryEvent,
  knownEventId: string | undefined,
): Promise<CalendarEventReadable[]> => {
  const known = knownEventId && (await markedEvent(knownEventId, documentId));
  // A day to either side covers every time zone.
  const nearby = await CalendarEvents.fetchAllEvents(
    utcMidnightOn(plusDays(day, -1)),
    utcMidnightOn(plusDays(day, 2)),
  );
  const marked = nearby.filter(event => isMarked(event, documentId));
  return known ? [known, ...marked.filter(({id}) => id !== known.id)] : marked;
};

const removeEvent = async (event: CalendarEventReadable): Promise<void> => {
  // Android reports a failure as false.
  if (!(await CalendarEvents.removeEvent(event.id))) {
    throw new Error('The calendar did not remove the event');
  }
};

const writableCalendars = async (): Promise<WritableCalendar[]> =>
  (await CalendarEvents.findCalendars())
    .filter(({allowsModifications}) => allowsModifications)
    .sort((a, b) => (b.isPrimary ? 1 : 0) - (a.isPrimary ? 1 : 0))
    .map(({id, title, source}) => ({id, title, account: source}));

const save = async (
  event: ExpiryEvent,
  knownEventId?: string,
): Promise<string> => {
  const {calendarId} = event;
  // Given an unknown calendar, the library quietly writes to another.
  if (!(await writableCalendars()).some(({id}) => id === calendarId)) {
    throw new Error('The chosen calendar cannot be written to');
  }
  const existing = await existingEvents(event, knownEventId);
  // The library cannot move an event, so one in another calendar is replaced.
  const kept = existing.find(found => found.calendar?.id === calendarId);
  const eventId = await CalendarEvents.saveEvent(event.title, {
    ...(kept ? {id: kept.id} : markingFor(event.documentId)),
    ...allDayOn(event.day),
    calendarId,
  });
  const spares = existing.filter(
    found => found.id !== eventId && found.calendar?.allowsModifications,
  );
  await Promise.all(spares.map(removeEvent));
  return eventId;
};

export const calendar: Calendar = {
  permission: async (): Promise<Permission> =>
    permissions[await CalendarEvents.checkPermissions()],
  requestPermission: async (): Promise<Permission> =>
    permissions[await CalendarEvents.requestPermissions()],
  writableCalendars,
  save,
  remove: async (eventId: string, documentId: string): Promise<void> => {
    const event = await markedEvent(eventId, documentId);
    if (event) {
      await removeEvent(event);
    }
  },
};
