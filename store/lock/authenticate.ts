import {locksOnReturn} from '../../logbook/lock';
import type {AuthResult} from '../../services/authenticator';
import {lockToggled} from '../device';
import {selectLocale} from '../logbook';
import type {Thunk} from '../types';
import {messages} from './messages';
import {selectIsLocked} from './selectors';
import {
  appLocked,
  authEnded,
  authStarted,
  selectLock,
  userReturned,
} from './slice';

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

/** Gives whether the user was away for long enough to lock the app. */
export const returnToApp =
  (): Thunk<boolean> =>
  (dispatch, getState, {clock}) => {
    const {leftAt} = selectLock(getState());
    const locks =
      leftAt !== undefined && locksOnReturn(leftAt, clock.now().getTime());
    dispatch(locks ? appLocked() : userReturned());
    return locks;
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
      dispatch(lockToggled(lockEnabled));
    }
    return result;
  };
