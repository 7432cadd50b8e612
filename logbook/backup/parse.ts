import * as v from 'valibot';
import {type Bytes, textOf} from '../bytes';
import {byKind, type RecordKind} from '../records/logbook';
import {LOGBOOK_VERSION, upgrade, versionSchema} from '../records/upgrade';
import {
  BACKUP_FORMAT,
  BACKUP_KEYS,
  BACKUP_VERSION,
  BackupError,
} from './format';
import {type BackupFile, backupFileSchema} from './schema';

const ourFormat = v.looseObject({format: v.literal(BACKUP_FORMAT)});

const versionsSchema = v.object({
  version: versionSchema,
  logbookVersion: v.optional(versionSchema, 1),
});

const withoutBlanks = (_key: string, value: unknown): unknown =>
  value === null || value === '' ? undefined : value;

const decode = (remainder: Bytes): string => {
  try {
    // Trimming takes a byte-order mark off too.
    return textOf(remainder).trim();
  } catch {
    throw new BackupError('notUtf8');
  }
};

const parseJson = (text: string): unknown => {
  if (!text) {
    throw new BackupError('empty');
  }
  try {
    return JSON.parse(text, withoutBlanks);
  } catch {
    throw new BackupError(text.startsWith('{') ? 'cutOff' : 'notJson');
  }
};

const checked = <Output>(
  schema: v.GenericSchema<unknown, Output>,
  json: unknown,
): Output => {
  const result = v.safeParse(schema, json, {abortEarly: true});
  if (!result.success) {
    const [key, ...rest] = (v.getDotPath(result.issues[0]) ?? '').split('.');
    throw new BackupError(
      'badValue',
      [BACKUP_KEYS[key as RecordKind] ?? key, ...rest].join('.'),
    );
  }
  return result.output;
};

/** Checks and upgrades what is left of a backup once its files have been split off. */
export const parseBackup = (remainder: Bytes): BackupFile => {
  const json = parseJson(decode(remainder));
  if (!v.is(ourFormat, json)) {
    throw new BackupError('otherFormat');
  }
  const {version, logbookVersion} = checked(versionsSchema, json);
  if (version > BACKUP_VERSION || logbookVersion > LOGBOOK_VERSION) {
    throw new BackupError('newerVersion');
  }
  const records = byKind(kind => json[BACKUP_KEYS[kind]]);
  return checked(
    backupFileSchema,
    upgrade({...json, ...records}, logbookVersion),
  );
};
