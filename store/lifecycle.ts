import {bestLanguage} from '../i18n/languages';
import {dayOf} from '../logbook/days';
import {locksOnReturn} from '../logbook/lock';
import {promptIfLocked} from './lock/authenticate';
import {selectLock, userLeft, userReturned} from './lock/slice';
import {languagePreviewed} from './logbook';
import {selectIsOnboarded} from './selectors';
import {appOpened, sessionChanged} from './session';
import type {Thunk} from './types';

export const refreshToday =
  (): Thunk<void> =>
  (dispatch, _getState, {clock}) => {
    dispatch(sessionChanged({today: dayOf(clock.now())}));
  };

/** Safe to repeat: it is also the Retry after a failure. */
export const loadStoredState =
  (): Thunk =>
  async (dispatch, getState, {persistence, system}) => {
    dispatch(refreshToday());
    const loadError = await persistence.load();
    dispatch(sessionChanged({loaded: !loadError, loadError}));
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

export const enterForeground =
  (): Thunk =>
  async (dispatch, getState, {clock}) => {
    const {leftAt} = selectLock(getState());
    const locks =
      leftAt !== undefined && locksOnReturn(leftAt, clock.now().getTime());
    dispatch(userReturned({locks}));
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
