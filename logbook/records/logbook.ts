import * as v from 'valibot';
import {attachmentSchema} from './attachment';
import {contractSchema} from './contract';
import {documentSchema} from './document';
import {blankProfile, type Profile, profileSchema} from './profile';
import {reminderRuleSchema} from './reminderRule';
import {isTombstone, type Tombstone, tombstoneSchema} from './stamps';

/** The one list of record kinds. Storage, merging, purge, backup and sync follow it. */
const RECORD_SCHEMAS = {
  documents: documentSchema,
  reminderRules: reminderRuleSchema,
  contracts: contractSchema,
  attachments: attachmentSchema,
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;

export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];

export type Records = {
  [Kind in RecordKind]: (
    | v.InferOutput<(typeof RECORD_SCHEMAS)[Kind]>
    | Tombstone
  )[];
};

export type AnyRecord = Records[RecordKind][number];

/** Everything that backup and sync carry. */
export interface Logbook extends Records {
  profile: Profile;
}

export const byKind = <Value>(
  valueFor: (kind: RecordKind) => Value,
): Record<RecordKind, Value> =>
  Object.fromEntries(
    RECORD_KINDS.map(kind => [kind, valueFor(kind)]),
  ) as Record<RecordKind, Value>;

/** `recordsOf` must give records of the kind that it is asked for. */
export const mapRecords = (
  recordsOf: (kind: RecordKind) => AnyRecord[],
): Records => byKind(recordsOf) as Records;

export const storedRecordSchemas = byKind<v.GenericSchema<unknown, AnyRecord>>(
  kind =>
    v.lazy(record =>
      isTombstone(Object(record)) ? tombstoneSchema : RECORD_SCHEMAS[kind],
    ),
);

const logbookObject = v.object({
  profile: profileSchema,
  ...byKind(kind => v.array(storedRecordSchemas[kind])),
});

export const logbookSchema = logbookObject as v.GenericSchema<unknown, Logbook>;

export const changesSchema = v.partial(logbookObject) as v.GenericSchema<
  unknown,
  Partial<Logbook>
>;

export const emptyLogbook = (): Logbook => ({
  profile: blankProfile(),
  ...mapRecords(() => []),
});
