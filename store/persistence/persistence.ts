import type {Reducer, Store} from '@reduxjs/toolkit';
import {
  type PersistedState,
  type Persistor,
  persistReducer,
  persistStore,
  type Storage,
} from 'redux-persist';
import {oneAtATime} from '../../logbook/queue';
import type {KeyValueStore} from '../../services/keyValueStore';
import {sessionChanged} from '../session';
import {
  type LoadError,
  readStoredState,
  STORED_VERSION,
  type StoredKey,
  withVersion,
} from './storedState';
import {createWriter} from './writer';

export interface Persistence {
  persisted<State>(key: StoredKey, reducer: Reducer<State>): Reducer<State>;
  /** Nothing is written until this has resolved without a failure. */
  load(): Promise<LoadError | undefined>;
  /** Writes what is waiting, and tells whether the state is really stored. */
  save(): Promise<boolean>;
  /** Stores a state before the app takes it up. Rejects if it could not. */
  overwrite(key: StoredKey, state: object): Promise<void>;
}

/**
 * Left to itself, redux-persist writes an empty state over the stored one after
 * a failed or slow read. So both keys are read and checked before it starts.
 */
export const createPersistence = (
  keyValueStore: KeyValueStore,
  getStore: () => Store,
): Persistence => {
  const checkedStates = new Map<string, PersistedState>();
  let persistor: Persistor | undefined;

  const writer = createWriter(keyValueStore, saved =>
    getStore().dispatch(sessionChanged({saveFailed: !saved})),
  );

  const storage: Storage = {
    getItem: async key => checkedStates.get(key),
    setItem: writer.write,
    removeItem: () => Promise.reject(new Error('Stored state is never purged')),
  };

  const persisted = <State>(
    key: StoredKey,
    reducer: Reducer<State>,
  ): Reducer<State> =>
    persistReducer(
      {
        key,
        keyPrefix: '',
        version: STORED_VERSION,
        timeout: 0,
        serialize: false,
        storage,
        // Without this it would parse what has been parsed and checked already.
        getStoredState: () => storage.getItem(key),
      },
      reducer,
    ) as Reducer<State>;

  const load = oneAtATime(async () => {
    if (persistor) {
      return undefined;
    }
    for (const key of ['logbook', 'device'] as const) {
      const loaded = await readStoredState(keyValueStore, key);
      if ('reason' in loaded) {
        return loaded;
      }
      checkedStates.set(key, loaded.state);
    }
    await new Promise<void>(rehydrated => {
      persistor = persistStore(getStore(), null, rehydrated);
    });
    return undefined;
  });

  const save = async (): Promise<boolean> => {
    await persistor?.flush();
    return writer.writeWaiting();
  };

  const setAside = async (key: StoredKey): Promise<void> => {
    // What cannot even be read cannot be kept, and must not bar a restore.
    const unusable = await keyValueStore.read(key).catch(() => null);
    if (unusable !== null) {
      await keyValueStore.write(`${key}.unusable`, unusable);
    }
  };

  const overwrite = async (key: StoredKey, state: object): Promise<void> => {
    if (!persistor) {
      await setAside(key);
    }
    if (!(await save())) {
      throw new Error('An earlier change is still not stored');
    }
    await keyValueStore.write(key, JSON.stringify(withVersion(state)));
  };

  return {persisted, load, save, overwrite};
};
