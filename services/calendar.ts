import type {Day} from '../logbook/days';
import type {Permission} from './system';

export interface WritableCalendar {
  id: string;
  title: string;
  account: string;
}

export interface ExpiryEvent {
  documentId: string;
  calendarId: string;
  title: string;
  day: Day;
}

/** An event is changed or removed only if it is marked as that document's. */
export interface Calendar {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** The system's main calendar comes first. */
  writableCalendars(): Promise<WritableCalendar[]>;
  /**
   * Leaves exactly one all-day event for the document and resolves with its
   * id: the known one changed or moved, one found on that day, or a new one.
   */
  save(event: ExpiryEvent, knownEventId?: string): Promise<string>;
  /** The marked events between two days, an earlier installation's among them. */
  findEvents(from: Day, to: Day): Promise<(ExpiryEvent & {id: string})[]>;
  /** Accepts that the event is gone already. */
  remove(eventId: string, documentId: string): Promise<void>;
}
