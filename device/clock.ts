import timeZone from 'dittybox-time-zone';
import {dayOf} from '../logbook/days';
import type {Clock} from '../services/clock';

const CHECK_EVERY_MS = 60_000;

// Left to itself, Hermes keeps the time zone in which the app was started.
const now = (): Date => {
  timeZone?.refresh();
  return new Date();
};

export const clock: Clock = {
  now,
  after: (milliseconds: number, callback: () => void): void => {
    setTimeout(callback, milliseconds);
  },
  // A timer aimed at midnight would miss once the zone or the clock changed.
  onMidnight: (listener: () => void): void => {
    let lastDay = dayOf(now());
    setInterval(() => {
      const day = dayOf(now());
      if (day !== lastDay) {
        lastDay = day;
        listener();
      }
    }, CHECK_EVERY_MS);
  },
};
