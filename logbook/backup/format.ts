import type {RecordKind} from '../records/logbook';

export const BACKUP_FORMAT = 'seafarer-log';

/** Of the file's outer shape. The records in it have the logbook's own version. */
export const BACKUP_VERSION = 1;

/** The key under which the file has each kind of record. */
export const BACKUP_KEYS: Record<RecordKind, string> = {
  documents: 'documents',
  reminderRules: 'reminderRules',
  contracts: 'contracts',
  attachments: 'scans',
};

export type BackupErrorReason =
  | 'empty'
  | 'notUtf8'
  | 'notJson'
  | 'cutOff'
  | 'otherFormat'
  | 'newerVersion'
  | 'badValue'
  | 'tooMuchData'
  | 'fileTooLarge';

export class BackupError extends Error {
  /** `place` names a bad value the way the file has it: documents.3.title. */
  constructor(readonly reason: BackupErrorReason, readonly place: string = '') {
    super(`Not a valid backup: ${reason} ${place}`.trim());
  }
}
