import {createListenerMiddleware, type Middleware} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {oneAtATime} from '../logbook/queue';
import type {Logger} from '../services/logger';
import {attachmentFilesReconciler} from './attachments/attachmentFiles';
import {calendarReconciler} from './calendar/events';
import {purgeReconciler} from './edits';
import {appOpened} from './events';
import {appSwitcherReconciler} from './lock/appSwitcher';
import {setAsideReconciler} from './persistence/setAside';
import {entitlementReconciler} from './pro';
import {remindersReconciler} from './reminders/reminders';
import type {RootState} from './rootReducer';
import {syncReconciler} from './sync/sync';
import type {Dispatch} from './types';

const reconcilers = [
  appSwitcherReconciler,
  purgeReconciler,
  setAsideReconciler,
  remindersReconciler,
  calendarReconciler,
  attachmentFilesReconciler,
  entitlementReconciler,
  syncReconciler,
];

/** Runs the reconcilers, but only once the state has loaded. */
export const createListeners = (
  getDispatch: () => Dispatch,
  logger: Logger,
): Middleware => {
  const listeners = createListenerMiddleware<RootState>({
    onError: error => logger.error('listener', error),
  });
  for (const {watches, matches, run} of reconcilers) {
    listeners.startListening({
      predicate: (action, state, before) =>
        state.session.loaded &&
        (appOpened.match(action) ||
          matches?.(action) ||
          !shallowEqual(watches?.(state), watches?.(before))),
      effect: oneAtATime(async () => {
        // The screen shows the change first.
        await new Promise<void>(resolve => setTimeout(resolve, 0));
        await getDispatch()(run);
      }),
    });
  }
  return listeners.middleware;
};
