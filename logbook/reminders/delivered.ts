import type {Instant} from '../records/fields';

const DAY_MS = 86_400_000;

/** When each notification is due, by its id. */
export type DueTimes = Record<string, Instant>;

/**
 * The armed notifications that have fired: the system no longer has them, and
 * their time is near. A ship's clock goes back by at most a day, at the date
 * line, so one that is gone with longer to wait was lost and is armed again.
 */
export const deliveredReminders = (
  armed: DueTimes,
  scheduledIds: string[],
  now: Date,
): DueTimes =>
  Object.fromEntries(
    Object.entries(armed).filter(([id, dueAt]) => {
      const wait = Date.parse(dueAt) - now.getTime();
      return !scheduledIds.includes(id) && wait <= DAY_MS && wait > -2 * DAY_MS;
    }),
  );
