import {
  type RestoreOutcome,
  restoreOutcome,
} from '../../logbook/backup/outcome';
import {
  mergedWithBackup,
  replacedEverywhere,
  replacedHere,
} from '../../logbook/backup/restore';
import type {Logbook} from '../../logbook/records/logbook';
import {assertFits} from '../../logbook/records/size';
import {nothingSynced} from '../../logbook/sync/progress';
import {deviceChanged, selectDevice} from '../device';
import {loadStoredState} from '../lifecycle';
import {logbookReplaced, selectLogbook} from '../logbook';
import type {RootState} from '../rootReducer';
import {imageArrived, selectSession} from '../session';
import type {Thunk} from '../types';
import type {StagedBackup} from './readBackup';
import {placeFiles, withFreePaths} from './restoredFiles';

export type RestoreMode = 'replace' | 'merge';

const restored = (
  state: RootState,
  backup: Logbook,
  mode: RestoreMode,
  now: Date,
): Logbook => {
  const ours = selectLogbook(state);
  if (mode === 'merge') {
    return mergedWithBackup(ours, backup);
  }
  const replace = selectDevice(state).syncEnabled
    ? replacedEverywhere
    : replacedHere;
  return replace(ours, backup, now);
};

/** Sync starts afresh too, since its progress described the old logbook. */
const saveRestoredLogbook =
  (logbook: Logbook): Thunk =>
  async (dispatch, getState, {persistence}) => {
    const restartSync = deviceChanged({syncProgress: nothingSynced()});
    if (selectSession(getState()).loaded) {
      dispatch(restartSync);
      await persistence.overwrite('logbook', logbook);
      dispatch(logbookReplaced(logbook));
    } else {
      await persistence.overwrite('logbook', logbook);
      await dispatch(loadStoredState());
      dispatch(restartSync);
    }
  };

/**
 * The logbook is one stored value, so a restore happens in one write or not at
 * all. The next sweep removes the files of whichever logbook lost.
 */
export const restoreBackup =
  (staged: StagedBackup, mode: RestoreMode): Thunk<Promise<RestoreOutcome>> =>
  (dispatch, getState, {clock, files, enqueue}) =>
    enqueue(async () => {
      const backup = await withFreePaths(files, staged);
      const before = selectLogbook(getState());
      const after = restored(getState(), backup, mode, clock.now());
      assertFits(after);
      await placeFiles(files, staged, after);
      await dispatch(saveRestoredLogbook(after));
      dispatch(imageArrived());
      return restoreOutcome(before, backup, after);
    });
