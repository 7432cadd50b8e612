import {errorSummary} from '../../logbook/errorSummary';
import type {Logger} from '../../services/logger';

interface RecordingLogger extends Logger {
  lines: string[];
}

export const createLogger = (): RecordingLogger => {
  const lines: string[] = [];
  return {
    lines,
    error: (source, error) => {
      lines.push(`[${source}] ${errorSummary(error)}`);
    },
  };
};
