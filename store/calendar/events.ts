import {type Day, plusMonths} from '../../logbook/days';
import {currentEditionOf} from '../../logbook/documents/renewals';
import {isTombstone} from '../../logbook/records/stamps';
import {
  type CalendarLink,
  calendarLinked,
  calendarSearched,
  calendarUnlinked,
  selectCalendarLink,
  selectDevice,
} from '../device';
import {allSucceed} from '../errors';
import {selectDocument, selectLogbook} from '../logbook';
import type {RootState} from '../rootReducer';
import {
  calendarPermissionRead,
  calendarUpdated,
  selectSession,
  selectToday,
} from '../session';
import type {Reconciler, Thunk} from '../types';
import {requestCalendarAccess, resolveCalendarId} from './calendars';

// An old event lies on an expiry date of its time, and no document lasts longer.
const SEARCHED_MONTHS = {back: 60, ahead: 180};

/** The document, while it should have an event. */
const selectDated = (
  state: RootState,
  documentId: string,
): {title: string; day: Day} | undefined => {
  const document = selectDocument(state, documentId);
  return document?.expiryDate && !document.archived
    ? {title: document.title, day: document.expiryDate}
    : undefined;
};

const selectIsUpToDate = (
  state: RootState,
  {documentId, event}: CalendarLink,
): boolean => {
  const dated = selectDated(state, documentId);
  return dated && event
    ? event.title === dated.title &&
        event.day === dated.day &&
        event.calendarId === selectDevice(state).calendarId
    : !dated && !event;
};

/** The wish to be in the calendar passes to the current edition, on whichever device that was made. */
const moveToCurrentEdition =
  (documentId: string): Thunk<void> =>
  (dispatch, getState) => {
    const {documents} = selectLogbook(getState());
    const document = documents.find(({id}) => id === documentId);
    if (
      document &&
      !isTombstone(document) &&
      !document.deleted &&
      !document.archived
    ) {
      return;
    }
    const edition = currentEditionOf(documents, documentId);
    if (edition && !selectCalendarLink(getState(), edition.id)) {
      dispatch(calendarLinked({documentId: edition.id}));
    }
    if (edition || !document || isTombstone(document)) {
      dispatch(calendarUnlinked(documentId));
    }
  };

const updateCalendarEvent =
  (link: CalendarLink): Thunk =>
  async (dispatch, getState, {calendar}) => {
    const {documentId} = link;
    const dated = selectDated(getState(), documentId);
    if (!dated) {
      if (link.event) {
        await calendar.remove(link.event.id, documentId);
        dispatch(calendarLinked({documentId}));
      }
      dispatch(moveToCurrentEdition(documentId));
    } else if (
      !selectSession(getState()).calendarLookedUp ||
      !selectIsUpToDate(getState(), link)
    ) {
      const event = {...dated, calendarId: await dispatch(resolveCalendarId)};
      const id = await calendar.save({...event, documentId}, link.event?.id);
      dispatch(calendarLinked({documentId, event: {...event, id}}));
    }
  };

/** Links the events that an earlier installation made for documents that are here again. */
const linkOldEvents: Thunk = async (dispatch, getState, {calendar}) => {
  const today = selectToday(getState());
  const found = await calendar.findEvents(
    plusMonths(today, -SEARCHED_MONTHS.back),
    plusMonths(today, SEARCHED_MONTHS.ahead),
  );
  const eventsByDocument = new Map(
    found.map(({documentId, ...event}) => [documentId.toLowerCase(), event]),
  );
  const links = selectLogbook(getState())
    .documents.map(({id}) => ({
      documentId: id,
      event: eventsByDocument.get(id.toLowerCase()),
    }))
    .filter(
      ({documentId, event}) =>
        event && !selectCalendarLink(getState(), documentId),
    );
  dispatch(calendarSearched(links));
};

export const addToCalendar =
  (documentId: string): Thunk =>
  async (dispatch, getState) => {
    if (!(await dispatch(requestCalendarAccess()))) {
      return;
    }
    if (selectDevice(getState()).calendarSearchDue) {
      await dispatch(linkOldEvents);
    }
    await dispatch(
      updateCalendarEvent(
        selectCalendarLink(getState(), documentId) ?? {documentId},
      ),
    );
  };

export const removeFromCalendar =
  (documentId: string): Thunk =>
  async (dispatch, getState, {calendar}) => {
    const event = selectCalendarLink(getState(), documentId)?.event;
    if (event) {
      await calendar.remove(event.id, documentId);
    }
    dispatch(calendarUnlinked(documentId));
  };

export const calendarReconciler: Reconciler = {
  watches: ({logbook, device, session}) => [
    logbook.documents,
    device.calendarId,
    device.calendarLinks,
    device.calendarSearchDue,
    session.calendarPermission,
  ],
  run: async (dispatch, getState, {calendar, logger}) => {
    const permission = await calendar.permission();
    dispatch(calendarPermissionRead(permission));
    const {calendarLinks, calendarSearchDue} = selectDevice(getState());
    // A link whose event could not be changed stays as it is for the next run.
    const succeeded =
      permission === 'granted'
        ? await allSucceed(logger, 'calendar', [
            ...calendarLinks.map(link => dispatch(updateCalendarEvent(link))),
            ...(calendarSearchDue ? [dispatch(linkOldEvents)] : []),
          ])
        : calendarLinks.every(link => selectIsUpToDate(getState(), link));
    dispatch(calendarUpdated({failed: !succeeded}));
  },
};
