import {
  mergedWithBackup,
  replacedEverywhere,
  type RestoreOutcome,
  restoreOutcome,
} from '../../logbook/backup/restore';
import {keptScans} from '../../logbook/documents/current';
import type {Logbook} from '../../logbook/records/logbook';
import {textPathOf} from '../../logbook/records/scan';
import {assertFits} from '../../logbook/records/size';
import {nothingSynced} from '../../logbook/sync/queue';
import type {Files} from '../../services/files';
import {deviceChanged, selectDevice} from '../device';
import {inAppFolder, storedScanPaths} from '../folders';
import {loadStoredState} from '../lifecycle';
import {logbookReplaced, selectLogbook} from '../logbook';
import type {RootState} from '../rootReducer';
import {imageArrived} from '../session';
import type {Thunk} from '../types';
import type {StagedBackup} from './readBackup';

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
  return selectDevice(state).syncEnabled
    ? replacedEverywhere(ours, backup, now)
    : backup;
};

/** Only ever adds files, so the old logbook stays whole whatever happens next. */
const placeImages = async (
  files: Files,
  {folder, images}: StagedBackup,
  logbook: Logbook,
): Promise<void> => {
  const here = await storedScanPaths(files);
  for (const {id, filePath} of keptScans(logbook.scans, logbook.documents)) {
    const image = images.get(id);
    if (image && !here.has(filePath)) {
      await files.move(`${folder}/${image.name}`, inAppFolder(files, filePath));
      if (image.ocrText) {
        await files.writeText(
          inAppFolder(files, textPathOf(filePath)),
          image.ocrText,
        );
      }
    }
  }
};

/**
 * The logbook is one stored value, so a restore happens in one write or not at
 * all. The next sweep removes the files of whichever logbook lost.
 */
export const restoreBackup =
  (staged: StagedBackup, mode: RestoreMode): Thunk<Promise<RestoreOutcome>> =>
  (dispatch, getState, {clock, files, inTurn, persistence}) =>
    inTurn(async () => {
      const before = selectLogbook(getState());
      const after = restored(getState(), staged.logbook, mode, clock.now());
      assertFits(after);
      await placeImages(files, staged, after);
      dispatch(deviceChanged({syncProgress: nothingSynced()}));
      await persistence.overwrite('logbook', after);

      dispatch(logbookReplaced(after));
      dispatch(imageArrived());
      // When the old logbook could not be read, the app has yet to open.
      await dispatch(loadStoredState());
      return restoreOutcome(before, staged.logbook, after);
    });
