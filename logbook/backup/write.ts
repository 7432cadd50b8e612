import {v5 as namedUuid} from 'uuid';
import {type Bytes, utf8Of} from '../bytes';
import type {Attachment} from '../records/attachment';
import {type Logbook, RECORD_KINDS, type RecordKind} from '../records/logbook';
import {visibleRecords} from '../records/owners';
import type {Stamped} from '../records/stamps';
import {LOGBOOK_VERSION} from '../records/upgrade';
import {BACKUP_FORMAT, BACKUP_KEYS, BACKUP_VERSION} from './format';

const deletionsIn = (records: Stamped[]): Omit<Stamped, 'deleted'>[] =>
  records
    .filter(record => record.deleted)
    .map(({id, updatedAt}) => ({id, updatedAt}));

/** The object as JSON without its closing brace, so that more can follow. */
const leftOpen = (value: object): Bytes =>
  utf8Of(JSON.stringify(value).slice(0, -1));

const byBackupKey = (valueFor: (kind: RecordKind) => unknown): object =>
  Object.fromEntries(
    RECORD_KINDS.map(kind => [BACKUP_KEYS[kind], valueFor(kind)]),
  );

/** A file is its opening, an entry for each attachment with commas between, and its closing. */
export const backupOpening = (
  logbook: Logbook,
  usesCalendar: boolean,
  now: Date,
): Bytes => {
  const visible = visibleRecords(logbook);
  const entries = {
    ...visible,
    // The format gives a rule a uuid of its own.
    reminderRules: visible.reminderRules.map(rule => ({
      ...rule,
      id: namedUuid(rule.id, namedUuid.URL),
    })),
    attachments: undefined,
  };
  const records = leftOpen({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    logbookVersion: LOGBOOK_VERSION,
    exportedAt: now.toISOString(),
    // The format has these two, but they belong to a device and never travel.
    profile: {...logbook.profile, lockEnabled: false, syncEnabled: false},
    ...byBackupKey(kind => entries[kind]),
    deletions: byBackupKey(kind => deletionsIn(logbook[kind])),
    usesCalendar,
  });
  return `${records},"${BACKUP_KEYS.attachments}":[`;
};

export const backupAttachment = (
  attachment: Attachment,
  ocrText: string,
  base64: string,
): Bytes =>
  `${leftOpen({
    ...attachment,
    filePath: undefined,
    ocrText,
  })},"base64":"${base64}"}`;

export const BACKUP_CLOSING: Bytes = ']}\n';
