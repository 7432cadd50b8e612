import type {Mime} from '../fileTypes';
import {type Attachment, attachmentPath} from '../records/attachment';
import type {Instant} from '../records/fields';
import {
  emptyLogbook,
  type Logbook,
  mapRecords,
  type Records,
} from '../records/logbook';
import {mergeLogbooks} from '../records/merge';
import {ruleId} from '../records/reminderRule';
import {tombstoneOf} from '../records/stamps';
import {BACKUP_KEYS, BackupError} from './format';
import type {BackupFile} from './schema';

export interface StagedFile {
  name: string;
  ocrText: string;
}

export interface BackupContents {
  exportedAt: Instant;
  /** The device that made it kept expiry dates in the calendar. */
  usesCalendar: boolean;
  logbook: Logbook;
  /** By the id of the attachment. */
  stagedFiles: Map<string, StagedFile>;
}

/** Turns a checked file into records. `mimes` has each staged file that is an image or a PDF. */
export const contentsOf = (
  file: BackupFile,
  mimes: Map<string, Mime>,
): BackupContents => {
  const {exportedAt, usesCalendar, profile, documents, contracts, deletions} =
    file;
  const documentStamps = new Map<string | undefined, Instant>(
    documents.map(({id, updatedAt}) => [id, updatedAt]),
  );
  const stampOf = (entry: {
    documentId?: string;
    updatedAt?: Instant;
  }): Instant =>
    entry.updatedAt ?? documentStamps.get(entry.documentId) ?? exportedAt;

  const reminderRules = file.reminderRules.map(entry => ({
    ...entry,
    id: ruleId(entry.documentId, entry.daysBefore),
    updatedAt: stampOf(entry),
  }));

  const stagedFiles = new Map<string, StagedFile>();
  const attachments = file.attachments.map(
    ({stagedName, ocrText, ...entry}, index): Attachment => {
      const mime = mimes.get(stagedName);
      if (!mime) {
        throw new BackupError(
          'badValue',
          `${BACKUP_KEYS.attachments}.${index}.base64`,
        );
      }
      stagedFiles.set(entry.id, {name: stagedName, ocrText});
      return {
        ...entry,
        mime,
        filePath: attachmentPath(entry.id, mime),
        createdAt: entry.createdAt ?? stampOf(entry),
        updatedAt: stampOf(entry),
      };
    },
  );

  const records: Records = {documents, reminderRules, contracts, attachments};
  // Merging also settles an id that the file has twice.
  const logbook = mergeLogbooks(
    {...emptyLogbook(), profile},
    mapRecords(kind => [
      ...records[kind],
      ...(deletions[BACKUP_KEYS[kind]] ?? []).map(tombstoneOf),
    ]),
  );
  return {exportedAt, usesCalendar, logbook, stagedFiles};
};
