/** Paths are absolute and bare: no `file://`, no percent-encoding. */
export interface Files {
  /** Kept for good, and included in the phone's own backups. */
  appFolder: string;
  /** The only folder that the share sheet can reach. */
  cacheFolder: string;
  /** The address by which an Image shows the file. */
  uriOf(path: string): string;
  exists(path: string): Promise<boolean>;
  sizeOf(path: string): Promise<number>;
  /** The same text for files with the same bytes, on every device. */
  hashOf(path: string): Promise<string>;
  /** The names of what the folder holds. Rejects when there is no folder. */
  list(folder: string): Promise<string[]>;
  /** Makes parents too, and accepts a folder that is there. */
  makeFolder(folder: string): Promise<void>;
  /** Slow on Hermes: for small UTF-8 files only. */
  readText(path: string): Promise<string>;
  /** Slow on Hermes: for small UTF-8 files only. */
  writeText(path: string, text: string): Promise<void>;
  readBase64(path: string): Promise<string>;
  /** The range, in bytes, must lie within the file. */
  readBase64Range(path: string, start: number, length: number): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  appendBase64(path: string, base64: string): Promise<void>;
  /** Rejects when the target exists. */
  copy(from: string, to: string): Promise<void>;
  /** Rejects when the target exists. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, and accepts that it is gone already. */
  remove(path: string): Promise<void>;
}
