import {useEffect, useState} from 'react';
import {useStoreDispatch} from '../../helpers/store';
import {useWorkFolders} from '../../helpers/useWorkFolders';
import type {RestoreOutcome} from '../../logbook/backup/restore';
import {pickBackup, type StagedBackup} from '../../store/backup/readBackup';
import {
  restoreBackup,
  type RestoreMode,
} from '../../store/backup/restoreBackup';
import {sessionChanged} from '../../store/session';

type RestoreState =
  | {step: 'choose'}
  | {step: 'failed'; error: unknown}
  | {step: 'checking'; share?: number}
  | {step: 'decide'; staged: StagedBackup}
  | {step: 'restoring'}
  | {step: 'done'; outcome: RestoreOutcome};

interface Restoring {
  state: RestoreState;
  chooseFile(): Promise<void>;
  restore(staged: StagedBackup, mode: RestoreMode): Promise<void>;
}

export const useRestore = (): Restoring => {
  const dispatch = useStoreDispatch();
  const workFolders = useWorkFolders();
  const [state, setState] = useState<RestoreState>({step: 'choose'});

  useEffect(() => {
    dispatch(sessionChanged({restoring: true}));
    return () => {
      dispatch(sessionChanged({restoring: false}));
    };
  }, [dispatch]);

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
      setState({step: 'failed', error});
    }
  };

  const restore: Restoring['restore'] = async (staged, mode) => {
    setState({step: 'restoring'});
    try {
      setState({
        step: 'done',
        outcome: await dispatch(restoreBackup(staged, mode)),
      });
    } catch (error) {
      setState({step: 'failed', error});
    }
    workFolders.removeAll();
  };

  return {state, chooseFile, restore};
};
