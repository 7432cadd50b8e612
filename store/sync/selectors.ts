import {createSelector} from '@reduxjs/toolkit';
import {waitingRecords} from '../../logbook/sync/progress';
import {selectLogbook} from '../logbook';
import type {RootState} from '../rootReducer';
import {selectIsPro} from '../selectors';

export const selectIsSyncing = (state: RootState): boolean =>
  state.device.syncEnabled && selectIsPro(state);

/** It is turned on, and goes on once there is Pro again. */
export const selectIsSyncPaused = (state: RootState): boolean =>
  state.device.syncEnabled && !selectIsPro(state);

const selectHasWaitingRecords = createSelector(
  [selectLogbook, (state: RootState) => state.device.syncProgress.pushed],
  (logbook, pushed) => waitingRecords(logbook, pushed).length > 0,
);

export const selectIsSyncPending = (state: RootState): boolean =>
  selectIsSyncing(state) &&
  (state.syncStatus.error !== undefined || selectHasWaitingRecords(state));
