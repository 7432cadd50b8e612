import {useSyncExternalStore} from 'react';

interface Observable<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: () => void): () => void;
}

export const observable = <Value>(initial: Value): Observable<Value> => {
  const listeners = new Set<() => void>();
  let current = initial;
  return {
    get: () => current,
    set: value => {
      current = value;
      listeners.forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

export const useObservable = <Value>({
  subscribe,
  get,
}: Observable<Value>): Value => useSyncExternalStore(subscribe, get);
