import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AuthResult} from '../../services/authenticator';

interface LockState {
  unlocked: boolean;
  /** When the app went to the background, for as long as it is there. */
  leftAt?: number;
  isPrompting: boolean;
  lastResult?: AuthResult;
}

const initialState: LockState = {unlocked: false, isPrompting: false};

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    userLeft: (state, action: PayloadAction<number>) => {
      state.leftAt ??= action.payload;
    },
    userReturned: state => {
      state.leftAt = undefined;
    },
    /** At launch, and after too long away. It shows only while the lock is turned on. */
    appLocked: state => {
      state.leftAt = undefined;
      state.unlocked = false;
    },
    authStarted: state => {
      state.isPrompting = true;
      state.lastResult = undefined;
    },
    authEnded: (
      state,
      action: PayloadAction<{result: AuthResult; at: number}>,
    ) => {
      const {result, at} = action.payload;
      state.isPrompting = false;
      state.lastResult = result;
      if (result === 'passed') {
        state.unlocked = true;
        // Android's passcode screen counts as the background. Time spent there is not time away.
        if (state.leftAt !== undefined) {
          state.leftAt = at;
        }
      }
    },
  },
});

export const {userLeft, userReturned, appLocked, authStarted, authEnded} =
  lockSlice.actions;

export const selectLock = (state: {lock: LockState}): LockState => state.lock;
