import {useEffect, useState} from 'react';
import {useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useWorkFolders} from '../../helpers/useWorkFolders';
import type {RestoreOutcome} from '../../logbook/backup/outcome';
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
  close(): Promise<void>;
}

export const useRestore = (): Restoring => {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const workFolders = useWorkFolders();
  const [state, setState] = useState<RestoreState>({step: 'choose'});

  useEffect(() => {
    dispatch(sessionChanged({restoreScreenOpen: true}));
    return () => {
      dispatch(sessionChanged({restoreScreenOpen: false}));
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

  const close: Restoring['close'] = async () => {
    if (state.step !== 'restoring') {
      await navigation.close();
      // iOS may unmount a dismissed screen much later.
      dispatch(sessionChanged({restoreScreenOpen: false}));
    }
  };

  return {state, chooseFile, restore, close};
};
