import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import * as v from 'valibot';
import type {Day} from '../logbook/days';
import {
  type Entitlement,
  entitlementSchema,
  grantsPro,
} from '../logbook/pro/entitlement';
import {day, id, instant, type Instant} from '../logbook/records/fields';
import {
  nothingSynced,
  restarted,
  type SyncProgress,
  syncProgressSchema,
} from '../logbook/sync/progress';
import {backupRestored} from './events';

/** A document that is wanted in the calendar, and what was last put there. */
const calendarLinkSchema = v.object({
  documentId: id,
  event: v.optional(
    v.object({id: v.string(), calendarId: v.string(), title: v.string(), day}),
  ),
});

export type CalendarLink = v.InferOutput<typeof calendarLinkSchema>;

export const deviceSchema = v.object({
  lockEnabled: v.boolean(),
  syncEnabled: v.boolean(),
  /** Sync turned itself off, and the user has yet to acknowledge that. */
  syncStopped: v.optional(v.boolean(), false),
  syncProgress: syncProgressSchema,
  calendarId: v.optional(v.string()),
  calendarLinks: v.array(calendarLinkSchema),
  /** After a restore, the calendar may hold the events of an earlier installation. */
  calendarSearchDue: v.optional(v.boolean(), false),
  /** When each notification that was handed to the system is due, by its id. */
  armedReminders: v.optional(v.record(v.string(), instant), {}),
  entitlement: v.optional(entitlementSchema),
  purchasePendingSince: v.optional(day),
  notificationsAsked: v.boolean(),
  pausingNoticeSeen: v.boolean(),
  lastBackupAt: v.optional(instant),
});

export type DeviceState = v.InferOutput<typeof deviceSchema>;

const initialState: DeviceState = {
  lockEnabled: false,
  syncEnabled: false,
  syncStopped: false,
  syncProgress: nothingSynced(),
  calendarLinks: [],
  calendarSearchDue: false,
  armedReminders: {},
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
    lockToggled: (state, action: PayloadAction<boolean>) => {
      state.lockEnabled = action.payload;
    },
    /** Starts afresh, since iCloud may have changed hands meanwhile. Deletes nothing. */
    syncToggled: (state, action: PayloadAction<boolean>) => {
      state.syncEnabled = action.payload;
      state.syncStopped = false;
      state.syncProgress = nothingSynced();
    },
    /** iCloud no longer has what this device pushed, so it may be another account's. */
    cloudCopyLost: state => {
      state.syncEnabled = false;
      state.syncStopped = true;
    },
    syncProgressed: (state, action: PayloadAction<SyncProgress>) => {
      state.syncProgress = action.payload;
    },
    /** The logbook that the progress described has been replaced. */
    syncRestarted: state => {
      state.syncProgress = restarted(state.syncProgress);
    },
    remindersArmed: (
      state,
      action: PayloadAction<DeviceState['armedReminders']>,
    ) => {
      if (!shallowEqual(state.armedReminders, action.payload)) {
        state.armedReminders = action.payload;
      }
    },
    notificationsRequested: state => {
      state.notificationsAsked = true;
    },
    pausingNoticeDismissed: state => {
      state.pausingNoticeSeen = true;
    },
    entitlementReceived: (
      state,
      {payload: entitlement}: PayloadAction<Entitlement>,
    ) => {
      state.entitlement = entitlement;
      if (grantsPro(entitlement.state)) {
        state.purchasePendingSince = undefined;
      }
    },
    purchaseDeferred: (state, action: PayloadAction<Day>) => {
      state.purchasePendingSince = action.payload;
    },
    backupExported: (state, action: PayloadAction<Instant>) => {
      state.lastBackupAt = action.payload;
    },
    calendarChosen: (state, action: PayloadAction<string>) => {
      state.calendarId = action.payload;
    },
    calendarSearched: (
      state,
      {payload: found}: PayloadAction<CalendarLink[]>,
    ) => {
      state.calendarSearchDue = false;
      state.calendarId ??= found.at(0)?.event?.calendarId;
      state.calendarLinks.push(...found);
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
  extraReducers: builder =>
    builder.addCase(backupRestored, (state, action) => {
      state.calendarSearchDue = true;
      state.lastBackupAt ??= action.payload.backedUpAt;
    }),
});

export const {
  lockToggled,
  syncToggled,
  cloudCopyLost,
  syncProgressed,
  syncRestarted,
  remindersArmed,
  notificationsRequested,
  pausingNoticeDismissed,
  entitlementReceived,
  purchaseDeferred,
  backupExported,
  calendarChosen,
  calendarSearched,
  calendarLinked,
  calendarUnlinked,
} = deviceSlice.actions;

type State = {device: DeviceState};

export const selectDevice = (state: State): DeviceState => state.device;

export const selectCalendarLink = (
  state: State,
  documentId: string,
): CalendarLink | undefined =>
  state.device.calendarLinks.find(link => link.documentId === documentId);
