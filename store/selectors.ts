import {createSelector} from '@reduxjs/toolkit';
import {
  grantsPro,
  isStillPending,
  proStateOn,
} from '../logbook/pro/entitlement';
import {isBlank} from '../logbook/records/profile';
import type {Permission} from '../services/system';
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

export const selectIsPurchasePending = ({
  device,
  session,
}: RootState): boolean =>
  isStillPending(device.purchasePendingSince, session.today);

/** Android says "denied" before it has ever asked. */
export const selectNotificationPermission = ({
  session,
  device,
}: RootState): Permission | undefined =>
  session.notificationPermission === 'denied' && !device.notificationsAsked
    ? 'undecided'
    : session.notificationPermission;
