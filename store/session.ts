import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Day} from '../logbook/days';
import type {Permission} from '../services/system';
import type {LoadError} from './persistence/storedState';

interface SessionState {
  today: Day;
  loaded: boolean;
  loadError?: LoadError;
  saveFailed: boolean;
  /** Holds the root screen still until the user has read how a restore went. */
  restoreScreenOpen: boolean;
  notificationPermission?: Permission;
  remindersFailed: boolean;
  calendarPermission?: Permission;
  /** Each event is looked up once a launch: it may be gone, as on a new phone. */
  calendarLookedUp: boolean;
  /** Goes up when an image file appears for a scan that is already shown. */
  imageArrivals: number;
  /** Goes up when the app store says that a purchase has changed. */
  billingNews: number;
}

const initialState: SessionState = {
  today: '1970-01-01',
  loaded: false,
  saveFailed: false,
  restoreScreenOpen: false,
  remindersFailed: false,
  calendarLookedUp: false,
  imageArrivals: 0,
  billingNews: 0,
};

/** What holds only while the app runs. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (state, action: PayloadAction<Partial<SessionState>>) => {
      Object.assign(state, action.payload);
    },
    imageArrived: state => {
      state.imageArrivals += 1;
    },
    billingChanged: state => {
      state.billingNews += 1;
    },
  },
});

export const {sessionChanged, imageArrived, billingChanged} =
  sessionSlice.actions;

/** The app was launched or came back to the foreground. */
export const appOpened = createAction('session/appOpened');

type State = {session: SessionState};

export const selectSession = (state: State): SessionState => state.session;

export const selectToday = (state: State): Day => state.session.today;
