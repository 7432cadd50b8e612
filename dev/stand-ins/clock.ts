import {dayOf} from '../../logbook/days';
import type {Clock} from '../../services/clock';

export interface MovableClock extends Clock {
  /** For the other stand-ins, which hear of a move before the app does. */
  onMove(listener: () => void): void;
  state: {offset: number};
  /** Also runs whatever has come due, so moving by 0 is a tick. */
  move(milliseconds: number): void;
}

export const createClock = (baseTime: () => number): MovableClock => {
  const state = {offset: 0};
  const now = (): Date => new Date(baseTime() + state.offset);
  let timers: {at: number; callback(): void}[] = [];
  let atMidnight: (() => void) | undefined;
  const moveListeners: (() => void)[] = [];
  let lastDay = dayOf(now());

  return {
    state,
    now,
    after: (milliseconds, callback) => {
      timers.push({at: now().getTime() + milliseconds, callback});
    },
    onMidnight: listener => {
      atMidnight = listener;
    },
    onMove: listener => {
      moveListeners.push(listener);
    },
    move: milliseconds => {
      state.offset += milliseconds;
      moveListeners.forEach(listener => listener());
      const due = timers.filter(({at}) => at <= now().getTime());
      timers = timers.filter(timer => !due.includes(timer));
      due.forEach(timer => timer.callback());
      if (dayOf(now()) !== lastDay) {
        lastDay = dayOf(now());
        atMidnight?.();
      }
    },
  };
};
