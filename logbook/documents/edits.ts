import type {Scan} from '../records/attachment';
import type {Document} from '../records/document';
import {edited, stampAfter} from '../records/stamps';

/** What the user types about a document. */
export type DocumentFields = Omit<
  Document,
  'id' | 'createdAt' | 'updatedAt' | 'deleted' | 'archived' | 'renewedId'
>;

/** A page that has been scanned but not saved, in a work folder of its own. */
export interface DraftAttachment {
  folder: string;
  path: string;
  width: number;
  height: number;
  /** Empty when nothing could be read. */
  lines: string[];
}

export type NewAttachment = Pick<Scan, 'id' | 'filePath' | 'width' | 'height'>;

export const newDocument = (
  id: string,
  fields: DocumentFields,
  now: Date,
): Document => ({
  ...fields,
  id,
  archived: false,
  deleted: false,
  createdAt: now.toISOString(),
  updatedAt: now.toISOString(),
});

/** Scans for pages that follow the document's present ones, in this order. */
export const appendedAttachments = (
  documentId: string,
  present: Scan[],
  pages: NewAttachment[],
  now: Date,
): Scan[] => {
  let previous = present.at(-1)?.createdAt;
  return pages.map(page => {
    const createdAt = stampAfter(previous, now);
    previous = createdAt;
    return {
      ...page,
      documentId,
      createdAt,
      updatedAt: createdAt,
      deleted: false,
    };
  });
};

export const removedAttachments = (
  present: Scan[],
  ids: string[],
  now: Date,
): Scan[] =>
  present
    .filter(scan => ids.includes(scan.id))
    .map(scan => edited(scan, {deleted: true}, now));
