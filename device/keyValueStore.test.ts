import AsyncStorage from '@react-native-async-storage/async-storage';
import {keyValueStore} from './keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

it('reads a removed key as one that was never stored', async () => {
  await keyValueStore.write('logbook', '{}');

  await keyValueStore.remove('logbook');

  expect(await keyValueStore.read('logbook')).toBeNull();
});

it('does not take a failed read for an empty store', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Disk error'));

  await expect(keyValueStore.read('logbook')).rejects.toThrow('Disk error');
});

it('keeps the old value when the new has more bytes than Android reads back', async () => {
  await keyValueStore.write('logbook', 'old');

  await expect(
    keyValueStore.write('logbook', 'я'.repeat(1_000_001)),
  ).rejects.toThrow('too large');
  expect(await keyValueStore.read('logbook')).toBe('old');
});
