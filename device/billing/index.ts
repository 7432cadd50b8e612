import {playBilling, storeKit} from 'dittybox-billing';
import type {Billing} from '../../services/billing';
import {appStoreBilling} from './appStore';
import {googlePlayBilling} from './googlePlay';

const platformBilling = (): Billing => {
  if (storeKit) {
    return appStoreBilling(storeKit);
  }
  if (playBilling) {
    return googlePlayBilling(playBilling);
  }
  throw new Error('dittybox-billing is not linked');
};

export const billing: Billing = platformBilling();
