import {LogbookFullError} from '../../logbook/records/size';
import {isTombstone} from '../../logbook/records/stamps';
import {
  type SyncProgress,
  versionsIn,
  waitingRecords,
} from '../../logbook/sync/progress';
import {
  fromSyncRecords,
  syncKeyOf,
  type SyncRecord,
  validSyncRecords,
} from '../../logbook/sync/records';
import {SyncError, type SyncStore} from '../../services/syncStore';
import {deviceChanged, selectDevice} from '../device';
import {mergeChecked} from '../edits';
import {selectLogbook} from '../logbook';
import type {Thunk} from '../types';
import {pullFiles, pushFiles} from './files';
import type {SyncHoldUp} from './slice';

interface PassOutcome {
  holdUp?: SyncHoldUp;
  /** No write is left to be seen in iCloud, and no image is awaited from it. */
  isSettled: boolean;
}

const pushRecords = async (
  syncStore: SyncStore,
  waiting: SyncRecord[],
): Promise<void> => {
  const purged = waiting.filter(({record}) => isTombstone(record));
  if (purged.length > 0) {
    await syncStore.delete(purged.map(syncKeyOf));
  }
  if (waiting.length > 0) {
    await syncStore.push(waiting);
  }
};

const noteProgress =
  (before: SyncProgress, after: SyncProgress): Thunk<void> =>
  (dispatch, getState) => {
    // A restore during the pass has reset the progress, and that must stand.
    const wasReset = selectDevice(getState()).syncProgress !== before;
    const hasMoved =
      after.marker !== before.marker || after.pushed !== before.pushed;
    if (hasMoved && !wasReset) {
      dispatch(deviceChanged({syncProgress: after}));
    }
  };

const exchange =
  (syncStore: SyncStore): Thunk<Promise<PassOutcome>> =>
  async (dispatch, getState, {enqueue, persistence}) => {
    const progress = selectDevice(getState()).syncProgress;
    const pulled = await syncStore.pull(progress.marker);
    const arrivals = fromSyncRecords(validSyncRecords(pulled.records));
    await enqueue(async () => dispatch(mergeChecked(arrivals)));
    // The marker may move only once what it stands for is stored.
    if (!(await persistence.save())) {
      return {holdUp: 'deviceFull', isSettled: false};
    }
    const heldImages = new Set(pulled.images);
    const missing = await dispatch(pullFiles(syncStore, heldImages));

    const pushed = pulled.holdsOurs ? progress.pushed : {};
    const logbook = selectLogbook(getState());
    const waiting = waitingRecords(logbook, pushed);
    await pushRecords(syncStore, waiting);
    dispatch(
      noteProgress(progress, {
        marker: pulled.marker,
        pushed: waiting.length > 0 ? versionsIn(logbook) : pushed,
      }),
    );
    await dispatch(pushFiles(syncStore, heldImages));

    const isDownloading = missing.some(name => heldImages.has(name));
    return {
      holdUp: pulled.trouble ?? (isDownloading ? 'unreachable' : undefined),
      isSettled: waiting.length + missing.length === 0,
    };
  };

const holdUpFor = (error: unknown): SyncHoldUp => {
  if (error instanceof SyncError) {
    return error.trouble;
  }
  return error instanceof LogbookFullError ? 'deviceFull' : 'unreachable';
};

export const runSync =
  (syncStore: SyncStore): Thunk<Promise<PassOutcome>> =>
  dispatch =>
    dispatch(exchange(syncStore)).catch(error => ({
      holdUp: holdUpFor(error),
      isSettled: false,
    }));
