import {v5 as namedUuid} from 'uuid';
import * as v from 'valibot';
import {EXTENSIONS, type Mime, MIMES} from '../fileTypes';
import {id, instant, stamp} from './fields';

export const ATTACHMENTS_FOLDER = 'scans';

export const MAX_FILE_MEGABYTES = 30;
export const MAX_PDF_PAGES = 150;

const positive = v.pipe(v.number(), v.integer(), v.minValue(1));

/** An image or a PDF that belongs to one document or one contract. */
export const attachmentSchema = v.object({
  ...stamp,
  documentId: v.optional(id),
  contractId: v.optional(id),
  /**
   * Relative to the app's folder, which iOS moves at each update. The name is
   * always a uuid, so nothing in a backup or in iCloud can steer a path.
   */
  filePath: v.pipe(v.string(), v.regex(/^scans\/[0-9a-f-]{36}\.[a-z]{3,4}$/)),
  mime: v.picklist(MIMES),
  /** Of an image. */
  width: v.optional(positive),
  height: v.optional(positive),
  /** Of a PDF. */
  pageCount: v.optional(v.pipe(positive, v.maxValue(MAX_PDF_PAGES))),
  /** The imported file that it came from, and which of its pages, counted from 0. */
  source: v.optional(v.object({hash: v.string(), pages: v.array(v.number())})),
  /** Also the order of its owner's attachments. */
  createdAt: instant,
});

export type Attachment = v.InferOutput<typeof attachmentSchema>;

/** The recognised text, if there is any, lives in a file beside the attachment's. */
export const textPathOf = (path: string): string => `${path}.txt`;

/** The same on every device, so that a restored attachment and its synced twin are one file. */
export const attachmentPath = (attachmentId: string, mime: Mime): string => {
  const name = /^[0-9a-f-]{36}$/.test(attachmentId)
    ? attachmentId
    : namedUuid(attachmentId, namedUuid.URL);
  return `${ATTACHMENTS_FOLDER}/${name}.${EXTENSIONS[mime]}`;
};

export const fileNameOf = ({filePath}: Attachment): string =>
  filePath.slice(ATTACHMENTS_FOLDER.length + 1);
