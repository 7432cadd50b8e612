import {logger} from '../logger';

const COMMAND_TIMEOUT_MS = 5_000;

/**
 * The library never settles a command whose screen is gone. Running out of time
 * is logged and is no failure, since a command that was only slow still ends.
 */
export const withTimeLimit = async (
  command: Promise<unknown>,
): Promise<void> => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<void>(resolve => {
    timer = setTimeout(() => {
      logger.error('waiting for navigation', new Error('Timed out'));
      resolve();
    }, COMMAND_TIMEOUT_MS);
  });
  try {
    await Promise.race([command, timeout]);
  } finally {
    clearTimeout(timer);
  }
};
