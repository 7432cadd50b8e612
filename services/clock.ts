export interface Clock {
  now(): Date;
  /** Calls back each time the device's day ends while the app is running. */
  onMidnight(listener: () => void): void;
}
