import {createListenerMiddleware, type Middleware} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {calendarFollower} from './calendar';
import {purgeFollower} from './edits';
import {appSwitcherFollower} from './owner/appSwitcher';
import {entitlementFollower} from './pro';
import {remindersFollower} from './reminders/reminders';
import type {RootState} from './rootReducer';
import {scanFilesFollower} from './scans/scanFiles';
import {appOpened} from './session';
import {syncFollower} from './sync/sync';
import {oneAtATime} from '../logbook/turns';
import type {Dispatch} from './types';

const followers = [
  appSwitcherFollower,
  purgeFollower,
  remindersFollower,
  calendarFollower,
  scanFilesFollower,
  entitlementFollower,
  syncFollower,
];

/** Keeps the phone in line with the state, but only once the state has loaded. */
export const createListeners = (getDispatch: () => Dispatch): Middleware => {
  const listeners = createListenerMiddleware<RootState>();
  for (const {watches, pass} of followers) {
    listeners.startListening({
      predicate: (action, state, before) =>
        state.session.loaded &&
        (appOpened.match(action) ||
          !shallowEqual(watches(state), watches(before))),
      effect: oneAtATime(async () => getDispatch()(pass)),
    });
  }
  return listeners.middleware;
};
