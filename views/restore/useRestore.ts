import {useState} from 'react';
import {useLocale} from '../../helpers/locale';
import {useStoreDispatch} from '../../helpers/store';
import {useWorkFolders} from '../../helpers/useWorkFolders';
import {BackupError} from '../../logbook/backup/format';
import {MAX_FILE_MEGABYTES} from '../../logbook/records/attachment';
import type {Stamped} from '../../logbook/records/stamps';
import {pickBackup, type StagedBackup} from '../../store/backup/readBackup';
import {
  restoreBackup,
  type RestoreMode,
} from '../../store/backup/restoreBackup';
import {reportError} from '../../store/dialogs/dialogs';
import {backupErrors, messages} from './messages';

type RestoreState =
  | {step: 'choose'; error?: {title: string; text: string}}
  | {step: 'checking'; share?: number}
  | {step: 'decide'; staged: StagedBackup}
  | {step: 'restoring'};

interface Restoring {
  state: RestoreState;
  chooseFile(): Promise<void>;
  /** Once it has worked, the app closes this screen and shows the result. */
  restore(
    staged: StagedBackup,
    mode: RestoreMode,
    broughtBack?: Stamped[],
  ): Promise<void>;
}

export const useRestore = (): Restoring => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const workFolders = useWorkFolders();
  const [state, setState] = useState<RestoreState>({step: 'choose'});

  const describe = (error: unknown): {title: string; text: string} =>
    error instanceof BackupError
      ? {
          title: t(
            error.reason === 'newerVersion'
              ? messages.updateTitle
              : messages.invalid,
          ),
          text: t(backupErrors[error.reason], {
            place: error.place,
            megabytes: MAX_FILE_MEGABYTES,
          }),
        }
      : {title: t(messages.failed), text: dispatch(reportError(error))};

  const chooseFile: Restoring['chooseFile'] = async () => {
    setState({step: 'checking'});
    try {
      const staged = await dispatch(
        pickBackup(share => setState({step: 'checking', share})),
      );
      if (staged) {
        workFolders.hold(staged.folder);
      }
      setState(staged ? {step: 'decide', staged} : {step: 'choose'});
    } catch (error) {
      setState({step: 'choose', error: describe(error)});
    }
  };

  const restore: Restoring['restore'] = async (staged, mode, broughtBack) => {
    setState({step: 'restoring'});
    try {
      await dispatch(restoreBackup(staged, mode, broughtBack));
    } catch (error) {
      setState({step: 'choose', error: describe(error)});
    }
    workFolders.removeAll();
  };

  return {state, chooseFile, restore};
};
