import * as v from 'valibot';
import type {SyncRecord} from '../../logbook/sync/records';

const RECORD_FILE_VERSION = 1;

const recordFileSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.literal(RECORD_FILE_VERSION),
    records: v.array(v.unknown()),
  }),
);

export const recordFileName = (deviceId: string): string =>
  `records-${deviceId}.json`;

export const isRecordFile = (name: string): boolean =>
  name.startsWith('records-');

export const writeRecordFile = (records: SyncRecord[]): string =>
  JSON.stringify({version: RECORD_FILE_VERSION, records});

/** Gives nothing for a file that is damaged or from a newer version. */
export const readRecordFile = (text: string): unknown[] | undefined => {
  const result = v.safeParse(recordFileSchema, text);
  return result.success ? result.output.records : undefined;
};
