import type {BillingPeriod} from '../../services/billing';

const units: Record<string, BillingPeriod['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

const daysPerUnit: Record<BillingPeriod['unit'], number> = {
  day: 1,
  week: 7,
  month: 30,
  year: 365,
};

/** Reads an ISO 8601 duration. Play writes ten days as P1W3D. */
const partsOf = (duration: string): BillingPeriod[] => {
  const parts = duration.match(/\d+[DWMY]/g);
  if (!parts) {
    throw new Error(`The store gave an unknown period: "${duration}"`);
  }
  return parts.map(part => ({
    unit: units[part.slice(-1)],
    count: Number(part.slice(0, -1)),
  }));
};

export const daysIn = (duration: string): number =>
  partsOf(duration).reduce(
    (days, {unit, count}) => days + daysPerUnit[unit] * count,
    0,
  );

/** A billing period, unlike a trial, always has a single unit. */
export const periodOf = (duration: string): BillingPeriod =>
  partsOf(duration)[0];
