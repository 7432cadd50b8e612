interface Cache<Key, Value> {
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
    const value = cache.get(key) ?? compute(key);
    cache.set(key, value);
    return value;
  };
