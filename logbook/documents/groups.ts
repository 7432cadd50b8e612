import type {Day} from '../days';
import type {Document} from '../records/document';
import {compareText} from '../text';
import {type DocumentStatus, documentStatus, STATUSES} from './status';

interface StatusGroup {
  status: DocumentStatus;
  documents: Document[];
}

const AFTER_EVERY_DAY = 'never';

export const soonestFirst = (documents: Document[]): Document[] =>
  [...documents].sort(
    (a, b) =>
      compareText(
        a.expiryDate ?? AFTER_EVERY_DAY,
        b.expiryDate ?? AFTER_EVERY_DAY,
      ) || compareText(a.title.toLowerCase(), b.title.toLowerCase()),
  );

/** The groups that are not empty, the most urgent first. */
export const groupByStatus = (
  documents: Document[],
  today: Day,
): StatusGroup[] => {
  const byStatus: Record<DocumentStatus, Document[]> = {
    expired: [],
    expiring: [],
    valid: [],
    noExpiry: [],
  };
  for (const document of soonestFirst(documents)) {
    byStatus[documentStatus(document.expiryDate, today)].push(document);
  }
  return STATUSES.map(status => ({status, documents: byStatus[status]})).filter(
    group => group.documents.length > 0,
  );
};
