import {isTombstone} from '../../logbook/records/stamps';
import {
  includesPushed,
  restarted,
  type SyncProgress,
  type Versions,
  versionsOf,
  waitingRecords,
} from '../../logbook/sync/progress';
import {
  fromSyncRecords,
  syncKeyOf,
  type SyncRecord,
  toSyncRecords,
} from '../../logbook/sync/records';
import {revivals} from '../../logbook/sync/revivals';
import type {OwnRecords, SyncStore} from '../../services/syncStore';
import {cloudCopyLost, selectDevice, syncProgressed} from '../device';
import {mergeChecked} from '../edits';
import {selectLogbook} from '../logbook';
import type {RootState} from '../rootReducer';
import type {Thunk} from '../types';
import {dropUnsyncedDeletions, pullFiles, pushFiles} from './files';
import {recordsArrived, type SyncStatusError} from './slice';

export interface SyncResult {
  error?: SyncStatusError;
  /** Something was written, and has yet to be seen in iCloud. */
  hasWritten?: boolean;
  /** Some attachment's file is neither here nor in iCloud. */
  lacksFiles?: boolean;
}

/** A logbook that lacks what was pushed from it has been lost, and iCloud refills it. */
const progressToUse = (state: RootState): SyncProgress => {
  const progress = selectDevice(state).syncProgress;
  return includesPushed(toSyncRecords(selectLogbook(state)), progress.pushed)
    ? progress
    : restarted(progress);
};

const isCloudCopyLost = (
  own: OwnRecords,
  {pushed, hasPushed}: SyncProgress,
): boolean =>
  own.status === 'read'
    ? !includesPushed(own.records, pushed)
    : own.status === 'missing' && hasPushed;

/** What iCloud has from this device. With no marker yet, everything is pushed. */
const versionsInCloud = (
  own: OwnRecords,
  {pushed, marker}: SyncProgress,
): Versions => {
  if (own.status === 'unchanged') {
    return pushed;
  }
  return own.status === 'read' && marker !== undefined
    ? versionsOf(own.records)
    : {};
};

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

/** Pulls, merges, stores and pushes. Resolves with nothing when it was called off. */
export const runSync =
  (syncStore: SyncStore): Thunk<Promise<SyncResult | undefined>> =>
  async (dispatch, getState, {clock, enqueue, persistence}) => {
    const stored = selectDevice(getState()).syncProgress;
    // A restore, or the switch, resets the progress and starts another run.
    const wasReset = (): boolean =>
      selectDevice(getState()).syncProgress !== stored;

    const progress = progressToUse(getState());
    const {records, own, marker, fileNames, error} = await syncStore.pull(
      progress.marker,
    );
    if (wasReset()) {
      return undefined;
    }
    if (isCloudCopyLost(own, progress)) {
      dispatch(cloudCopyLost());
      return undefined;
    }

    const inCloud = new Set(fileNames);
    const pushed = versionsInCloud(own, progress);
    if (records.length > 0) {
      await enqueue(async () => {
        dispatch(dropUnsyncedDeletions(inCloud, pushed));
        const arrived = fromSyncRecords(records);
        dispatch(mergeChecked(revivals(selectLogbook(getState()), arrived)));
        dispatch(mergeChecked(arrived));
      });
      dispatch(recordsArrived(clock.now().toISOString()));
    }
    // The marker may move only once what it stands for is stored.
    if (!(await persistence.save())) {
      return {error: 'deviceFull'};
    }
    const pulledFiles = await dispatch(pullFiles(syncStore, inCloud));

    dispatch(dropUnsyncedDeletions(inCloud, pushed));
    const logbook = selectLogbook(getState());
    const waiting = waitingRecords(logbook, pushed);
    const pushWaiting = async (): Promise<void> => {
      await pushRecords(syncStore, waiting);
      if (!wasReset() && (waiting.length > 0 || marker !== progress.marker)) {
        dispatch(
          syncProgressed({
            marker,
            pushed: versionsOf(toSyncRecords(logbook)),
            hasPushed: progress.hasPushed || waiting.length > 0,
          }),
        );
      }
    };
    // Files go first, but one that fails must not hold the records back.
    const hasPushedFiles = await dispatch(
      pushFiles(syncStore, inCloud),
    ).finally(pushWaiting);

    return {
      error: pulledFiles.error ?? error,
      hasWritten: hasPushedFiles || waiting.length > 0,
      lacksFiles: pulledFiles.lacksFiles,
    };
  };
