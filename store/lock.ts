import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {OwnerCheck} from '../services/authenticator';

interface LockState {
  unlocked: boolean;
  /** When the app went to the background, for as long as it is there. */
  leftAt?: number;
  checking: boolean;
  lastCheck?: OwnerCheck;
}

const initialState: LockState = {unlocked: false, checking: false};

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    userLeft: (state, action: PayloadAction<number>) => {
      state.leftAt ??= action.payload;
    },
    userReturned: (state, action: PayloadAction<{locks: boolean}>) => {
      state.leftAt = undefined;
      if (action.payload.locks) {
        state.unlocked = false;
      }
    },
    checkStarted: state => {
      state.checking = true;
      state.lastCheck = undefined;
    },
    checkEnded: (
      state,
      action: PayloadAction<{result: OwnerCheck; at: number}>,
    ) => {
      const {result, at} = action.payload;
      state.checking = false;
      state.lastCheck = result;
      if (result === 'passed') {
        state.unlocked = true;
        // Android's passcode screen counts as the background. Time spent there is not time away.
        state.leftAt &&= at;
      }
    },
  },
});

export const {userLeft, userReturned, checkStarted, checkEnded} =
  lockSlice.actions;

export const selectLock = (state: {lock: LockState}): LockState => state.lock;
