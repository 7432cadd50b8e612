import {nothingSynced} from '../../logbook/sync/progress';
import {deviceChanged} from '../device';
import {selectLogbook} from '../logbook';
import {selectIsSyncing} from '../selectors';
import type {Reconciler, Thunk} from '../types';
import {runSync} from './runSync';
import {passEnded, recheckDue, recheckPlanned, selectSyncStatus} from './slice';

const RECHECK_AFTER_MS = 15_000;

/** iCloud moves files in its own time, and tells nobody when it is done. */
const planRecheck: Thunk<void> = (dispatch, getState, {clock}) => {
  if (!selectSyncStatus(getState()).recheckPlanned) {
    dispatch(recheckPlanned());
    clock.after(RECHECK_AFTER_MS, () => dispatch(recheckDue()));
  }
};

export const syncReconciler: Reconciler = {
  watches: state => [
    selectIsSyncing(state),
    selectLogbook(state),
    state.syncStatus.rechecks,
    state.device.syncProgress.marker === undefined,
  ],
  run: async (dispatch, getState, {clock, syncStore}) => {
    if (!syncStore || !selectIsSyncing(getState())) {
      return;
    }
    const {holdUp, isSettled} = await dispatch(runSync(syncStore));
    dispatch(passEnded({holdUp, at: clock.now().toISOString()}));
    if (holdUp || !isSettled) {
      dispatch(planRecheck);
    }
  },
};

/** Starts afresh, since iCloud may have changed hands meanwhile. Deletes nothing. */
export const setSyncEnabled =
  (syncEnabled: boolean): Thunk<void> =>
  dispatch => {
    dispatch(deviceChanged({syncEnabled, syncProgress: nothingSynced()}));
  };
