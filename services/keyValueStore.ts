export interface KeyValueStore {
  /** Resolves with null when nothing was ever stored under the key. */
  read(key: string): Promise<string | null>;
  /** Stores the whole value or, on failure, leaves the old one. */
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
