import type {Scan} from '../records/attachment';
import type {Document} from '../records/document';
import type {Logbook} from '../records/logbook';
import {live} from '../records/stamps';
import {compareText} from '../text';

/** The documents that count: neither deleted nor archived. */
export const currentDocuments = (documents: Logbook['documents']): Document[] =>
  live(documents).filter(document => !document.archived);

/** The pages of every document that is not deleted, in page order. */
export const liveAttachments = (
  scans: Logbook['scans'],
  documents: Logbook['documents'],
): Scan[] => {
  const documentIds = new Set(live(documents).map(({id}) => id));
  return live(scans)
    .filter(scan => documentIds.has(scan.documentId))
    .sort((a, b) => compareText(a.createdAt, b.createdAt));
};
