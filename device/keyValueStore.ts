import AsyncStorage from '@react-native-async-storage/async-storage';
import type {KeyValueStore} from '../services/keyValueStore';

// Android stores a larger value and then cannot read it back.
const MAX_VALUE_BYTES = 2_000_000;

export const keyValueStore: KeyValueStore = {
  read: (key: string): Promise<string | null> => AsyncStorage.getItem(key),
  write: async (key: string, value: string): Promise<void> => {
    if (new TextEncoder().encode(value).length > MAX_VALUE_BYTES) {
      throw new Error(`The value of ${key} is too large to store`);
    }
    await AsyncStorage.setItem(key, value);
  },
  remove: (key: string): Promise<void> => AsyncStorage.removeItem(key),
};
