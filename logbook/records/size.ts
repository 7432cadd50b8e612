import type {Logbook} from './logbook';

export const MEGABYTE = 1_000_000;

/** Android cannot read back a stored value of more than about 2 MB. */
export const MAX_LOGBOOK_BYTES = 1_800_000;

export class LogbookFullError extends Error {}

const MAX_BYTES_PER_CHARACTER = 3;

export const assertFits = (logbook: Logbook): void => {
  const json = JSON.stringify(logbook);
  if (
    json.length * MAX_BYTES_PER_CHARACTER > MAX_LOGBOOK_BYTES &&
    new TextEncoder().encode(json).length > MAX_LOGBOOK_BYTES
  ) {
    throw new LogbookFullError('The logbook would pass its size limit');
  }
};
