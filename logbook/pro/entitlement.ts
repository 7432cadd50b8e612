import * as v from 'valibot';
import {type Day, dayOf, daysBetween} from '../days';
import {instant} from '../records/fields';

export const PRO_PRODUCT_ID = 'dittybox_pro_yearly';

// A contract can run for eleven months with no network.
const STALE_AFTER_DAYS = 365;

export const entitlementSchema = v.object({
  productId: v.string(),
  state: v.picklist(['none', 'trial', 'active', 'expired']),
  expiresAt: v.optional(instant),
  lastCheckedAt: instant,
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;
export type ProState = Entitlement['state'];

/** `expiresAt` plays no part: a subscription renews while its owner is at sea. */
export const proStateOn = (
  entitlement: Entitlement | undefined,
  today: Day,
): ProState => {
  if (!entitlement || entitlement.state === 'none') {
    return 'none';
  }
  const checkedOn = dayOf(new Date(entitlement.lastCheckedAt));
  const isStale = daysBetween(checkedOn, today) > STALE_AFTER_DAYS;
  return isStale ? 'expired' : entitlement.state;
};

export const grantsPro = (state: ProState): boolean =>
  state === 'trial' || state === 'active';

// Neither store tells when it gives a pending purchase up, but both have by then.
const PENDING_FOR_DAYS = 7;

export const isStillPending = (since: Day | undefined, today: Day): boolean =>
  since !== undefined && daysBetween(since, today) <= PENDING_FOR_DAYS;
