import type {IncomingFile} from './incomingFiles';

/** The system's picker, for files outside the app. False means cancelled. */
export interface FilePicker {
  /** Lets the user choose any file, and leaves a copy of it at `path`. */
  pickInto(path: string): Promise<boolean>;
  /** Lets the user choose any number of files of any type. Empty when cancelled. */
  pickMany(): Promise<IncomingFile[]>;
  /** Saves a copy under the same name where the user chooses. */
  saveCopy(path: string, mime: string): Promise<boolean>;
}
