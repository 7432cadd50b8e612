import {useRef, useState} from 'react';
import {showError} from '../store/dialogs/dialogs';
import {useStoreDispatch} from './store';

interface Action {
  run(action: () => unknown): Promise<void>;
  busy: boolean;
}

/** Runs what a tap asks for: once at a time, and never failing in silence. */
export const useAction = (): Action => {
  const dispatch = useStoreDispatch();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  const run: Action['run'] = async action => {
    if (running.current) {
      return;
    }
    running.current = true;
    try {
      const result = action();
      if (result instanceof Promise) {
        setBusy(true);
        await result;
      }
    } catch (error) {
      await dispatch(showError(error));
    } finally {
      running.current = false;
      setBusy(false);
    }
  };

  return {run, busy};
};
