import type {Document} from '../logbook/records/document';
import type {Calendar, WritableCalendar} from '../services/calendar';
import {
  type CalendarLink,
  calendarLinked,
  calendarUnlinked,
  deviceChanged,
  selectCalendarLink,
  selectDevice,
} from './device';
import {selectDocument, selectDocuments} from './logbook';
import {selectSession, sessionChanged} from './session';
import type {Reconciler, Thunk} from './types';

export class NoCalendarError extends Error {}

const writableCalendars = async (
  calendar: Calendar,
): Promise<WritableCalendar[]> => {
  const calendars = await calendar.writableCalendars();
  if (calendars.length === 0) {
    throw new NoCalendarError('No calendar takes new events');
  }
  return calendars;
};

/** Asks for access if need be. Resolves with nothing when it is refused. */
export const requestCalendars =
  (): Thunk<Promise<WritableCalendar[] | undefined>> =>
  async (dispatch, _getState, {calendar}) => {
    const calendarPermission = await calendar.requestPermission();
    dispatch(sessionChanged({calendarPermission}));
    return calendarPermission === 'granted'
      ? writableCalendars(calendar)
      : undefined;
  };

/** The calendar chosen in Settings or, failing that, the system's main one. */
const resolveCalendarId: Thunk<Promise<string>> = async (
  dispatch,
  getState,
  {calendar},
) => {
  const calendars = await writableCalendars(calendar);
  const chosen =
    calendars.find(({id}) => id === selectDevice(getState()).calendarId) ??
    calendars[0];
  dispatch(deviceChanged({calendarId: chosen.id}));
  return chosen.id;
};

const isUpToDate = (
  {event}: CalendarLink,
  document: Document,
  calendarId?: string,
): boolean =>
  event?.title === document.title &&
  event.day === document.expiryDate &&
  event.calendarId === calendarId;

export const removeFromCalendar =
  (documentId: string): Thunk =>
  async (dispatch, getState, {calendar}) => {
    const event = selectCalendarLink(getState(), documentId)?.event;
    if (event) {
      await calendar.remove(event.id, documentId);
    }
    dispatch(calendarUnlinked(documentId));
  };

/** A renewal takes over the event, on whichever device it was made. */
const linkRenewalOf =
  (documentId: string): Thunk<void> =>
  (dispatch, getState) => {
    const renewal = selectDocuments(getState()).find(
      ({renewedId}) => renewedId === documentId,
    );
    if (
      renewal &&
      !renewal.archived &&
      !selectCalendarLink(getState(), renewal.id)
    ) {
      dispatch(calendarLinked({documentId: renewal.id}));
    }
  };

const updateCalendarEvent =
  (link: CalendarLink): Thunk =>
  async (dispatch, getState, {calendar}) => {
    const {documentId} = link;
    const document = selectDocument(getState(), documentId);
    if (!document?.expiryDate || document.archived) {
      await dispatch(removeFromCalendar(documentId));
      return dispatch(linkRenewalOf(documentId));
    }
    if (
      !selectSession(getState()).calendarLookedUp ||
      !isUpToDate(link, document, selectDevice(getState()).calendarId)
    ) {
      const event = {
        calendarId: await dispatch(resolveCalendarId),
        title: document.title,
        day: document.expiryDate,
      };
      const id = await calendar.save({...event, documentId}, link.event?.id);
      dispatch(calendarLinked({documentId, event: {...event, id}}));
    }
  };

export const addToCalendar =
  (documentId: string): Thunk =>
  async (dispatch, getState) => {
    if (await dispatch(requestCalendars())) {
      await dispatch(
        updateCalendarEvent(
          selectCalendarLink(getState(), documentId) ?? {documentId},
        ),
      );
    }
  };

export const calendarReconciler: Reconciler = {
  watches: ({logbook, device}) => [
    logbook.documents,
    device.calendarId,
    device.calendarLinks,
  ],
  run: async (dispatch, getState, {calendar}) => {
    const calendarPermission = await calendar.permission();
    dispatch(sessionChanged({calendarPermission}));
    if (calendarPermission === 'granted') {
      // A link whose event could not be changed stays as it is for the next pass.
      const {calendarLinks} = selectDevice(getState());
      await Promise.allSettled(
        calendarLinks.map(link => dispatch(updateCalendarEvent(link))),
      );
      dispatch(sessionChanged({calendarLookedUp: true}));
    }
  },
};
