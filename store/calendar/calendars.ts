import type {Calendar, WritableCalendar} from '../../services/calendar';
import {calendarChosen, selectDevice} from '../device';
import {messages} from '../dialogs/messages';
import {UserError} from '../errors';
import {calendarPermissionRead} from '../session';
import type {Thunk} from '../types';

const writableCalendars = async (
  calendar: Calendar,
): Promise<WritableCalendar[]> => {
  const calendars = await calendar.writableCalendars();
  if (calendars.length === 0) {
    throw new UserError(messages.noCalendar);
  }
  return calendars;
};

/** Asks for access if need be. Resolves with whether there is access. */
export const requestCalendarAccess =
  (): Thunk<Promise<boolean>> =>
  async (dispatch, _getState, {calendar}) => {
    const permission = await calendar.requestPermission();
    dispatch(calendarPermissionRead(permission));
    return permission === 'granted';
  };

/** Resolves with nothing when access is refused. */
export const requestCalendars =
  (): Thunk<Promise<WritableCalendar[] | undefined>> =>
  async (dispatch, _getState, {calendar}) =>
    (await dispatch(requestCalendarAccess()))
      ? writableCalendars(calendar)
      : undefined;

/** The calendar chosen in Settings or, failing that, the system's main one. */
export const resolveCalendarId: Thunk<Promise<string>> = async (
  dispatch,
  getState,
  {calendar},
) => {
  const calendars = await writableCalendars(calendar);
  const chosen =
    calendars.find(({id}) => id === selectDevice(getState()).calendarId) ??
    calendars[0];
  dispatch(calendarChosen(chosen.id));
  return chosen.id;
};
