import {type Day, plusDays} from '../../logbook/days';
import {
  type Attachment,
  attachmentPath,
} from '../../logbook/records/attachment';
import type {Document} from '../../logbook/records/document';
import type {Logbook} from '../../logbook/records/logbook';
import {blankProfile} from '../../logbook/records/profile';
import {ruleChanges} from '../../logbook/reminders/rules';
import {bookedPeriod} from '../../logbook/sea-time/contracts';
import {sampleContracts} from './contracts';
import {sampleDocument} from './documents';
import {SEAFARERS} from './seafarers';
import {idOf, SAVED_AT} from './stamp';
import {times} from './times';

export interface CareerSize {
  seafarer: keyof typeof SEAFARERS;
  /** How many times over the seafarer's documents and contracts are taken. */
  scale: number;
  attachments: number;
}

export const CAREER_SIZES = {
  /** 6 documents and 1 contract. */
  cadet: {seafarer: 'cadet', scale: 1, attachments: 2},
  /** 35 current documents, 2 archived ones and 22 contracts in twelve years. */
  chiefOfficer: {seafarer: 'chiefOfficer', scale: 1, attachments: 53},
  /** 60 documents and 40 contracts in forty years. */
  usual: {seafarer: 'master', scale: 1, attachments: 80},
  /** For timing only. */
  tenfold: {seafarer: 'master', scale: 10, attachments: 800},
} satisfies Record<string, CareerSize>;

const DOCUMENTS_NOT_SCANNED = 2;
const DAYS_OF_LEAVE = 60;

/** Every scanned document gets a first page before any gets a second. */
const sampleAttachment = (index: number, scanned: Document[]): Attachment => {
  const id = idOf(`attachment ${index}`);
  return {
    id,
    documentId: scanned[index % scanned.length].id,
    filePath: attachmentPath(id, 'image/jpeg'),
    mime: 'image/jpeg',
    width: 1240,
    height: 1754,
    deleted: false,
    createdAt: SAVED_AT,
    updatedAt: SAVED_AT,
  };
};

/** An invented career, the same on every run. The caller makes its image files. */
export const sampleCareer = (size: CareerSize, today: Day): Logbook => {
  const seafarer = SEAFARERS[size.seafarer];
  const {details, ageInDays, papers, archive = [], nextLicence} = seafarer;
  const current = times(size.scale, () => papers)
    .flat()
    .map((paper, index) =>
      sampleDocument(paper, index, details.fullName, today),
    );
  const archived = archive.map((paper, index) => ({
    ...sampleDocument(paper, current.length + index, details.fullName, today),
    archived: true,
  }));
  const scanned = current.slice(0, -DOCUMENTS_NOT_SCANNED);
  const contracts = sampleContracts(seafarer, size.scale, today);
  return {
    profile: {
      ...blankProfile(),
      ...details,
      id: idOf('profile'),
      rank: contracts[0].rank,
      goal: nextLicence && {licence: nextLicence, since: current[0].issueDate},
      dateOfBirth: plusDays(today, -ageInDays),
      availableFrom: plusDays(
        bookedPeriod(contracts[0], today).to,
        DAYS_OF_LEAVE,
      ),
      createdAt: SAVED_AT,
      updatedAt: SAVED_AT,
    },
    documents: [...current, ...archived],
    reminderRules: current.flatMap(({id}) =>
      ruleChanges([], id, [90, 30, 7], new Date(SAVED_AT)),
    ),
    contracts,
    attachments: times(size.attachments, index =>
      sampleAttachment(index, scanned),
    ),
  };
};
