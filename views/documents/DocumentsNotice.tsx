import {memo} from 'react';
import {
  InlineNotice,
  type InlineNoticeProps,
} from '../../components/InlineNotice';
import {common} from '../../components/messages';
import {useReminderNotice} from '../../components/reminders/useReminderNotice';
import {useBackupExport} from '../../components/useBackupExport';
import {useLocale} from '../../helpers/locale';
import {useServices} from '../../helpers/screen';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {selectIsBackupDue} from '../../store/backup/selectors';
import {
  pausingNoticeDismissed,
  selectDevice,
  syncToggled,
} from '../../store/device';
import {askToConfirm, showAlert} from '../../store/dialogs/dialogs';
import {selectDocumentCount} from '../../store/logbook';
import type {RootState} from '../../store/rootReducer';
import {selectSession} from '../../store/session';
import {selectIsSyncPaused} from '../../store/sync/selectors';
import {selectSyncStatus} from '../../store/sync/slice';
import {messages} from './messages';

const PAUSING_QUESTION = {
  title: messages.pausingTitle,
  message: messages.pausing,
  confirm: common.openSettings,
  dismiss: messages.gotIt,
  destructive: false,
};

/** The most urgent first. */
const selectNoticeName = (
  state: RootState,
  isAndroid: boolean,
): keyof typeof noticeTexts | undefined => {
  const {syncStopped, pausingNoticeSeen} = selectDevice(state);
  if (syncStopped) {
    return 'syncStopped';
  }
  if (selectSession(state).calendarFailed) {
    return 'calendarFailed';
  }
  if (isAndroid && !pausingNoticeSeen && selectDocumentCount(state) > 0) {
    return 'pausing';
  }
  if (selectIsSyncPaused(state)) {
    return 'syncPaused';
  }
  if (selectSyncStatus(state).error === 'newerVersion') {
    return 'newerVersion';
  }
  return selectIsBackupDue(state) ? 'backupDue' : undefined;
};

const noticeTexts = {
  syncStopped: {kind: 'warning', message: messages.syncStopped},
  calendarFailed: {kind: 'warning', message: common.calendarFailed},
  pausing: {kind: 'info', message: messages.mayPause},
  syncPaused: {kind: 'info', message: common.syncPaused},
  newerVersion: {kind: 'warning', message: common.updateThisDevice},
  backupDue: {kind: 'info', message: messages.backupDue},
} as const;

/** One notice at a time, in a line or two. */
export const DocumentsNotice = memo(() => {
  const {t} = useLocale();
  const {system} = useServices();
  const dispatch = useStoreDispatch();
  const backup = useBackupExport();
  const reminderNotice = useReminderNotice();
  const name = useSelect(state =>
    selectNoticeName(state, system.platform === 'android'),
  );

  // Sync's notice goes with one tap, so it may come before one that stays.
  if (reminderNotice && name !== 'syncStopped') {
    return <InlineNotice {...reminderNotice} />;
  }
  if (!name) {
    return null;
  }

  const explainSyncStop = async (): Promise<void> => {
    await dispatch(showAlert(messages.syncStoppedTitle, t(common.syncStopped)));
    dispatch(syncToggled(false));
  };
  const explainPausing = async (): Promise<void> => {
    if (await dispatch(askToConfirm(PAUSING_QUESTION))) {
      await system.openSettings();
    }
    dispatch(pausingNoticeDismissed());
  };
  const backUp = {label: t(messages.backUp), onPress: backup.start};
  const actions: Partial<Record<typeof name, InlineNoticeProps['action']>> = {
    syncStopped: {label: t(messages.details), onPress: explainSyncStop},
    pausing: {label: t(messages.details), onPress: explainPausing},
    syncPaused: backUp,
    backupDue: backUp,
  };
  const {kind, message} = noticeTexts[name];
  return (
    <InlineNotice
      kind={kind}
      text={t(backup.share === undefined ? message : common.exporting)}
      action={actions[name]}
    />
  );
});
