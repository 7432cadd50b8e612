import * as v from 'valibot';
import {
  COLLECTIONS,
  type Logbook,
  storedRecordSchemas,
} from '../records/logbook';
import {newerProfile} from '../records/merge';
import {profileSchema} from '../records/profile';

const {documents, reminderRules, contracts, scans} = storedRecordSchemas;

const syncRecordSchema = v.variant('kind', [
  v.object({kind: v.literal('profile'), record: profileSchema}),
  v.object({kind: v.literal('documents'), record: documents}),
  v.object({kind: v.literal('reminderRules'), record: reminderRules}),
  v.object({kind: v.literal('contracts'), record: contracts}),
  v.object({kind: v.literal('scans'), record: scans}),
]);

/** A record as it travels: with the name of its place in the logbook. */
export type SyncRecord = v.InferOutput<typeof syncRecordSchema>;

/** There is one profile, whatever its id. */
export const syncKeyOf = ({kind, record}: SyncRecord): string =>
  kind === 'profile' ? kind : `${kind}/${record.id}`;

export const toSyncRecords = (logbook: Logbook): SyncRecord[] => [
  {kind: 'profile', record: logbook.profile},
  ...COLLECTIONS.flatMap(kind =>
    logbook[kind].map(record => ({kind, record} as SyncRecord)),
  ),
];

/** Skips whatever fails the schema. */
export const validSyncRecords = (candidates: unknown[]): SyncRecord[] =>
  candidates.flatMap(candidate => {
    const result = v.safeParse(syncRecordSchema, candidate);
    return result.success ? [result.output] : [];
  });

/** The arrivals sorted into their places, with the best of their profiles. */
export const fromSyncRecords = (records: SyncRecord[]): Partial<Logbook> => {
  const profiles = records.flatMap(({kind, record}) =>
    kind === 'profile' ? [record] : [],
  );
  return {
    profile: profiles.length > 0 ? profiles.reduce(newerProfile) : undefined,
    documents: records.flatMap(({kind, record}) =>
      kind === 'documents' ? [record] : [],
    ),
    reminderRules: records.flatMap(({kind, record}) =>
      kind === 'reminderRules' ? [record] : [],
    ),
    contracts: records.flatMap(({kind, record}) =>
      kind === 'contracts' ? [record] : [],
    ),
    scans: records.flatMap(({kind, record}) =>
      kind === 'scans' ? [record] : [],
    ),
  };
};
