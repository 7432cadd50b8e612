import type {
  Calendar,
  ExpiryEvent,
  WritableCalendar,
} from '../../services/calendar';
import type {Permission} from '../../services/system';
import {permitting} from './permission';

interface MemoryCalendar extends Calendar {
  state: {
    permission: Permission;
    calendars: WritableCalendar[];
    events: Record<string, ExpiryEvent>;
    lastId: number;
    writes: 'succeed' | 'fail';
  };
}

export const createCalendar = (): MemoryCalendar => {
  const state: MemoryCalendar['state'] = {
    permission: 'undecided',
    calendars: [
      {id: 'home', title: 'Home', account: 'On this device'},
      {id: 'work', title: 'Work', account: 'On this device'},
    ],
    events: {},
    lastId: 0,
    writes: 'succeed',
  };

  const eventsWithIds = (): (ExpiryEvent & {id: string})[] => {
    if (state.permission !== 'granted') {
      throw new Error('There is no access to the calendar');
    }
    return Object.entries(state.events).map(([id, event]) => ({...event, id}));
  };

  const markedToWrite = (documentId: string): string[] => {
    if (state.writes === 'fail') {
      throw new Error('The calendar refused the change');
    }
    return eventsWithIds().flatMap(event =>
      event.documentId === documentId ? [event.id] : [],
    );
  };

  return {
    state,
    ...permitting(state),
    writableCalendars: async () => state.calendars,
    findEvents: async (from, to) =>
      eventsWithIds().filter(({day}) => from <= day && day <= to),
    // As on a phone, an event is found by its id or on its day, and nowhere else.
    save: async (event, knownEventId) => {
      const found = markedToWrite(event.documentId).find(
        id => id === knownEventId || state.events[id].day === event.day,
      );
      const id = found ?? String(++state.lastId);
      state.events[id] = event;
      return id;
    },
    remove: async (eventId, documentId) => {
      if (markedToWrite(documentId).includes(eventId)) {
        delete state.events[eventId];
      }
    },
  };
};
