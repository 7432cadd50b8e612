import type {Mime} from '../fileTypes';
import type {Attachment} from '../records/attachment';
import type {OwnerIds} from '../records/owners';
import {edited, stampAfter} from '../records/stamps';

/** What it takes to show an attachment, saved or not. The path is absolute. */
export interface AttachmentFile {
  path: string;
  mime: Mime;
  pageCount?: number;
}

/** An attachment that is not saved yet, in a work folder of its own. */
export interface DraftAttachment
  extends AttachmentFile,
    Pick<Attachment, 'width' | 'height' | 'source'> {
  folder: string;
  /** Each page's recognised lines, and none where nothing could be read. */
  pages: string[][];
}

/** What a form changes about a record's attachments. */
export interface AttachmentChanges {
  drafts: DraftAttachment[];
  removedAttachmentIds: string[];
}

/** A draft whose file has been stored. */
export type NewAttachment = Omit<
  Attachment,
  keyof OwnerIds | 'createdAt' | 'updatedAt' | 'deleted'
>;

/** Records for files that follow the owner's present ones, in this order. */
export const appendedAttachments = (
  owner: OwnerIds,
  present: Attachment[],
  added: NewAttachment[],
  now: Date,
): Attachment[] => {
  let previous = present.at(-1)?.createdAt;
  return added.map(attachment => {
    const createdAt = stampAfter(previous, now);
    previous = createdAt;
    return {
      ...attachment,
      ...owner,
      createdAt,
      updatedAt: createdAt,
      deleted: false,
    };
  });
};

export const removedAttachments = (
  present: Attachment[],
  ids: string[],
  now: Date,
): Attachment[] =>
  present
    .filter(({id}) => ids.includes(id))
    .map(attachment => edited(attachment, {deleted: true}, now));
