import * as v from 'valibot';
import {attachmentSchema} from '../records/attachment';
import {contractSchema} from '../records/contract';
import {documentSchema} from '../records/document';
import {anyId, instant} from '../records/fields';
import type {RecordKind} from '../records/logbook';
import {profileSchema} from '../records/profile';
import {reminderRuleSchema} from '../records/reminderRule';

// An entry may be looser than its record but never stricter, or the app could
// write a backup that it refuses.
const ruleEntry = v.object({
  ...v.omit(reminderRuleSchema, ['id']).entries,
  updatedAt: v.optional(instant),
});

const attachmentEntry = v.pipe(
  v.object({
    ...v.omit(attachmentSchema, ['filePath', 'mime']).entries,
    createdAt: v.optional(instant),
    updatedAt: v.optional(instant),
    ocrText: v.optional(v.string(), ''),
    /** What the splitter leaves in place of `base64`. */
    stagedName: v.optional(v.string(), ''),
  }),
  v.forward(
    v.check(({documentId, contractId}) => Boolean(documentId ?? contractId)),
    ['documentId'],
  ),
);

const entries = {
  documents: v.array(documentSchema),
  reminderRules: v.array(ruleEntry),
  contracts: v.array(contractSchema),
  attachments: v.array(attachmentEntry),
} satisfies Record<RecordKind, v.GenericSchema>;

const deletion = v.object({id: anyId, updatedAt: instant});

/** Unknown keys are dropped, and with them every value that belongs to one device. */
export const backupFileSchema = v.object({
  exportedAt: instant,
  profile: profileSchema,
  ...entries,
  deletions: v.optional(v.record(v.string(), v.array(deletion)), {}),
  usesCalendar: v.optional(v.boolean(), false),
});

export type BackupFile = v.InferOutput<typeof backupFileSchema>;
