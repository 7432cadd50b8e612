import {Platform} from 'react-native';
import type {
  CalendarEventReadable,
  CalendarEventWritable,
} from 'react-native-calendar-events';
import {type Day, dayOf, plusDays} from '../logbook/days';
import {localNoonOn} from './localNoon';

// The library reads `endTimeZone`, though its types leave it out.
type EventTimes = CalendarEventWritable & {endTimeZone?: string};

// "Ring the consulate [Dittybox 3f2a]" gives "3f2a".
const MARKER = /\[Dittybox ([^\]]+)\]/;

export const markingFor = (
  documentId: string,
): Partial<CalendarEventWritable> => {
  const marker = `[Dittybox ${documentId}]`;
  return Platform.OS === 'ios' ? {notes: marker} : {description: marker};
};

export const markedDocumentId = (
  event: CalendarEventReadable,
): string | undefined =>
  MARKER.exec(event.notes ?? event.description ?? '')?.[1];

/** An imported document's id may have been written in upper case. */
export const isMarked = (
  event: CalendarEventReadable,
  documentId: string,
): boolean =>
  markedDocumentId(event)?.toLowerCase() === documentId.toLowerCase();

export const utcMidnightOn = (day: Day): string => `${day}T00:00:00.000Z`;

// iOS reads an all-day event's dates in the local zone, and Android in UTC.
export const allDayOn = (day: Day): EventTimes => {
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

export const dayOfEvent = ({allDay, startDate}: CalendarEventReadable): Day =>
  allDay && Platform.OS === 'android'
    ? startDate.split('T')[0]
    : dayOf(new Date(startDate));
