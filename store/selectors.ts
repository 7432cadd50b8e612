import {createSelector} from '@reduxjs/toolkit';
import {grantsPro, proStateOn} from '../logbook/pro/entitlement';
import {isBlank} from '../logbook/records/profile';
import {waitingRecords} from '../logbook/sync/progress';
import type {Permission} from '../services/system';
import {selectLogbook} from './logbook';
import type {RootState} from './rootReducer';
import {selectToday} from './session';

// Selectors that span slices. Each slice has its own beside it.

export const selectIsOnboarded = ({session, logbook}: RootState): boolean =>
  session.loaded && !isBlank(logbook.profile);

export const selectProState = createSelector(
  [(state: RootState) => state.device.entitlement, selectToday],
  proStateOn,
);

export const selectIsPro = (state: RootState): boolean =>
  grantsPro(selectProState(state));

export const selectIsLocked = ({device, lock}: RootState): boolean =>
  device.lockEnabled && !lock.unlocked;

/** Also in the background, so that the first frame on return shows no data. */
export const selectIsCovered = ({device, lock}: RootState): boolean =>
  device.lockEnabled && (!lock.unlocked || lock.leftAt !== undefined);

/** Android says "denied" before it has ever asked. */
export const selectNotificationPermission = ({
  session,
  device,
}: RootState): Permission | undefined =>
  session.notificationPermission === 'denied' && !device.notificationsAsked
    ? 'undecided'
    : session.notificationPermission;

export const selectIsSyncing = (state: RootState): boolean =>
  state.device.syncEnabled && selectIsPro(state);

const selectHasWaitingRecords = createSelector(
  [selectLogbook, (state: RootState) => state.device.syncProgress.pushed],
  (logbook, pushed) => waitingRecords(logbook, pushed).length > 0,
);

export const selectIsSyncPending = (state: RootState): boolean =>
  selectIsSyncing(state) &&
  (state.syncStatus.holdUp !== undefined || selectHasWaitingRecords(state));
