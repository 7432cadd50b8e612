import {createListenerMiddleware, type Middleware} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {oneAtATime} from '../logbook/queue';
import {attachmentFilesReconciler} from './attachments/attachmentFiles';
import {calendarReconciler} from './calendar';
import {purgeReconciler} from './edits';
import {appSwitcherReconciler} from './lock/appSwitcher';
import {entitlementReconciler} from './pro';
import {remindersReconciler} from './reminders/reminders';
import type {RootState} from './rootReducer';
import {appOpened} from './session';
import {syncReconciler} from './sync/sync';
import type {Dispatch} from './types';

const reconcilers = [
  appSwitcherReconciler,
  purgeReconciler,
  remindersReconciler,
  calendarReconciler,
  attachmentFilesReconciler,
  entitlementReconciler,
  syncReconciler,
];

/** Keeps the phone in line with the state, but only once the state has loaded. */
export const createListeners = (getDispatch: () => Dispatch): Middleware => {
  const listeners = createListenerMiddleware<RootState>();
  for (const {watches, run} of reconcilers) {
    listeners.startListening({
      predicate: (action, state, before) =>
        state.session.loaded &&
        (appOpened.match(action) ||
          !shallowEqual(watches(state), watches(before))),
      effect: oneAtATime(async () => getDispatch()(run)),
    });
  }
  return listeners.middleware;
};
