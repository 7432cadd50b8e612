import {createSelector} from '@reduxjs/toolkit';
import {isBackupDue} from '../../logbook/backup/due';
import {selectLogbook} from '../logbook';
import type {RootState} from '../rootReducer';
import {selectToday} from '../session';
import {selectIsSyncing} from '../sync/selectors';

/** With sync running, iCloud has the second copy. */
export const selectIsBackupDue = createSelector(
  [
    selectLogbook,
    (state: RootState) => state.device.lastBackupAt,
    selectToday,
    selectIsSyncing,
  ],
  (logbook, lastBackupAt, today, isSyncing) =>
    !isSyncing && isBackupDue(logbook, lastBackupAt, today),
);
