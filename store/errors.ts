import type {Message} from '../i18n/locale';
import type {Logger} from '../services/logger';

/** An expected error, with what the user is told. It is not logged. */
export class UserError extends Error {
  constructor(readonly userMessage: Message) {
    super(userMessage.defaultMessage);
  }
}

/** The user called long work off. */
export class CancelledError extends Error {}

/** Waits for every task, since one failure must not cost the others, and logs each that fails. */
export const allSucceed = async (
  logger: Logger,
  source: string,
  tasks: Promise<unknown>[],
): Promise<boolean> => {
  const results = await Promise.allSettled(tasks);
  const failures = results.filter(result => result.status === 'rejected');
  failures.forEach(({reason}) => logger.error(source, reason));
  return failures.length === 0;
};
