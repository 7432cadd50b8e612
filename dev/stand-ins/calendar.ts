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
  };
  return {
    state,
    ...permitting(state),
    writableCalendars: async () => state.calendars,
    save: async (event, knownEventId) => {
      const id = knownEventId ?? String(++state.lastId);
      state.events[id] = event;
      return id;
    },
    remove: async eventId => {
      delete state.events[eventId];
    },
  };
};
