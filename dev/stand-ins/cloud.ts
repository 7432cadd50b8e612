import type {CloudFile, Spec as ICloud} from 'dittybox-icloud';
import {createICloudSyncStore} from '../../device/sync/iCloudSyncStore';
import type {Files} from '../../services/files';
import type {SyncStore} from '../../services/syncStore';

/** Each file's version, by its name. */
type Listing = Record<string, number>;

/** A device's own copy of the container, which works offline too. */
interface LocalCopy {
  /** What the account had when the device last heard from it. */
  known: Listing;
  downloaded: Record<string, boolean>;
  /** Writes that are not uploaded yet. Null is a removal. */
  waiting: Record<string, number | null>;
}

interface Account {
  files: Listing;
  devices: Record<string, LocalCopy>;
}

/** iCloud in memory, under the app's real sync store. Any number of devices can share it. */
interface FakeCloud {
  state: {
    connection: 'online' | 'offline' | 'full' | 'signedOut';
    /** The devices that are offline even while the others are not. */
    atSea: string[];
    account: 'own' | 'another';
    /** A late listing is empty, though the files are there. */
    listing: 'prompt' | 'late';
    accounts: Partial<Record<'own' | 'another', Account>>;
    lastVersion: number;
  };
  /** Holds every call until the function that it returns is called. */
  delay(): () => void;
  /** The native module, as one device sees it. */
  moduleFor(device: string, files: Files): ICloud;
  storeFor(device: string, files: Files): SyncStore;
}

const nativeError = (code: string): Error =>
  Object.assign(new Error(`iCloud: ${code}`), {code});

const withChanges = (
  listing: Listing,
  changes: LocalCopy['waiting'],
): Listing =>
  Object.fromEntries(
    Object.entries({...listing, ...changes}).flatMap(([name, version]) =>
      version ? [[name, version]] : [],
    ),
  );

export const createCloud = (
  contents: Map<string, string> = new Map(),
): FakeCloud => {
  const state: FakeCloud['state'] = {
    connection: 'online',
    atSea: [],
    account: 'own',
    listing: 'prompt',
    accounts: {},
    lastVersion: 0,
  };
  let delayed = Promise.resolve();

  const account = (): Account =>
    (state.accounts[state.account] ??= {files: {}, devices: {}});
  const isOnline = (device: string): boolean =>
    state.connection !== 'offline' && !state.atSea.includes(device);

  /** What the system does in the background, whether the app runs or not. */
  const transfer = (): void => {
    const connected = Object.entries(account().devices).flatMap(
      ([device, copy]) => (isOnline(device) ? [copy] : []),
    );
    for (const copy of state.connection === 'full' ? [] : connected) {
      account().files = withChanges(account().files, copy.waiting);
      copy.waiting = {};
    }
    connected.forEach(copy => (copy.known = account().files));
  };

  const moduleFor: FakeCloud['moduleFor'] = (device, files) => {
    const open = async (): Promise<LocalCopy> => {
      await delayed;
      if (state.connection === 'signedOut') {
        throw nativeError('signedOut');
      }
      return (account().devices[device] ??= {
        known: {},
        downloaded: {},
        waiting: {},
      });
    };

    const read = async (name: string): Promise<string> => {
      const {known, waiting, downloaded} = await open();
      const version = name in waiting ? waiting[name] : known[name];
      if (!isOnline(device) && !(version && downloaded[name])) {
        throw nativeError('unreachable');
      }
      if (!version) {
        throw nativeError('notFound');
      }
      downloaded[name] = true;
      return contents.get(`/icloud/${version}`) ?? '';
    };

    const write = async (name: string, content: string): Promise<void> => {
      const {waiting, downloaded} = await open();
      waiting[name] = ++state.lastVersion;
      downloaded[name] = true;
      contents.set(`/icloud/${state.lastVersion}`, content);
    };

    const list = async (): Promise<CloudFile[]> => {
      const copy = await open();
      transfer();
      const listing =
        state.listing === 'late' ? {} : withChanges(copy.known, copy.waiting);
      return Object.entries(listing).map(([name, version]) => ({
        name,
        version: String(version),
        downloaded: copy.downloaded[name] ?? false,
        uploaded: !(name in copy.waiting),
        uploadError:
          name in copy.waiting && state.connection === 'full' ? 'full' : '',
      }));
    };

    return {
      deviceId: async () => device,
      list,
      download: async name => {
        (await open()).downloaded[name] = isOnline(device);
      },
      readText: read,
      writeText: write,
      copyIn: async (fromPath, name) =>
        write(name, await files.readBase64(fromPath)),
      copyOut: async (name, toPath) =>
        files.writeBase64(toPath, await read(name)),
      remove: async name => {
        (await open()).waiting[name] = null;
      },
    };
  };

  const delay = (): (() => void) => {
    let release: () => void;
    delayed = new Promise(resolve => (release = resolve));
    return () => release();
  };

  return {
    state,
    delay,
    moduleFor,
    storeFor: (device, files) =>
      createICloudSyncStore(moduleFor(device, files)),
  };
};
