import type {AuthResult} from '../../services/authenticator';
import {deviceChanged} from '../device';
import {selectLocale} from '../logbook';
import {selectIsLocked} from '../selectors';
import type {Thunk} from '../types';
import {messages} from './messages';
import {authEnded, authStarted, selectLock} from './slice';

export const authenticate =
  (): Thunk<Promise<AuthResult>> =>
  async (dispatch, getState, {authenticator, clock}) => {
    // Never a second prompt while one is open.
    if (selectLock(getState()).isPrompting) {
      return 'cancelled';
    }
    dispatch(authStarted());
    const {t} = selectLocale(getState());
    const result = await authenticator.authenticate({
      title: t(messages.promptTitle),
      cancel: t(messages.promptCancel),
    });
    dispatch(authEnded({result, at: clock.now().getTime()}));
    return result;
  };

export const promptIfLocked = (): Thunk => async (dispatch, getState) => {
  if (selectIsLocked(getState())) {
    await dispatch(authenticate());
  }
};

export const setLockEnabled =
  (lockEnabled: boolean): Thunk<Promise<AuthResult>> =>
  async dispatch => {
    const result = await dispatch(authenticate());
    if (result === 'passed') {
      dispatch(deviceChanged({lockEnabled}));
    }
    return result;
  };
