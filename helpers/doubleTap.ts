import {TOUCH_TARGET} from '../theme/sizes';

const DOUBLE_TAP_MS = 350;

/** A point on the screen, the name of a native control, or nothing for a key or a screen reader. */
export type TapPlace = {x: number; y: number} | string | undefined;

export type DoubleTapTest = (place: TapPlace) => boolean;

const isSamePlace = (a: TapPlace, b: TapPlace): boolean =>
  typeof a === 'object' && typeof b === 'object'
    ? Math.hypot(a.x - b.x, a.y - b.y) < TOUCH_TARGET
    : a === b;

/** Tells whether a tap repeats the last one, whichever control has come under the finger since. */
export const createDoubleTapTest = (): DoubleTapTest => {
  let last: {at: number; place: TapPlace} | undefined;
  return place => {
    const at = performance.now();
    if (
      last &&
      at - last.at < DOUBLE_TAP_MS &&
      isSamePlace(last.place, place)
    ) {
      return true;
    }
    last = {at, place};
    return false;
  };
};
