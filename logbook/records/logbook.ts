import * as v from 'valibot';
import {attachmentSchema} from './attachment';
import {contractSchema} from './contract';
import {documentSchema} from './document';
import {blankProfile, profileSchema} from './profile';
import {reminderRuleSchema} from './reminderRule';
import {tombstoneSchema} from './stamps';

export const COLLECTIONS = [
  'documents',
  'reminderRules',
  'contracts',
  'scans',
] as const;

export const storedRecordSchemas = {
  documents: v.union([documentSchema, tombstoneSchema]),
  reminderRules: v.union([reminderRuleSchema, tombstoneSchema]),
  contracts: v.union([contractSchema, tombstoneSchema]),
  scans: v.union([attachmentSchema, tombstoneSchema]),
};

export const logbookSchema = v.object({
  profile: profileSchema,
  documents: v.array(storedRecordSchemas.documents),
  reminderRules: v.array(storedRecordSchemas.reminderRules),
  contracts: v.array(storedRecordSchemas.contracts),
  scans: v.array(storedRecordSchemas.scans),
});

/** Everything that backup and sync carry. */
export type Logbook = v.InferOutput<typeof logbookSchema>;

export const emptyLogbook = (): Logbook => ({
  profile: blankProfile(),
  documents: [],
  reminderRules: [],
  contracts: [],
  scans: [],
});
