export type Queue = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one after another. A task's failure is only its own caller's. */
export const createQueue = (): Queue => {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const result = last.then(task, task);
    last = result;
    return result;
  };
};

/** One pass at a time, and one more after it however often asked meanwhile. */
export const oneAtATime = <T>(pass: () => Promise<T>): (() => Promise<T>) => {
  const enqueue = createQueue();
  let waiting: Promise<T> | undefined;
  return () =>
    (waiting ??= enqueue(() => {
      waiting = undefined;
      return pass();
    }));
};
