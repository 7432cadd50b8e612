import {v5 as namedUuid} from 'uuid';
import * as v from 'valibot';
import {id, instant, stamp} from './fields';

export const ATTACHMENTS_FOLDER = 'scans';

const pixels = v.pipe(v.number(), v.integer(), v.minValue(1));

export const attachmentSchema = v.object({
  ...stamp,
  documentId: id,
  /**
   * Relative to the app's folder, which iOS moves at each update. The name is
   * always a uuid, so nothing in a backup or in iCloud can steer a path.
   */
  filePath: v.pipe(v.string(), v.regex(/^scans\/[0-9a-f-]{36}\.(jpg|png)$/)),
  width: v.optional(pixels),
  height: v.optional(pixels),
  /** Also the order of a document's pages. */
  createdAt: instant,
});

export type Scan = v.InferOutput<typeof attachmentSchema>;

/** The recognised text, if there is any, lives in a file beside the image. */
export const textPathOf = (imagePath: string): string => `${imagePath}.txt`;

export const mimeOf = (imagePath: string): string =>
  imagePath.endsWith('.png') ? 'image/png' : 'image/jpeg';

/** The same on every device, so that a restored scan and its synced twin are one file. */
export const attachmentPath = (scanId: string, mime: string): string => {
  const name = /^[0-9a-f-]{36}$/.test(scanId)
    ? scanId
    : namedUuid(scanId, namedUuid.URL);
  return `${ATTACHMENTS_FOLDER}/${name}.${
    mime === 'image/png' ? 'png' : 'jpg'
  }`;
};

export const fileNameOf = (scan: Scan): string =>
  scan.filePath.slice(ATTACHMENTS_FOLDER.length + 1);
