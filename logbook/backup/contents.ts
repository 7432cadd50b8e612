import {attachmentPath, type Scan} from '../records/attachment';
import type {Instant} from '../records/fields';
import {emptyLogbook, type Logbook} from '../records/logbook';
import {mergeLogbooks} from '../records/merge';
import {ruleId} from '../records/reminderRule';
import {tombstoneOf} from '../records/stamps';
import {BackupError} from './format';
import type {BackupFile} from './schema';

export interface StagedImage {
  name: string;
  ocrText: string;
}

export interface BackupContents {
  exportedAt: Instant;
  logbook: Logbook;
  /** By the id of the scan. */
  images: Map<string, StagedImage>;
}

/**
 * Turns a checked file into records. `imageNames` has the fresh name of each
 * image that was split off, or nothing for a damaged one.
 */
export const contentsOf = (
  file: BackupFile,
  imageNames: (string | undefined)[],
): BackupContents => {
  const {exportedAt, profile, documents, contracts, deletions} = file;
  const documentStamps = new Map(
    documents.map(({id, updatedAt}) => [id, updatedAt]),
  );
  const stampOf = (entry: {documentId: string; updatedAt?: Instant}): Instant =>
    entry.updatedAt ?? documentStamps.get(entry.documentId) ?? exportedAt;

  const reminderRules = file.reminderRules.map(entry => ({
    ...entry,
    id: ruleId(entry.documentId, entry.daysBefore),
    updatedAt: stampOf(entry),
  }));

  const images = new Map<string, StagedImage>();
  const scans = file.scans.map(
    ({base64, mime, ocrText, ...entry}, index): Scan => {
      const name = imageNames[base64];
      if (!name) {
        throw new BackupError('badValue', `scans.${index}.base64`);
      }
      const filePath = attachmentPath(entry.id, mime);
      images.set(entry.id, {name, ocrText});
      return {
        ...entry,
        filePath,
        createdAt: entry.createdAt ?? stampOf(entry),
        updatedAt: stampOf(entry),
      };
    },
  );

  // Merging also settles an id that the file has twice.
  const records = mergeLogbooks(
    {...emptyLogbook(), profile},
    {documents, reminderRules, contracts, scans},
  );
  const logbook = mergeLogbooks(records, {
    documents: deletions.documents.map(tombstoneOf),
    reminderRules: deletions.reminderRules.map(tombstoneOf),
    contracts: deletions.contracts.map(tombstoneOf),
    scans: deletions.scans.map(tombstoneOf),
  });
  return {exportedAt, logbook, images};
};
