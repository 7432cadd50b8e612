import type {Day} from '../days';
import {memoised} from '../memoised';
import type {Document} from '../records/document';
import {compareText, fold} from '../text';
import {type DocumentStatus, documentStatus, STATUSES} from './status';

interface StatusGroup {
  status: DocumentStatus;
  documents: Document[];
}

const sortKeyOf = memoised(fold);

/** Documents that never expire come last. */
export const soonestFirst = (documents: Document[]): Document[] =>
  [...documents].sort(
    (a, b) =>
      Number(!a.expiryDate) - Number(!b.expiryDate) ||
      compareText(a.expiryDate ?? '', b.expiryDate ?? '') ||
      compareText(sortKeyOf(a.title), sortKeyOf(b.title)),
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
