import type {StoreKit, StoreKitSubscription} from 'dittybox-billing';
import {
  type Entitlement,
  grantsPro,
  PRO_PRODUCT_ID,
  type ProState,
} from '../../logbook/pro/entitlement';
import type {Billing, Product, Purchase} from '../../services/billing';
import {checkedNow, nothingOwned} from './entitlements';
import {daysIn, periodOf} from './periods';

const stateOf = ({
  current,
  revoked,
  introductory,
}: StoreKitSubscription): ProState => {
  if (!current || revoked) {
    return 'expired';
  }
  return introductory ? 'trial' : 'active';
};

/** Offline, StoreKit lets a subscription run out that has renewed ashore. */
const mayHaveRenewed = (subscription: StoreKitSubscription): boolean =>
  !subscription.current &&
  !subscription.revoked &&
  subscription.willRenew !== false &&
  subscription.signedAt < (subscription.expiresAt ?? 0);

const entitlementOf = (subscription: StoreKitSubscription): Entitlement => ({
  ...checkedNow(stateOf(subscription)),
  ...(subscription.expiresAt !== undefined && {
    expiresAt: new Date(subscription.expiresAt).toISOString(),
  }),
});

export const appStoreBilling = (store: StoreKit): Billing => {
  const getProduct = async (): Promise<Product> => {
    const {price, period, trialPeriod, eligibleForTrial} = await store.product(
      PRO_PRODUCT_ID,
    );
    const product = {price, period: periodOf(period)};
    return trialPeriod && eligibleForTrial
      ? {...product, trialDays: daysIn(trialPeriod)}
      : product;
  };

  const entitlement = async (known?: Entitlement): Promise<Entitlement> => {
    const subscription = await store.subscription(PRO_PRODUCT_ID);
    if (!subscription) {
      // An empty cache looks the same, but the product has to be fetched.
      await getProduct();
      return nothingOwned(known);
    }
    if (mayHaveRenewed(subscription)) {
      throw new Error('The App Store has not been reached since the renewal');
    }
    return entitlementOf(subscription);
  };

  const purchase = async (): Promise<Purchase> => {
    const outcome = await store.purchase(PRO_PRODUCT_ID);
    if (outcome === 'pending' || outcome === 'cancelled') {
      return {outcome};
    }
    // StoreKit can answer with an old, unfinished transaction that has run out.
    const bought = await entitlement();
    if (!grantsPro(bought.state)) {
      throw new Error('The App Store did not start the subscription');
    }
    return {outcome: 'purchased', entitlement: bought};
  };

  return {
    getProduct,
    purchase,
    entitlement,
    restore: async (known?: Entitlement): Promise<Entitlement> => {
      await store.sync();
      return entitlement(known);
    },
    onChange: (listener: () => void): void => {
      store.onChange(listener);
    },
    manageUrl: 'https://apps.apple.com/account/subscriptions',
    termsUrl:
      'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  };
};
