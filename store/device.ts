import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {entitlementSchema} from '../logbook/pro/entitlement';
import {day} from '../logbook/records/fields';
import {nothingSynced, syncProgressSchema} from '../logbook/sync/progress';

/** A document that is wanted in the calendar, and what was last put there. */
const calendarLinkSchema = v.object({
  documentId: v.string(),
  event: v.optional(
    v.object({id: v.string(), calendarId: v.string(), title: v.string(), day}),
  ),
});

export type CalendarLink = v.InferOutput<typeof calendarLinkSchema>;

export const deviceSchema = v.object({
  lockEnabled: v.boolean(),
  syncEnabled: v.boolean(),
  syncProgress: syncProgressSchema,
  calendarId: v.optional(v.string()),
  calendarLinks: v.array(calendarLinkSchema),
  entitlement: v.optional(entitlementSchema),
  notificationsAsked: v.boolean(),
  pausingNoticeSeen: v.boolean(),
  lastBackupDay: v.optional(day),
});

type DeviceState = v.InferOutput<typeof deviceSchema>;

const initialState: DeviceState = {
  lockEnabled: false,
  syncEnabled: false,
  syncProgress: nothingSynced(),
  calendarLinks: [],
  notificationsAsked: false,
  pausingNoticeSeen: false,
};

const linksOtherThan = (
  documentId: string,
  links: CalendarLink[],
): CalendarLink[] => links.filter(link => link.documentId !== documentId);

/** What is stored but stays on this device: backup and sync never see it. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged: (state, action: PayloadAction<Partial<DeviceState>>) => {
      Object.assign(state, action.payload);
    },
    calendarLinked: (state, {payload: link}: PayloadAction<CalendarLink>) => {
      state.calendarLinks = [
        ...linksOtherThan(link.documentId, state.calendarLinks),
        link,
      ];
    },
    calendarUnlinked: (state, {payload: documentId}: PayloadAction<string>) => {
      state.calendarLinks = linksOtherThan(documentId, state.calendarLinks);
    },
  },
});

export const {deviceChanged, calendarLinked, calendarUnlinked} =
  deviceSlice.actions;

type State = {device: DeviceState};

export const selectDevice = (state: State): DeviceState => state.device;

export const selectCalendarLink = (
  state: State,
  documentId: string,
): CalendarLink | undefined =>
  state.device.calendarLinks.find(link => link.documentId === documentId);
