import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Instant} from '../../logbook/records/fields';
import type {SyncErrorReason} from '../../services/syncStore';

/** Besides iCloud's own troubles: no room here for what has arrived. */
export type SyncHoldUp = SyncErrorReason | 'deviceFull';

interface SyncStatus {
  holdUp?: SyncHoldUp;
  lastSyncAt?: Instant;
  recheckPlanned: boolean;
  rechecks: number;
}

const initialState: SyncStatus = {recheckPlanned: false, rechecks: 0};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    passEnded: (
      state,
      action: PayloadAction<{holdUp?: SyncHoldUp; at: Instant}>,
    ) => {
      state.holdUp = action.payload.holdUp;
      if (!state.holdUp) {
        state.lastSyncAt = action.payload.at;
      }
    },
    recheckPlanned: state => {
      state.recheckPlanned = true;
    },
    recheckDue: state => {
      state.recheckPlanned = false;
      state.rechecks += 1;
    },
  },
});

export const {passEnded, recheckPlanned, recheckDue} = syncStatusSlice.actions;

export const selectSyncStatus = (state: {syncStatus: SyncStatus}): SyncStatus =>
  state.syncStatus;
