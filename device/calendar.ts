import CalendarEvents, {
  type AuthorizationStatus,
  type CalendarEventReadable,
} from 'react-native-calendar-events';
import {type Day, daysBetween, plusDays} from '../logbook/days';
import type {
  Calendar,
  ExpiryEvent,
  WritableCalendar,
} from '../services/calendar';
import type {Permission} from '../services/system';
import {
  allDayOn,
  dayOfEvent,
  isMarked,
  markedDocumentId,
  markingFor,
  utcMidnightOn,
} from './calendarEvents';

type FoundEvent = ExpiryEvent & {id: string};

// iOS silently cuts a query short at four years.
const DAYS_PER_QUERY = 3 * 365;

const permissions: Record<AuthorizationStatus, Permission> = {
  authorized: 'granted',
  undetermined: 'undecided',
  denied: 'denied',
  restricted: 'denied',
};

// Android's ids are row numbers: on a restored phone, another event's.
const markedEvent = async (
  eventId: string,
  documentId: string,
): Promise<CalendarEventReadable | undefined> => {
  const event = await CalendarEvents.findEventById(eventId);
  return event && isMarked(event, documentId) ? event : undefined;
};

// A day to either side covers every time zone.
const eventsAround = (
  from: Day,
  to: Day,
  calendarIds: string[] = [],
): Promise<CalendarEventReadable[]> =>
  CalendarEvents.fetchAllEvents(
    utcMidnightOn(plusDays(from, -1)),
    utcMidnightOn(plusDays(to, 2)),
    calendarIds,
  );

/** Also those that another device or an earlier installation has left. */
const existingEvents = async (
  {documentId, day}: ExpiryEvent,
  knownEventId: string | undefined,
): Promise<CalendarEventReadable[]> => {
  const known = knownEventId && (await markedEvent(knownEventId, documentId));
  const nearby = await eventsAround(day, day);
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

const asFoundEvent = (event: CalendarEventReadable): FoundEvent | undefined => {
  const documentId = markedDocumentId(event);
  if (!documentId || !event.calendar) {
    return undefined;
  }
  return {
    id: event.id,
    documentId,
    calendarId: event.calendar.id,
    title: event.title,
    day: dayOfEvent(event),
  };
};

const findEvents = async (from: Day, to: Day): Promise<FoundEvent[]> => {
  // Leaves out years of holidays and birthdays, which hold no event of ours.
  const calendarIds = (await writableCalendars()).map(({id}) => id);
  const lastOffset = daysBetween(from, to);
  const found = new Map<string, FoundEvent>();
  for (let offset = 0; offset <= lastOffset; offset += DAYS_PER_QUERY) {
    const events = await eventsAround(
      plusDays(from, offset),
      plusDays(from, Math.min(offset + DAYS_PER_QUERY, lastOffset)),
      calendarIds,
    );
    for (const event of events.map(asFoundEvent)) {
      if (event && from <= event.day && event.day <= to) {
        found.set(event.id, event);
      }
    }
  }
  return [...found.values()];
};

export const calendar: Calendar = {
  permission: async (): Promise<Permission> =>
    permissions[await CalendarEvents.checkPermissions()],
  requestPermission: async (): Promise<Permission> =>
    permissions[await CalendarEvents.requestPermissions()],
  writableCalendars,
  save,
  findEvents,
  remove: async (eventId: string, documentId: string): Promise<void> => {
    const event = await markedEvent(eventId, documentId);
    if (event) {
      await removeEvent(event);
    }
  },
};
