export const BACKUP_FORMAT = 'seafarer-log';
export const BACKUP_VERSION = 1;

export type BackupErrorReason =
  | 'empty'
  | 'notUtf8'
  | 'notJson'
  | 'cutOff'
  | 'otherFormat'
  | 'newerVersion'
  | 'badValue'
  | 'tooMuchText'
  | 'scanTooLarge';

export class BackupError extends Error {
  /** `place` names a bad value the way the file has it: documents.3.title. */
  constructor(readonly reason: BackupErrorReason, readonly place: string = '') {
    super(`Not a valid backup: ${reason} ${place}`.trim());
  }
}
