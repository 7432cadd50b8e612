import {deviceSlice} from './device';
import {loadStoredState} from './lifecycle';
import {authenticate} from './lock/authenticate';
import {selectSession} from './session';
import type {Thunk} from './types';

/**
 * Stored state is replaced only if one more try fails too, and only for the
 * owner: the settings that could not be read may have had the lock on.
 */
export const confirmReplace =
  (): Thunk<Promise<boolean>> => async (dispatch, getState) => {
    await dispatch(loadStoredState());
    if (selectSession(getState()).loaded) {
      return false;
    }
    const check = await dispatch(authenticate());
    return check === 'passed' || check === 'noPasscode';
  };

/** The way out when the logbook is whole but this device's settings are not. */
export const resetDeviceSettings =
  (): Thunk =>
  async (dispatch, _getState, {persistence}) => {
    if (await dispatch(confirmReplace())) {
      await persistence.overwrite('device', deviceSlice.getInitialState());
      await dispatch(loadStoredState());
    }
  };
