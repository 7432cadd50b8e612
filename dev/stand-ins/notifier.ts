import type {Notifier} from '../../services/notifier';
import type {Permission} from '../../services/system';
import {permitting} from './permission';

interface Scheduled {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
}

interface RecordingNotifier extends Notifier {
  state: {permission: Permission};
  /** The soonest first. */
  scheduled(): Scheduled[];
  /** A tap before the app has started is held for it. */
  tap(id: string): void;
}

export const createNotifier = (): RecordingNotifier => {
  const state: RecordingNotifier['state'] = {permission: 'undecided'};
  const byId = new Map<string, Scheduled>();
  const heldTaps: string[] = [];
  let onTap = (id: string): unknown => heldTaps.push(id);
  return {
    state,
    ...permitting(state),
    nameChannel: async () => {},
    schedule: async (id, fireAt, title, body) => {
      byId.set(id, {id, fireAt, title, body});
    },
    cancel: async id => {
      byId.delete(id);
    },
    scheduledIds: async () => [...byId.keys()],
    onOpened: listener => {
      onTap = listener;
      heldTaps.splice(0).forEach(listener);
    },
    scheduled: () =>
      [...byId.values()].sort(
        (a, b) => a.fireAt.getTime() - b.fireAt.getTime(),
      ),
    tap: id => onTap(id),
  };
};
