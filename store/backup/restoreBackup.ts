import * as v from 'valibot';
import {
  type RestoreOutcome,
  restoreOutcome,
} from '../../logbook/backup/outcome';
import {
  mergedWithBackup,
  replacedEverywhere,
  replacedHere,
} from '../../logbook/backup/restore';
import {type Logbook, logbookSchema} from '../../logbook/records/logbook';
import {withinSizeLimit} from '../../logbook/records/size';
import type {Stamped} from '../../logbook/records/stamps';
import {selectDevice, syncRestarted} from '../device';
import {backupRestored} from '../events';
import {logbookReplaced, selectLogbook} from '../logbook';
import {replaceDamagedLogbook} from '../recovery';
import {filesArrived, selectSession} from '../session';
import type {Thunk} from '../types';
import type {StagedBackup} from './readBackup';
import {placeFiles, withFreePaths} from './restoredFiles';

export type RestoreMode = 'replace' | 'merge';

const saveRestoredLogbook =
  (logbook: Logbook): Thunk =>
  async (dispatch, getState, {persistence}) => {
    // Throws unless the next launch could read it.
    v.assert(logbookSchema, logbook);
    if (!selectSession(getState()).loaded) {
      return dispatch(replaceDamagedLogbook(logbook));
    }
    dispatch(syncRestarted());
    await persistence.overwrite('logbook', logbook);
    dispatch(logbookReplaced(logbook));
  };

/**
 * The logbook is one stored value, so a restore happens in one write or not at
 * all. Unused files are removed afterwards, whichever logbook lost.
 */
export const restoreBackup =
  (
    staged: StagedBackup,
    mode: RestoreMode,
    broughtBack: Stamped[] = [],
  ): Thunk<Promise<RestoreOutcome>> =>
  (dispatch, getState, {clock, files, enqueue}) =>
    enqueue(async () => {
      const backup = await withFreePaths(files, staged);
      const before = selectLogbook(getState());
      const replace = selectDevice(getState()).syncEnabled
        ? replacedEverywhere
        : replacedHere;
      const after = withinSizeLimit(
        mode === 'merge'
          ? mergedWithBackup(before, backup, broughtBack, clock.now())
          : replace(before, backup, clock.now()),
        before,
      );
      const placed = await placeFiles(files, staged, after);
      await dispatch(saveRestoredLogbook(after));

      const outcome = restoreOutcome(before, backup, after);
      const backedUpAt = mode === 'replace' ? staged.exportedAt : undefined;
      dispatch(filesArrived(placed));
      dispatch(
        backupRestored({
          outcome,
          usesCalendar: staged.usesCalendar,
          backedUpAt,
        }),
      );
      return outcome;
    });
