export interface Logger {
  /** Writes to the device's own log. `source` says what the app was doing. */
  error(source: string, error: unknown): void;
}
