import {bestLanguage} from '../i18n/languages';
import {dayOf} from '../logbook/days';
import {appOpened} from './events';
import {promptIfLocked, returnToApp} from './lock/authenticate';
import {userLeft} from './lock/slice';
import {languagePreviewed} from './logbook';
import {selectIsOnboarded} from './selectors';
import {loadFinished, todayRead} from './session';
import type {Thunk} from './types';

export const refreshToday =
  (): Thunk<void> =>
  (dispatch, _getState, {clock}) => {
    dispatch(todayRead(dayOf(clock.now())));
  };

/** Safe to repeat: it is also the Retry after a failure. */
export const loadStoredState =
  (): Thunk =>
  async (dispatch, getState, {persistence, system}) => {
    dispatch(refreshToday());
    dispatch(loadFinished(await persistence.load()));
    if (!selectIsOnboarded(getState())) {
      dispatch(languagePreviewed(bestLanguage(system.preferredLanguages())));
    }
    dispatch(appOpened());
  };

export const enterBackground =
  (): Thunk =>
  async (dispatch, _getState, {clock, persistence}) => {
    dispatch(userLeft(clock.now().getTime()));
    await persistence.save();
  };

export const enterForeground = (): Thunk => async dispatch => {
  const locks = dispatch(returnToApp());
  dispatch(refreshToday());
  dispatch(appOpened());
  if (locks) {
    await dispatch(promptIfLocked());
  }
};

export const retrySave =
  (): Thunk<Promise<boolean>> =>
  (_dispatch, _getState, {persistence}) =>
    persistence.save();
