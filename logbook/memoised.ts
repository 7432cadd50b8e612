interface Cache<Key, Value> {
  has(key: Key): boolean;
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** Computes once for each key. Give it a WeakMap when the keys come and go. */
export const memoised =
  <Key, Value>(
    compute: (key: Key) => Value,
    cache: Cache<Key, Value> = new Map(),
  ): ((key: Key) => Value) =>
  key => {
    if (!cache.has(key)) {
      cache.set(key, compute(key));
    }
    return cache.get(key) as Value;
  };
