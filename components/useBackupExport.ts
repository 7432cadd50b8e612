import {useLocale} from '../helpers/locale';
import {useStoreDispatch} from '../helpers/store';
import {useProgress} from '../helpers/useProgress';
import {exportBackup} from '../store/backup/exportBackup';
import {reportError, showAlert} from '../store/dialogs/dialogs';
import {messages} from './messages';

interface BackupExport {
  /** From 0 to 1 while the file is written. */
  share?: number;
  start(): Promise<void>;
}

/** Tells the result in an alert, which is in sight wherever the screen has been scrolled to. */
export const useBackupExport = (): BackupExport => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const progress = useProgress();

  const start = async (): Promise<void> => {
    try {
      const exported = await progress.run(onProgress =>
        dispatch(exportBackup(onProgress)),
      );
      if (exported) {
        const count = exported.missingFiles;
        await dispatch(
          showAlert(
            messages.exported,
            count > 0
              ? t(messages.exportedWithout, {count})
              : t(messages.exportedHint),
          ),
        );
      }
    } catch (error) {
      await dispatch(
        showAlert(
          messages.exportFailedTitle,
          dispatch(reportError(error, messages.exportFailed)),
        ),
      );
    }
  };

  return {share: progress.done, start};
};
