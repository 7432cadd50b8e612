/** A file from outside the app, as a temporary copy that the receiver removes. */
export interface IncomingFile {
  /** As the sender gave it: for showing, and never part of a path. */
  name: string;
  /** Absent when the file could not be copied. */
  path?: string;
}

/** "Open in Dittybox", and Share from another app. */
export interface IncomingFiles {
  /** Tells of each batch once, even one that launched the app. */
  onReceived(listener: (files: IncomingFile[]) => void): void;
}
