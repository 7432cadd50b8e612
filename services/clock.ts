export interface Clock {
  now(): Date;
  after(milliseconds: number, callback: () => void): void;
  /** Calls back each time the device's day ends while the app is running. */
  onMidnight(listener: () => void): void;
}
