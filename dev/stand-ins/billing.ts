import {addDays} from 'date-fns/addDays';
import {
  type Entitlement,
  PRO_PRODUCT_ID,
  type ProState,
} from '../../logbook/pro/entitlement';
import type {Instant} from '../../logbook/records/fields';
import type {Billing, Purchase} from '../../services/billing';
import type {Clock} from '../../services/clock';

interface FakeBilling extends Billing {
  state: {
    account: ProState;
    connection: 'reachable' | 'unreachable';
    nextPurchase: Purchase['outcome'];
    trialEndsAt?: Instant;
  };
  /** Tells the app that the store has news. */
  announce(): void;
}

const TRIAL_DAYS = 7;

export const createBilling = (clock: Clock): FakeBilling => {
  const state: FakeBilling['state'] = {
    account: 'none',
    connection: 'reachable',
    nextPurchase: 'purchased',
  };
  let onChange: (() => void) | undefined;

  const reach = (): void => {
    if (state.connection === 'unreachable') {
      throw new Error('The store is unreachable');
    }
  };

  const entitlement = async (): Promise<Entitlement> => {
    reach();
    return {
      productId: PRO_PRODUCT_ID,
      state: state.account,
      expiresAt: state.account === 'trial' ? state.trialEndsAt : undefined,
      lastCheckedAt: clock.now().toISOString(),
    };
  };

  return {
    state,
    getProduct: async () => {
      reach();
      return {
        price: '€19.99',
        period: {unit: 'year', count: 1},
        trialDays: state.account === 'none' ? TRIAL_DAYS : undefined,
      };
    },
    purchase: async () => {
      reach();
      if (state.nextPurchase !== 'purchased') {
        return {outcome: state.nextPurchase};
      }
      state.account = state.account === 'none' ? 'trial' : 'active';
      state.trialEndsAt = addDays(clock.now(), TRIAL_DAYS).toISOString();
      return {outcome: 'purchased', entitlement: await entitlement()};
    },
    restore: entitlement,
    entitlement,
    onChange: listener => {
      onChange = listener;
    },
    announce: () => onChange?.(),
    manageUrl: 'https://store.example/subscriptions',
    termsUrl: 'https://store.example/terms',
  };
};
