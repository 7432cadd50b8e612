import type {Permission} from './system';

export interface Notifier {
  /** Android answers "denied" even before it has asked. */
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Names the reminders in Android's settings. Comes before `schedule`. */
  nameChannel(name: string): Promise<void>;
  /** Replaces whatever was scheduled under the same id. */
  schedule(
    id: string,
    fireAt: Date,
    title: string,
    body: string,
  ): Promise<void>;
  /** Leaves alone a notification that has already been shown. */
  cancel(id: string): Promise<void>;
  /** Good for cancelling, but no proof that an alarm is really armed. */
  scheduledIds(): Promise<string[]>;
  /** Tells of each tapped notification once, even one that launched the app. */
  onOpened(listener: (id: string) => void): void;
}
