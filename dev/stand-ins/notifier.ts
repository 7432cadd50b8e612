import type {Notifier} from '../../services/notifier';
import type {Permission} from '../../services/system';
import type {MovableClock} from './clock';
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
  /** Those that were shown as the clock passed their time. */
  delivered: Scheduled[];
  /** A tap before the app has started is held for it. */
  tap(id: string): void;
}

export const createNotifier = (clock: MovableClock): RecordingNotifier => {
  const state: RecordingNotifier['state'] = {permission: 'undecided'};
  const byId = new Map<string, Scheduled>();
  const heldTaps: string[] = [];
  let onTap = (id: string): unknown => heldTaps.push(id);
  const delivered: Scheduled[] = [];

  clock.onMove(() => {
    for (const due of [...byId.values()].filter(
      ({fireAt}) => fireAt <= clock.now(),
    )) {
      byId.delete(due.id);
      if (state.permission === 'granted') {
        delivered.push(due);
      }
    }
  });

  return {
    state,
    delivered,
    ...permitting(state),
    nameChannel: async () => {},
    schedule: async (id, fireAt, title, body) => {
      if (fireAt <= clock.now()) {
        throw new Error('The time has passed');
      }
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
