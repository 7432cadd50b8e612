import * as v from 'valibot';
import {groupBy} from '../../logbook/groupBy';
import {readablePart} from '../../logbook/records/readable';
import {
  LOGBOOK_VERSION,
  upgrade,
  versionSchema,
} from '../../logbook/records/upgrade';
import {type SyncRecord, toSyncRecords} from '../../logbook/sync/records';

const versionedSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({version: versionSchema}),
);

const recordsSchema = v.array(
  v.object({kind: v.string(), record: v.unknown()}),
);

export interface RecordFile {
  /** All that could be read. */
  records: SyncRecord[];
  error?: 'damaged' | 'newerVersion';
}

export const recordFileName = (deviceId: string): string =>
  `records-${deviceId}.json`;

export const isRecordFile = (name: string): boolean =>
  name.startsWith('records-');

export const writeRecordFile = (records: SyncRecord[]): string =>
  JSON.stringify({version: LOGBOOK_VERSION, records});

export const readRecordFile = (text: string): RecordFile => {
  const file = v.safeParse(versionedSchema, text);
  if (file.success && file.output.version > LOGBOOK_VERSION) {
    return {records: [], error: 'newerVersion'};
  }
  if (!file.success || !v.is(recordsSchema, file.output.records)) {
    return {records: [], error: 'damaged'};
  }
  const lists = Object.fromEntries(
    [...groupBy(file.output.records, ({kind}) => kind)].map(
      ([kind, entries]) => [kind, entries.map(({record}) => record)],
    ),
  );
  const {logbook} = readablePart(
    upgrade({...lists, profile: lists.profile?.[0]}, file.output.version),
  );
  const records = toSyncRecords(logbook);
  return records.length < file.output.records.length
    ? {records, error: 'damaged'}
    : {records};
};
