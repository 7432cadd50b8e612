import {createListenerMiddleware, type Middleware} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {oneAtATime} from '../logbook/queue';
import type {Logger} from '../services/logger';
import {attachmentFilesReconciler} from './attachments/attachmentFiles';
import {calendarReconciler} from './calendar/events';
import {purgeReconciler} from './edits';
import {appOpened} from './events';
import {appSwitcherReconciler} from './lock/appSwitcher';
import {selectIsInBackground} from './lock/selectors';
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
    const reconcile = oneAtATime(async () => getDispatch()(run));
    listeners.startListening({
      predicate: (action, state, before) =>
        state.session.loaded &&
        (appOpened.match(action) ||
          matches?.(action) ||
          !shallowEqual(watches?.(state), watches?.(before))),
      effect: async (_action, {cancelActiveListeners, condition, getState}) => {
        // The screen shows the change first. In the background, Android runs no timers.
        cancelActiveListeners();
        if (!selectIsInBackground(getState())) {
          await condition((_next, state) => selectIsInBackground(state), 0);
        }
        await reconcile();
      },
    });
  }
  return listeners.middleware;
};
