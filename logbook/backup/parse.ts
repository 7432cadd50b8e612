import * as v from 'valibot';
import {type Bytes, textOf} from './bytes';
import {BACKUP_FORMAT, BACKUP_VERSION, BackupError} from './format';
import {type BackupFile, backupFileSchema} from './schema';

const ourFormat = v.object({format: v.literal(BACKUP_FORMAT)});

const newerVersion = v.object({
  version: v.pipe(v.number(), v.gtValue(BACKUP_VERSION)),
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

/** Checks what is left of a file once its images have been split off. */
export const parseBackup = (remainder: Bytes): BackupFile => {
  const json = parseJson(decode(remainder));
  if (!v.is(ourFormat, json)) {
    throw new BackupError('otherFormat');
  }
  if (v.is(newerVersion, json)) {
    throw new BackupError('newerVersion');
  }
  const result = v.safeParse(backupFileSchema, json, {abortEarly: true});
  if (!result.success) {
    throw new BackupError('badValue', v.getDotPath(result.issues[0]) ?? '');
  }
  return result.output;
};
