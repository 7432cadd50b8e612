import type {KeyValueStore} from '../../services/keyValueStore';

interface MemoryKeyValueStore extends KeyValueStore {
  state: {
    values: Record<string, string>;
    failing: 'nothing' | 'reads' | 'writes';
  };
}

export const createKeyValueStore = (): MemoryKeyValueStore => {
  const state: MemoryKeyValueStore['state'] = {values: {}, failing: 'nothing'};
  return {
    state,
    read: async key => {
      if (state.failing === 'reads') {
        throw new Error('The storage cannot be read');
      }
      return state.values[key] ?? null;
    },
    write: async (key, value) => {
      if (state.failing === 'writes') {
        throw new Error('The storage is full');
      }
      state.values[key] = value;
    },
    remove: async key => {
      delete state.values[key];
    },
  };
};
