import type {Attachment} from '../logbook/records/attachment';
import type {Contract} from '../logbook/records/contract';
import type {Document} from '../logbook/records/document';
import {emptyLogbook, type Logbook} from '../logbook/records/logbook';
import {blankProfile, type Profile} from '../logbook/records/profile';
import {type ReminderRule, ruleId} from '../logbook/records/reminderRule';

export {times} from '../dev/samples/times';

const SAVED_AT = '2026-11-02T10:15:00.000Z';

let count = 0;

const nextId = () =>
  `00000000-0000-4000-8000-${String(++count).padStart(12, '0')}`;

const aStamp = () => ({id: nextId(), updatedAt: SAVED_AT, deleted: false});

export const aProfile = (fields: Partial<Profile> = {}): Profile => ({
  ...blankProfile(),
  id: nextId(),
  fullName: 'Anna Nowak',
  createdAt: SAVED_AT,
  updatedAt: SAVED_AT,
  ...fields,
});

export const aDocument = (fields: Partial<Document> = {}): Document => ({
  ...aStamp(),
  category: 'stcw',
  title: 'Basic Safety Training',
  number: '',
  holderName: '',
  issuer: '',
  notes: '',
  archived: false,
  createdAt: SAVED_AT,
  ...fields,
});

export const aRule = (fields: Partial<ReminderRule> = {}): ReminderRule => {
  const {documentId = nextId(), daysBefore = 30} = fields;
  const id = ruleId(documentId, daysBefore);
  return {...aStamp(), id, documentId, daysBefore, ...fields};
};

export const anAttachment = (fields: Partial<Attachment> = {}): Attachment => {
  const stamp = aStamp();
  return {
    ...stamp,
    ...(!fields.contractId && {documentId: nextId()}),
    filePath: `scans/${stamp.id}.jpg`,
    mime: 'image/jpeg',
    createdAt: SAVED_AT,
    ...fields,
  };
};

export const aContract = (fields: Partial<Contract> = {}): Contract => ({
  ...aStamp(),
  vesselName: 'Baltic Petrel',
  flag: '',
  vesselType: '',
  rank: '',
  signOn: '2026-01-01',
  currency: 'USD',
  paidStatus: 'unpaid',
  company: '',
  engineType: '',
  notes: '',
  ...fields,
});

export const aLogbook = (parts: Partial<Logbook> = {}): Logbook => ({
  ...emptyLogbook(),
  profile: aProfile(),
  ...parts,
});
