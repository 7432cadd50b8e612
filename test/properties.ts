import fc from 'fast-check';
import {plusDays} from '../logbook/days';

export const SEEDED = {seed: 20270107, numRuns: 100};

/** A day in 2024 or the four years after it. */
export const anyDay = fc
  .integer({min: 0, max: 1800})
  .map(days => plusDays('2024-01-01', days));

export const anyContractDates = fc
  .tuple(anyDay, fc.option(fc.integer({min: 0, max: 700}), {nil: undefined}))
  .map(([signOn, length]) => ({
    signOn,
    signOff: length === undefined ? undefined : plusDays(signOn, length),
  }));
