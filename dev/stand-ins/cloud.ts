import type {SyncRecord} from '../../logbook/sync/records';
import {
  droppedFiles,
  withoutKeys,
  withPushed,
} from '../../logbook/sync/storedRecords';
import type {Files} from '../../services/files';
import {
  SyncError,
  type SyncErrorReason,
  type SyncStore,
} from '../../services/syncStore';

/** One iCloud account in memory, which any number of devices can share. */
interface FakeCloud {
  state: {connection: 'online' | SyncErrorReason};
  /** What each device has pushed, by its name. */
  records: Map<string, SyncRecord[]>;
  images: Map<string, string>;
  /** Holds every call until the function that it returns is called. */
  delay(): () => void;
  storeFor(device: string, files: Files): SyncStore;
}

export const createCloud = (): FakeCloud => {
  const state: FakeCloud['state'] = {connection: 'online'};
  const records: FakeCloud['records'] = new Map();
  const images: FakeCloud['images'] = new Map();
  const lastWrites = new Map<string, number>();
  let writeCount = 0;
  let gate = Promise.resolve();

  const reach = async (): Promise<void> => {
    await gate;
    if (state.connection !== 'online') {
      throw new SyncError(state.connection);
    }
  };

  const change = async (
    device: string,
    edit: (held: SyncRecord[]) => SyncRecord[],
  ): Promise<void> => {
    await reach();
    const before = records.get(device) ?? [];
    const after = edit(before);
    droppedFiles(before, after).forEach(name => images.delete(name));
    records.set(device, after);
    lastWrites.set(device, ++writeCount);
  };

  const storeFor: FakeCloud['storeFor'] = (device, files) => ({
    pull: async (since = '0') => {
      await reach();
      const news = [...lastWrites].filter(
        ([writer, write]) => writer !== device && write > Number(since),
      );
      return {
        records: news.flatMap(([writer]) => records.get(writer) ?? []),
        marker: String(
          Math.max(Number(since), ...news.map(([, write]) => write)),
        ),
        holdsOurs: records.has(device),
        images: [...images.keys()],
      };
    },
    push: pushed => change(device, held => withPushed(held, pushed)),
    delete: ids => change(device, held => withoutKeys(held, ids)),
    pushFile: async (name, fromPath) => {
      await reach();
      images.set(name, await files.readBase64(fromPath));
    },
    pullFile: async (name, toPath) => {
      await reach();
      const image = images.get(name);
      if (image !== undefined) {
        await files.writeBase64(toPath, image);
      }
      return image !== undefined;
    },
  });

  const delay = (): (() => void) => {
    let open: () => void;
    gate = new Promise(resolve => (open = resolve));
    return () => open();
  };

  return {state, records, images, delay, storeFor};
};
