import type {Attachment} from './attachment';
import {type AnyRecord, mapRecords, type Records} from './logbook';
import {live, type Stamped} from './stamps';

/** How a rule or an attachment names what it belongs to. */
export interface OwnerIds {
  documentId?: string;
  contractId?: string;
}

export const ownerKeyOf = ({documentId, contractId}: OwnerIds): string =>
  contractId ? `contracts/${contractId}` : `documents/${documentId}`;

export const OWNER_KINDS = ['documents', 'contracts'] as const;

export type Owners = Pick<Records, (typeof OWNER_KINDS)[number]>;

/** A test for whether a record belongs to a document or contract that passes `test`. */
export const ownedBy = (
  {documents, contracts}: Owners,
  test: (owner: Stamped) => boolean,
): ((record: Stamped & OwnerIds) => boolean) => {
  const idsIn = (owners: Stamped[]): Set<string | undefined> =>
    new Set(owners.filter(test).map(({id}) => id));
  const documentIds = idsIn(documents);
  const contractIds = idsIn(contracts);
  return ({documentId, contractId}) =>
    documentIds.has(documentId) || contractIds.has(contractId);
};

/** The records that the user can see: neither they nor their owners are deleted. */
export const visibleRecords = (records: Records): Records => {
  const hasDeletedOwner = ownedBy(records, owner => owner.deleted);
  return mapRecords(kind =>
    live<AnyRecord>(records[kind]).filter(record => !hasDeletedOwner(record)),
  );
};

/** The attachments of all that is not deleted. */
export const liveAttachments = (
  attachments: Records['attachments'],
  owners: Owners,
): Attachment[] =>
  live(attachments).filter(ownedBy(owners, owner => !owner.deleted));
