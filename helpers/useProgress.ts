import {useEffect, useRef, useState} from 'react';
import {CancelledError} from '../store/errors';

interface Progress {
  /** What the work last reported. Undefined while none runs. */
  done?: number;
  /** Resolves with nothing when the work was cancelled. */
  run<Result>(
    work: (onProgress: (done: number) => void) => Promise<Result>,
  ): Promise<Result | undefined>;
  cancel(): void;
}

/** For long work. Cancelling it, or closing the screen, makes its next report of progress throw. */
export const useProgress = (): Progress => {
  const [done, setDone] = useState<number>();
  const isCancelled = useRef(false);

  const cancel = (): void => {
    isCancelled.current = true;
  };
  useEffect(() => cancel, []);

  const run: Progress['run'] = async work => {
    isCancelled.current = false;
    setDone(0);
    try {
      return await work(reported => {
        if (isCancelled.current) {
          throw new CancelledError();
        }
        setDone(reported);
      });
    } catch (error) {
      if (!(error instanceof CancelledError)) {
        throw error;
      }
      return undefined;
    } finally {
      setDone(undefined);
    }
  };

  return {done, run, cancel};
};
