import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Instant} from '../../logbook/records/fields';
import type {SyncErrorReason} from '../../services/syncStore';
import {syncToggled} from '../device';

/** Besides iCloud's own: no room here for what has arrived, or a bug of ours. */
export type SyncStatusError = SyncErrorReason | 'deviceFull' | 'unexpected';

interface SyncStatus {
  error?: SyncStatusError;
  lastSyncAt?: Instant;
  /** When a pull last brought records, whose files may still be on their way. */
  lastArrivalAt?: Instant;
  isRetryScheduled: boolean;
}

const initialState: SyncStatus = {isRetryScheduled: false};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    recordsArrived: (state, action: PayloadAction<Instant>) => {
      state.lastArrivalAt = action.payload;
    },
    /** iCloud takes a write even offline. Only the next pull shows whether it went up. */
    uploadStarted: state => {
      state.error ??= 'unreachable';
    },
    syncSucceeded: (state, action: PayloadAction<Instant>) => {
      state.error = undefined;
      state.lastSyncAt = action.payload;
    },
    syncFailed: (state, action: PayloadAction<SyncStatusError>) => {
      state.error = action.payload;
    },
    retryScheduled: state => {
      state.isRetryScheduled = true;
    },
    retryDue: state => {
      state.isRetryScheduled = false;
    },
  },
  extraReducers: builder => builder.addCase(syncToggled, () => initialState),
});

export const {
  recordsArrived,
  uploadStarted,
  syncSucceeded,
  syncFailed,
  retryScheduled,
  retryDue,
} = syncStatusSlice.actions;

export const selectSyncStatus = (state: {syncStatus: SyncStatus}): SyncStatus =>
  state.syncStatus;
