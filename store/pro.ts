import {grantsPro} from '../logbook/pro/entitlement';
import type {Purchase} from '../services/billing';
import {deviceChanged, selectDevice} from './device';
import type {Reconciler, Thunk} from './types';

const refreshEntitlement: Thunk = async (dispatch, getState, {billing}) => {
  const known = selectDevice(getState()).entitlement;
  // Out of the store's reach, as for months at sea, the last answer stands.
  const entitlement = await billing.entitlement(known).catch(() => known);
  // A purchase that ended meanwhile is newer than this answer.
  if (selectDevice(getState()).entitlement === known) {
    dispatch(deviceChanged({entitlement}));
  }
};

export const entitlementReconciler: Reconciler = {
  watches: ({session}) => [session.billingNews],
  run: refreshEntitlement,
};

export const purchasePro =
  (): Thunk<Promise<Purchase['outcome']>> =>
  async (dispatch, _getState, {billing}) => {
    const purchase = await billing.purchase();
    if (purchase.outcome === 'purchased') {
      dispatch(deviceChanged({entitlement: purchase.entitlement}));
    }
    return purchase.outcome;
  };

/** Resolves with whether the store account has Pro. */
export const restorePurchases =
  (): Thunk<Promise<boolean>> =>
  async (dispatch, getState, {billing}) => {
    const entitlement = await billing.restore(
      selectDevice(getState()).entitlement,
    );
    dispatch(deviceChanged({entitlement}));
    return grantsPro(entitlement.state);
  };
