import * as v from 'valibot';
import {inOrder} from '../days';
import {attachmentSchema} from '../records/attachment';
import {contractSchema} from '../records/contract';
import {documentSchema} from '../records/document';
import {id, instant} from '../records/fields';
import {profileSchema} from '../records/profile';
import {reminderRuleSchema} from '../records/reminderRule';
import {BACKUP_VERSION} from './format';

const documentEntry = v.pipe(
  documentSchema,
  v.forward(
    v.check(({issueDate, expiryDate}) => inOrder(issueDate, expiryDate)),
    ['expiryDate'],
  ),
);

const contractEntry = v.pipe(
  contractSchema,
  v.forward(
    v.check(({signOn, signOff}) => inOrder(signOn, signOff)),
    ['signOff'],
  ),
);

const ruleEntry = v.object({
  ...v.omit(reminderRuleSchema, ['id']).entries,
  updatedAt: v.optional(instant),
});

const scanEntry = v.object({
  ...v.omit(attachmentSchema, ['filePath']).entries,
  createdAt: v.optional(instant),
  updatedAt: v.optional(instant),
  mime: v.pipe(
    v.string(),
    v.trim(),
    v.toLowerCase(),
    v.picklist(['image/jpeg', 'image/jpg', 'image/png']),
  ),
  ocrText: v.optional(v.string(), ''),
  /** The number that stands in for the image once it has been split off. */
  base64: v.pipe(v.string(), v.digits(), v.transform(Number)),
});

const deletions = v.optional(v.array(v.object({id, updatedAt: instant})), []);

/** Unknown keys are dropped, and with them every value that belongs to one device. */
export const backupFileSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  exportedAt: instant,
  profile: profileSchema,
  documents: v.array(documentEntry),
  reminderRules: v.array(ruleEntry),
  contracts: v.array(contractEntry),
  scans: v.array(scanEntry),
  deletions: v.optional(
    v.object({
      documents: deletions,
      reminderRules: deletions,
      contracts: deletions,
      scans: deletions,
    }),
    {},
  ),
});

export type BackupFile = v.InferOutput<typeof backupFileSchema>;
