import type {SyncRecord} from '../logbook/sync/records';

export type SyncErrorReason = 'signedOut' | 'full' | 'unreachable';

export class SyncError extends Error {
  constructor(readonly trouble: SyncErrorReason) {
    super(`iCloud: ${trouble}`);
  }
}

export interface Pulled {
  /** Unchecked, and possibly more than is new. */
  records: unknown[];
  /** The `since` of the next pull. It is the store's own, and not a time. */
  marker: string;
  /** False when the store has nothing from this device, as after a wipe. */
  holdsOurs: boolean;
  /** The names of the images that the store holds. */
  images: string[];
  /** Why something, in either direction, is still on its way. */
  trouble?: SyncErrorReason;
}

/** The user's own cloud storage. A refusal rejects with a SyncError. */
export interface SyncStore {
  pull(since: string | undefined): Promise<Pulled>;
  push(records: SyncRecord[]): Promise<void>;
  /** Removes what this device pushed under these keys, images included. */
  delete(ids: string[]): Promise<void>;
  /** An image never changes once it has been written. */
  pushFile(name: string, fromPath: string): Promise<void>;
  /** Resolves with false while the image is still on its way. */
  pullFile(name: string, toPath: string): Promise<boolean>;
}
