import type {OwnerCheck} from '../../services/authenticator';
import {deviceChanged} from '../device';
import {checkEnded, checkStarted, selectLock} from '../lock';
import {selectLocale} from '../logbook';
import {selectIsLocked} from '../selectors';
import type {Thunk} from '../types';
import {messages} from './messages';

export const checkOwner =
  (): Thunk<Promise<OwnerCheck>> =>
  async (dispatch, getState, {authenticator, clock}) => {
    // Never a second prompt while one is open.
    if (selectLock(getState()).checking) {
      return 'cancelled';
    }
    dispatch(checkStarted());
    const {t} = selectLocale(getState());
    const result = await authenticator.checkOwner({
      title: t(messages.promptTitle),
      cancel: t(messages.promptCancel),
    });
    dispatch(checkEnded({result, at: clock.now().getTime()}));
    return result;
  };

export const promptIfLocked = (): Thunk => async (dispatch, getState) => {
  if (selectIsLocked(getState())) {
    await dispatch(checkOwner());
  }
};

export const setLockEnabled =
  (lockEnabled: boolean): Thunk<Promise<OwnerCheck>> =>
  async dispatch => {
    const result = await dispatch(checkOwner());
    if (result === 'passed') {
      dispatch(deviceChanged({lockEnabled}));
    }
    return result;
  };
