export interface Sharer {
  /** Opens the share sheet for a file in the cache. Cancelling is no error. */
  share(path: string, mime: string): Promise<void>;
}
