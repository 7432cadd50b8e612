import {createCloud} from '../../dev/stand-ins/cloud';
import {createICloudSyncStore} from '../../device/sync/iCloudSyncStore';

/** The native module's side of iCloud, in memory, under the real sync store. */
export const createICloudContainer = () => {
  const state = {connection: 'online'};
  const entries = new Map();
  let writeCount = 0;
  let gate;

  const write = (name, content) =>
    entries.set(name, {
      content,
      name,
      version: String(++writeCount),
      downloaded: true,
      uploaded: true,
      uploadError: '',
    });

  const whenOnline =
    call =>
    async (...args) => {
      await gate;
      if (state.connection !== 'online') {
        throw Object.assign(new Error('iCloud refused'), {
          code: state.connection,
        });
      }
      return call(...args);
    };

  const storeFor = (device, files) =>
    createICloudSyncStore({
      deviceId: async () => device,
      list: whenOnline(() => [...entries.values()].map(entry => ({...entry}))),
      download: whenOnline(name => (entries.get(name).downloaded = true)),
      readText: whenOnline(name => entries.get(name).content),
      writeText: whenOnline(write),
      copyIn: whenOnline(async (path, name) =>
        write(name, await files.readBase64(path)),
      ),
      copyOut: whenOnline((name, path) =>
        files.writeBase64(path, entries.get(name).content),
      ),
      remove: whenOnline(name => entries.delete(name)),
    });

  return {
    state,
    entries,
    storeFor,
    delay: () => (gate = new Promise(() => {})),
    empty: () => entries.clear(),
    dump: () => JSON.stringify([...entries]),
  };
};

const createFakeCloud = () => {
  const cloud = createCloud();
  return {
    ...cloud,
    empty: () => [cloud.records, cloud.images].forEach(held => held.clear()),
    dump: () => JSON.stringify([...cloud.records, ...cloud.images]),
  };
};

export const BOTH_STORES = [
  ['the fake store', createFakeCloud],
  ['the iCloud store', createICloudContainer],
];
