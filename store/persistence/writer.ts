import {oneAtATime} from '../../logbook/queue';
import type {Services} from '../../services/services';
import {allSucceed} from '../errors';

/** Both calls resolve with whether everything is now really stored. */
interface Writer {
  write(key: string, state: unknown): Promise<boolean>;
  writeWaiting(): Promise<boolean>;
}

/** redux-persist forgets a write that failed. This keeps it for another try. */
export const createWriter = (
  {keyValueStore, logger}: Services,
  onOutcome: (saved: boolean) => void,
): Writer => {
  const waiting = new Map<string, string>();

  const writeWaiting = oneAtATime(async () => {
    const saved = await allSucceed(
      logger,
      'save',
      [...waiting].map(async ([key, text]) => {
        await keyValueStore.write(key, text);
        if (waiting.get(key) === text) {
          waiting.delete(key);
        }
      }),
    );

    onOutcome(saved);
    return saved;
  });

  return {
    write: (key, state) => {
      waiting.set(key, JSON.stringify(state));
      return writeWaiting();
    },
    writeWaiting,
  };
};
