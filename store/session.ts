import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Day} from '../logbook/days';
import type {Permission} from '../services/system';
import type {LoadError} from './persistence/storedState';

interface SessionState {
  today: Day;
  loaded: boolean;
  loadError?: LoadError;
  saveFailed: boolean;
  notificationPermission?: Permission;
  remindersFailed: boolean;
  calendarPermission?: Permission;
  /** Each event is looked up once a launch: it may be gone, as on a new phone. */
  calendarLookedUp: boolean;
  calendarFailed: boolean;
  /** The paths of the files that came after their records, from iCloud or a backup. */
  arrivedFiles: Record<string, true>;
}

const initialState: SessionState = {
  today: '1970-01-01',
  loaded: false,
  saveFailed: false,
  remindersFailed: false,
  calendarLookedUp: false,
  calendarFailed: false,
  arrivedFiles: {},
};

type Result = PayloadAction<{failed: boolean}>;

/** What holds only while the app runs. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    todayRead: (state, action: PayloadAction<Day>) => {
      state.today = action.payload;
    },
    loadFinished: (
      state,
      {payload: error}: PayloadAction<LoadError | undefined>,
    ) => {
      state.loaded = !error;
      state.loadError = error;
    },
    saveFinished: (state, action: Result) => {
      state.saveFailed = action.payload.failed;
    },
    notificationPermissionRead: (state, action: PayloadAction<Permission>) => {
      state.notificationPermission = action.payload;
    },
    remindersUpdated: (state, action: Result) => {
      state.remindersFailed = action.payload.failed;
    },
    calendarPermissionRead: (state, action: PayloadAction<Permission>) => {
      state.calendarPermission = action.payload;
    },
    calendarUpdated: (state, action: Result) => {
      state.calendarFailed = action.payload.failed;
      state.calendarLookedUp = state.calendarPermission === 'granted';
    },
    filesArrived: (state, action: PayloadAction<string[]>) => {
      for (const path of action.payload) {
        state.arrivedFiles[path] = true;
      }
    },
  },
});

export const {
  todayRead,
  loadFinished,
  saveFinished,
  notificationPermissionRead,
  remindersUpdated,
  calendarPermissionRead,
  calendarUpdated,
  filesArrived,
} = sessionSlice.actions;

type State = {session: SessionState};

export const selectSession = (state: State): SessionState => state.session;

export const selectToday = (state: State): Day => state.session.today;
