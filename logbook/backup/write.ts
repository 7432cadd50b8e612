import {v5 as namedUuid} from 'uuid';
import {mimeOf, type Scan} from '../records/attachment';
import type {Logbook} from '../records/logbook';
import {live, type Stamped} from '../records/stamps';
import {type Bytes, utf8Of} from './bytes';
import {BACKUP_FORMAT, BACKUP_VERSION} from './format';

const deletionsIn = (records: Stamped[]): Omit<Stamped, 'deleted'>[] =>
  records
    .filter(record => record.deleted)
    .map(({id, updatedAt}) => ({id, updatedAt}));

/** The object as JSON without its closing brace, so that more can follow. */
const leftOpen = (value: object): Bytes =>
  utf8Of(JSON.stringify(value).slice(0, -1));

/** A file is its opening, an entry for each scan with commas between, and its closing. */
export const backupOpening = (logbook: Logbook, now: Date): Bytes => {
  const documents = live(logbook.documents);
  const documentIds = new Set(documents.map(({id}) => id));
  const records = leftOpen({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    // The format has these two, but they belong to a device and never travel.
    profile: {...logbook.profile, lockEnabled: false, syncEnabled: false},
    documents,
    reminderRules: live(logbook.reminderRules)
      .filter(rule => documentIds.has(rule.documentId))
      .map(rule => ({...rule, id: namedUuid(rule.id, namedUuid.URL)})),
    contracts: live(logbook.contracts),
    deletions: {
      documents: deletionsIn(logbook.documents),
      reminderRules: deletionsIn(logbook.reminderRules),
      contracts: deletionsIn(logbook.contracts),
      scans: deletionsIn(logbook.scans),
    },
  });
  return `${records},"scans":[`;
};

export const backupAttachment = (
  {filePath, ...scan}: Scan,
  ocrText: string,
  base64: string,
): Bytes =>
  `${leftOpen({
    ...scan,
    mime: mimeOf(filePath),
    ocrText,
  })},"base64":"${base64}"}`;

export const BACKUP_CLOSING: Bytes = ']}\n';
