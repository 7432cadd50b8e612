import type {SyncRecord} from '../logbook/sync/records';

export type SyncErrorReason =
  | 'signedOut'
  | 'full'
  | 'unreachable'
  | 'newerVersion'
  | 'damaged';

export class SyncError extends Error {
  constructor(readonly reason: SyncErrorReason) {
    super(`iCloud: ${reason}`);
  }
}

/** What the store has of this device's own pushes. */
export type OwnRecords =
  | {status: 'unchanged' | 'missing'}
  | {status: 'read' | 'damaged'; records: SyncRecord[]};

export interface Pulled {
  /** Checked and upgraded, and possibly more than is new. */
  records: SyncRecord[];
  own: OwnRecords;
  /** The `since` of the next pull. It is the store's own, and not a time. */
  marker: string;
  /** The names of the attachments' files that the store has. */
  fileNames: string[];
  /** Why something, in either direction, has not arrived. */
  error?: SyncErrorReason;
}

/** The user's own cloud storage. A refusal rejects with a SyncError. */
export interface SyncStore {
  pull(since: string | undefined): Promise<Pulled>;
  /** Offline it still resolves, and the next pull tells that the upload waits. */
  push(records: SyncRecord[]): Promise<void>;
  /** Erases what this device pushed under these keys, files included. Ids and times stay. */
  delete(ids: string[]): Promise<void>;
  /** A file never changes once it has been written. */
  pushFile(name: string, fromPath: string): Promise<void>;
  /** For a name from the last pull. Resolves with false while the file is still on its way. */
  pullFile(name: string, toPath: string): Promise<boolean>;
}
