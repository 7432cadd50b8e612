import {useRef} from 'react';
import {showError} from '../store/dialogs/dialogs';
import type {TapPlace} from './doubleTap';
import {useScreenContext} from './screen';
import {useStoreDispatch} from './store';

interface Action {
  run(action: () => unknown): Promise<void>;
  /** The same for every control's own tap, unless it is the second of a double tap. */
  runTap(place: TapPlace, action: () => unknown): void;
}

/** Runs what a tap asks for: once at a time, and never failing in silence. */
export const useAction = (setBusy?: (busy: boolean) => void): Action => {
  const dispatch = useStoreDispatch();
  const {isDoubleTap} = useScreenContext();
  const running = useRef(false);

  const run: Action['run'] = async action => {
    if (running.current) {
      return;
    }
    running.current = true;
    try {
      const result = action();
      if (result instanceof Promise) {
        setBusy?.(true);
        await result;
      }
    } catch (error) {
      await dispatch(showError(error));
    } finally {
      running.current = false;
      setBusy?.(false);
    }
  };

  const runTap: Action['runTap'] = (place, action) => {
    if (!isDoubleTap(place)) {
      run(action);
    }
  };

  return {run, runTap};
};
