export interface Sharer {
  /** Opens the share sheet for files of one type in the cache. Cancelling is no error. */
  share(paths: string[], mime: string): Promise<void>;
}
