import {deviceSlice} from './device';
import {loadStoredState} from './lifecycle';
import {checkOwner} from './owner/checkOwner';
import {selectSession} from './session';
import type {Thunk} from './types';

/**
 * Stored state is replaced only if one more try fails too, and only for the
 * owner: the settings that could not be read may have had the lock on.
 */
export const mayReplaceStoredState =
  (): Thunk<Promise<boolean>> => async (dispatch, getState) => {
    await dispatch(loadStoredState());
    if (selectSession(getState()).loaded) {
      return false;
    }
    const check = await dispatch(checkOwner());
    return check === 'passed' || check === 'noPasscode';
  };

/** The way out when the logbook is whole but this device's settings are not. */
export const resetDeviceSettings =
  (): Thunk =>
  async (dispatch, _getState, {persistence}) => {
    if (await dispatch(mayReplaceStoredState())) {
      await persistence.overwrite('device', deviceSlice.getInitialState());
      await dispatch(loadStoredState());
    }
  };
