import {grantsPro} from '../logbook/pro/entitlement';
import {entitlementReceived, purchaseDeferred, selectDevice} from './device';
import {billingChanged} from './events';
import {selectToday} from './session';
import type {Reconciler, Thunk} from './types';

export const refreshEntitlement: Thunk = async (
  dispatch,
  getState,
  {billing},
) => {
  const known = selectDevice(getState()).entitlement;
  // Out of the store's reach, as for months at sea, the last answer stands.
  const entitlement = await billing.entitlement(known).catch(() => undefined);
  // A purchase that ended meanwhile is newer than this answer.
  if (entitlement && selectDevice(getState()).entitlement === known) {
    dispatch(entitlementReceived(entitlement));
  }
};

export const entitlementReconciler: Reconciler = {
  matches: billingChanged.match,
  run: refreshEntitlement,
};

export const purchasePro =
  (): Thunk =>
  async (dispatch, getState, {billing}) => {
    const purchase = await billing.purchase();
    if (purchase.outcome === 'purchased') {
      dispatch(entitlementReceived(purchase.entitlement));
    } else if (purchase.outcome === 'pending') {
      dispatch(purchaseDeferred(selectToday(getState())));
    }
  };

/** Resolves with whether the store account has Pro. */
export const restorePurchases =
  (): Thunk<Promise<boolean>> =>
  async (dispatch, getState, {billing}) => {
    const entitlement = await billing.restore(
      selectDevice(getState()).entitlement,
    );
    dispatch(entitlementReceived(entitlement));
    return grantsPro(entitlement.state);
  };
