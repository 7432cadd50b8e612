import type {Entitlement} from '../logbook/pro/entitlement';

export interface BillingPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface Product {
  /** As the store writes it, in the account's currency. */
  price: string;
  period: BillingPeriod;
  /** Present only while this store account may still take the trial. */
  trialDays?: number;
}

export type Purchase =
  | {outcome: 'purchased'; entitlement: Entitlement}
  | {outcome: 'pending' | 'cancelled'};

/**
 * Every call rejects when the store was not really reached. `known` is the
 * last answer: Google Play tells neither a trial nor a lapse by itself.
 */
export interface Billing {
  getProduct(): Promise<Product>;
  purchase(): Promise<Purchase>;
  restore(known?: Entitlement): Promise<Entitlement>;
  entitlement(known?: Entitlement): Promise<Entitlement>;
  /** Calls back when the store has news, such as a pending purchase settled. */
  onChange(listener: () => void): void;
  /** The store's own page for changing or cancelling the subscription. */
  manageUrl: string;
  termsUrl: string;
}
