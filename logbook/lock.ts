const LOCK_AFTER_MS = 60_000;

/** A clock that went backwards could hide any absence, so it locks too. */
export const locksOnReturn = (leftAt: number, returnedAt: number): boolean =>
  returnedAt < leftAt || returnedAt - leftAt > LOCK_AFTER_MS;
