import {useEffect, useState} from 'react';

type Loaded<T> =
  | {status: 'loading'}
  | {status: 'ready'; value: T}
  | {status: 'failed'; error: unknown};

/** Runs `load` on mount, when it changes, and on retry. Late answers are dropped. */
export const useLoaded = <T>(
  load: () => Promise<T>,
): Loaded<T> & {retry(): void} => {
  const [loaded, setLoaded] = useState<Loaded<T>>({status: 'loading'});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    setLoaded({status: 'loading'});
    load().then(
      value => isCurrent && setLoaded({status: 'ready', value}),
      error => isCurrent && setLoaded({status: 'failed', error}),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attempt]);

  return {...loaded, retry: () => setAttempt(attempt + 1)};
};
