import type {PersistedState} from 'redux-persist';
import * as v from 'valibot';
import {logbookSchema} from '../../logbook/records/logbook';
import type {KeyValueStore} from '../../services/keyValueStore';
import {deviceSchema} from '../device';

/** Raise it, and migrate in `decode`, whenever a stored shape changes. */
export const STORED_VERSION = 1;

const schemas = {logbook: logbookSchema, device: deviceSchema};

export type StoredKey = keyof typeof schemas;

export interface LoadError {
  key: StoredKey;
  reason: 'unreadable' | 'corrupt' | 'newerVersion';
}

type Loaded = {state: PersistedState} | LoadError;

const versionSchema = v.object({_persist: v.object({version: v.number()})});

export const withVersion = (state: object): PersistedState => ({
  ...state,
  _persist: {version: STORED_VERSION, rehydrated: true},
});

const decode = (key: StoredKey, text: string): Loaded => {
  try {
    const json: unknown = JSON.parse(text);
    if (v.parse(versionSchema, json)._persist.version > STORED_VERSION) {
      return {key, reason: 'newerVersion'};
    }
    return {state: withVersion(v.parse(schemas[key], json))};
  } catch {
    return {key, reason: 'corrupt'};
  }
};

export const readStoredState = async (
  keyValueStore: KeyValueStore,
  key: StoredKey,
): Promise<Loaded> => {
  try {
    const text = await keyValueStore.read(key);
    return text === null ? {state: undefined} : decode(key, text);
  } catch {
    return {key, reason: 'unreadable'};
  }
};
