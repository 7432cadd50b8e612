import {useEffect, useState} from 'react';
import {useServices} from './screen';

type Loaded<T> =
  | {status: 'loading'}
  | {status: 'ready'; value: T}
  | {status: 'failed'};

const LOADING = {status: 'loading'} as const;

/** Runs `load` on mount, when it changes, and on retry. Late answers are dropped. */
export const useLoaded = <T>(
  load: () => Promise<T>,
): Loaded<T> & {retry(): void} => {
  const {logger} = useServices();
  const [loaded, setLoaded] = useState<Loaded<T>>(LOADING);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    setLoaded(LOADING);
    load().then(
      value => isCurrent && setLoaded({status: 'ready', value}),
      error => {
        logger.error('load', error);
        if (isCurrent) {
          setLoaded({status: 'failed'});
        }
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attempt, logger]);

  return {...loaded, retry: () => setAttempt(attempt + 1)};
};
