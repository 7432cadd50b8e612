import type {Reducer, Store} from '@reduxjs/toolkit';
import {
  type PersistedState,
  type Persistor,
  persistReducer,
  persistStore,
  type Storage,
} from 'redux-persist';
import {oneAtATime} from '../../logbook/queue';
import {LOGBOOK_VERSION} from '../../logbook/records/upgrade';
import type {Services} from '../../services/services';
import {saveFinished} from '../session';
import {setAside} from './setAside';
import {
  decodeStoredState,
  type Loaded,
  type LoadError,
  STORED_KEYS,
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
  /**
   * Stores a state before the app shows it, and rejects if it could not. Before a
   * load has succeeded, it replaces only a value that it has read, found damaged
   * and set aside.
   */
  overwrite(key: StoredKey, state: object): Promise<void>;
}

/**
 * Left to itself, redux-persist writes an empty state over the stored one after
 * a failed or slow read. So both keys are read and checked before it starts.
 */
export const createPersistence = (
  services: Services,
  getStore: () => Store,
): Persistence => {
  const {keyValueStore, logger} = services;
  const checkedStates = new Map<string, PersistedState>();
  let persistor: Persistor | undefined;

  const writer = createWriter(services, saved =>
    getStore().dispatch(saveFinished({failed: !saved})),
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
        version: LOGBOOK_VERSION,
        timeout: 0,
        serialize: false,
        storage,
        // Without this it would parse what has been parsed and checked already.
        getStoredState: () => storage.getItem(key),
      },
      reducer,
    ) as Reducer<State>;

  const read = async (key: StoredKey): Promise<Loaded> => {
    try {
      return decodeStoredState(key, await keyValueStore.read(key));
    } catch (error) {
      logger.error('load', error);
      return {key, reason: 'unreadable'};
    }
  };

  const load = oneAtATime(async (): Promise<LoadError | undefined> => {
    if (persistor) {
      return undefined;
    }
    for (const key of STORED_KEYS) {
      const loaded = await read(key);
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

  const setDamagedAside = async (key: StoredKey): Promise<void> => {
    const text = await keyValueStore.read(key);
    const loaded = decodeStoredState(key, text);
    if (text === null || !('reason' in loaded) || loaded.reason !== 'corrupt') {
      throw new Error('Only a damaged value may be replaced');
    }
    await setAside(services, key, text);
  };

  const overwrite = async (key: StoredKey, state: object): Promise<void> => {
    if (!persistor) {
      await setDamagedAside(key);
    }
    if (!(await save())) {
      throw new Error('An earlier change is still not stored');
    }
    await keyValueStore.write(key, JSON.stringify(withVersion(state)));
  };

  return {persisted, load, save, overwrite};
};
