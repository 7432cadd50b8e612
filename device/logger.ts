import {errorSummary} from '../logbook/errorSummary';
import type {Logger} from '../services/logger';

// Goes to logcat or the system log, and no further.
export const logger: Logger = {
  error: (source: string, error: unknown): void =>
    console.warn(`[${source}] ${errorSummary(error)}`),
};
