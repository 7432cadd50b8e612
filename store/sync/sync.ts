import {nothingSynced} from '../../logbook/sync/queue';
import {deviceChanged} from '../device';
import {selectLogbook} from '../logbook';
import {selectIsSyncing} from '../selectors';
import {
  passEnded,
  recheckDue,
  recheckPlanned,
  selectSyncStatus,
} from '../syncStatus';
import type {Follower, Thunk} from '../types';
import {syncPass} from './pass';

const RECHECK_AFTER_MS = 15_000;

/** iCloud moves files in its own time, and tells nobody when it is done. */
const planRecheck: Thunk<void> = (dispatch, getState, {clock}) => {
  if (!selectSyncStatus(getState()).recheckPlanned) {
    dispatch(recheckPlanned());
    clock.after(RECHECK_AFTER_MS, () => dispatch(recheckDue()));
  }
};

export const syncFollower: Follower = {
  watches: state => [
    selectIsSyncing(state),
    selectLogbook(state),
    state.syncStatus.rechecks,
    state.device.syncProgress.marker === undefined,
  ],
  pass: async (dispatch, getState, {clock, syncStore}) => {
    if (!syncStore || !selectIsSyncing(getState())) {
      return;
    }
    const {holdUp, isSettled} = await dispatch(syncPass(syncStore));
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
