import {
  type AnyRecord,
  type Logbook,
  mapRecords,
  RECORD_KINDS,
  type RecordKind,
} from '../records/logbook';
import {mergeProfiles} from '../records/mergeProfiles';
import {blankProfile, isBlank, type Profile} from '../records/profile';

/** A record as it travels: with the name of its place in the logbook. */
export type SyncRecord =
  | {kind: 'profile'; record: Profile}
  | {kind: RecordKind; record: AnyRecord};

/** There is one profile, whatever its id. */
export const syncKeyOf = ({kind, record}: SyncRecord): string =>
  kind === 'profile' ? kind : `${kind}/${record.id}`;

export const toSyncRecords = ({profile, ...records}: Logbook): SyncRecord[] => [
  ...(isBlank(profile) ? [] : [{kind: 'profile' as const, record: profile}]),
  ...RECORD_KINDS.flatMap(kind =>
    records[kind].map(record => ({kind, record})),
  ),
];

/** The records sorted into their places, with their profiles merged. */
export const fromSyncRecords = (records: SyncRecord[]): Logbook => ({
  profile: records
    .flatMap(each => (each.kind === 'profile' ? [each.record] : []))
    .reduce(mergeProfiles, blankProfile()),
  ...mapRecords(kind =>
    records.flatMap(each => (each.kind === kind ? [each.record] : [])),
  ),
});
