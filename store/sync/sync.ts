import {isAnyOf} from '@reduxjs/toolkit';
import {LogbookFullError} from '../../logbook/records/size';
import {SyncError, type SyncStore} from '../../services/syncStore';
import {syncRestarted} from '../device';
import {selectLogbook} from '../logbook';
import type {Reconciler, Thunk} from '../types';
import {runSync, type SyncResult} from './runSync';
import {selectIsSyncing} from './selectors';
import {
  retryDue,
  retryScheduled,
  selectSyncStatus,
  syncFailed,
  type SyncStatusError,
  syncSucceeded,
  uploadStarted,
} from './slice';

const RETRY_AFTER_MS = 15_000;

// A file is listed soon after its record or, if it is lost, never.
const AWAIT_FILES_FOR_MS = 5 * 60_000;

/** Trying again cannot help with these until something changes. */
const LASTING_ERRORS: SyncStatusError[] = ['newerVersion', 'damaged'];

/** iCloud moves files in its own time, and tells nobody when it is done. */
const scheduleRetry: Thunk<void> = (dispatch, getState, {clock}) => {
  if (!selectSyncStatus(getState()).isRetryScheduled) {
    dispatch(retryScheduled());
    clock.after(RETRY_AFTER_MS, () => dispatch(retryDue()));
  }
};

/** After a write it runs once more, to see whether that has been uploaded. */
const syncAndConfirm =
  (syncStore: SyncStore): Thunk<Promise<SyncResult | undefined>> =>
  async (dispatch, getState, {logger}) => {
    try {
      const result = await dispatch(runSync(syncStore));
      if (!result?.hasWritten || !selectIsSyncing(getState())) {
        return result;
      }
      dispatch(uploadStarted());
      return await dispatch(runSync(syncStore));
    } catch (error) {
      if (error instanceof SyncError) {
        return {error: error.reason};
      }
      if (error instanceof LogbookFullError) {
        return {error: 'deviceFull'};
      }
      logger.error('sync', error);
      return {error: 'unexpected'};
    }
  };

export const syncReconciler: Reconciler = {
  watches: state => [
    selectIsSyncing(state),
    ...Object.values(selectLogbook(state)),
  ],
  matches: isAnyOf(retryDue, syncRestarted),
  run: async (dispatch, getState, {clock, syncStore}) => {
    const result =
      syncStore &&
      selectIsSyncing(getState()) &&
      (await dispatch(syncAndConfirm(syncStore)));
    if (!result) {
      return;
    }
    const now = clock.now();
    const error =
      result.error ?? (result.hasWritten ? 'unreachable' : undefined);
    dispatch(error ? syncFailed(error) : syncSucceeded(now.toISOString()));

    const {lastArrivalAt} = selectSyncStatus(getState());
    const awaitsFiles =
      result.lacksFiles &&
      lastArrivalAt &&
      now.getTime() - Date.parse(lastArrivalAt) < AWAIT_FILES_FOR_MS;
    if (awaitsFiles || (error && !LASTING_ERRORS.includes(error))) {
      dispatch(scheduleRetry);
    }
  },
};
