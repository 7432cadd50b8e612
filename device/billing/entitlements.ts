import {
  type Entitlement,
  PRO_PRODUCT_ID,
  type ProState,
} from '../../logbook/pro/entitlement';

export const checkedNow = (state: ProState): Entitlement => ({
  productId: PRO_PRODUCT_ID,
  state,
  lastCheckedAt: new Date().toISOString(),
});

/** For a store that was reached and knows of no subscription. */
export const nothingOwned = (known: Entitlement | undefined): Entitlement =>
  checkedNow(known && known.state !== 'none' ? 'expired' : 'none');
