import type {PlayBilling, PlayOffer, PlayPurchase} from 'dittybox-billing';
import {type Entitlement, PRO_PRODUCT_ID} from '../../logbook/pro/entitlement';
import type {Billing, Product, Purchase} from '../../services/billing';
import {logger} from '../logger';
import {checkedNow, nothingOwned} from './entitlements';
import {daysIn, periodOf} from './periods';

const APP_ID = 'com.dittybox.app';
const TRIAL_MS = 7 * 24 * 60 * 60 * 1000;

const trialPeriodOf = (offer: PlayOffer): string | undefined =>
  offer.phases.find(phase => phase.free)?.period;

/** Play lists a trial only for an account that may take it. */
const offerFrom = async (store: PlayBilling): Promise<PlayOffer> => {
  const offers = await store.offers(PRO_PRODUCT_ID);
  const basePlan = offers.find(({phases}) => phases.length === 1);
  const offer = offers.find(trialPeriodOf) ?? basePlan;
  if (!offer) {
    throw new Error('Google Play has no offer for this account');
  }
  return offer;
};

const productOf = (offer: PlayOffer): Product => {
  const {price, period} = offer.phases[offer.phases.length - 1];
  const product = {price, period: periodOf(period)};
  const trialPeriod = trialPeriodOf(offer);
  return trialPeriod ? {...product, trialDays: daysIn(trialPeriod)} : product;
};

/** Finds the paid Pro purchase and acknowledges it, or Play refunds it. */
const acceptPro = async (
  store: PlayBilling,
  purchases: PlayPurchase[],
): Promise<PlayPurchase | undefined> => {
  const pro = purchases.find(
    ({paid, productIds}) => paid && productIds.includes(PRO_PRODUCT_ID),
  );
  if (pro && !pro.acknowledged) {
    // The user has paid, so Pro starts anyway. The next check tries again.
    await store
      .acknowledge(pro.token)
      .catch(error => logger.error('acknowledging a purchase', error));
  }
  return pro;
};

// A purchase does not say whether it is a trial, so its age has to.
const entitlementOf = (
  {purchasedAt}: PlayPurchase,
  beganAsTrial: boolean,
): Entitlement =>
  checkedNow(
    beganAsTrial && Date.now() < purchasedAt + TRIAL_MS ? 'trial' : 'active',
  );

export const googlePlayBilling = (store: PlayBilling): Billing => {
  // Closing Play's sheet sets off a check that knows nothing of the purchase.
  let hasChosenTrial = false;

  const entitlement = async (known?: Entitlement): Promise<Entitlement> => {
    const pro = await acceptPro(store, await store.purchases());
    if (pro) {
      return entitlementOf(pro, hasChosenTrial || known?.state === 'trial');
    }
    // Offline, Play answers from a cache that forgets purchases but may still
    // hold the product, so neither check is proof by itself.
    if (!(await store.isOnline())) {
      throw new Error('Google Play cannot be reached');
    }
    await store.offers(PRO_PRODUCT_ID);
    return nothingOwned(known);
  };

  const purchase = async (): Promise<Purchase> => {
    const offer = await offerFrom(store);
    hasChosenTrial = trialPeriodOf(offer) !== undefined;
    const {outcome, purchases} = await store.purchase(
      PRO_PRODUCT_ID,
      offer.token,
    );
    if (outcome === 'cancelled') {
      hasChosenTrial = false;
      return {outcome};
    }
    const pro = await acceptPro(
      store,
      outcome === 'alreadyOwned' ? await store.purchases() : purchases,
    );
    return pro
      ? {outcome: 'purchased', entitlement: entitlementOf(pro, hasChosenTrial)}
      : {outcome: 'pending'};
  };

  return {
    getProduct: (): Promise<Product> => offerFrom(store).then(productOf),
    purchase,
    entitlement,
    restore: entitlement,
    onChange: (listener: () => void): void => {
      store.onChange(listener);
    },
    manageUrl: `https://play.google.com/store/account/subscriptions?sku=${PRO_PRODUCT_ID}&package=${APP_ID}`,
    termsUrl: 'https://play.google.com/about/play-terms/',
  };
};
