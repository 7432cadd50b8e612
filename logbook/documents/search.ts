import {memoised} from '../memoised';
import type {Document} from '../records/document';
import {fold, matcherFor} from '../text';

// A record never changes in place, so it is folded once and not at every key.
const searchableText = memoised(
  ({title, number, issuer}: Document) => fold(`${title} ${number} ${issuer}`),
  new WeakMap(),
);

export const searchDocuments = (
  documents: Document[],
  query: string,
): Document[] => {
  if (!query.trim()) {
    return documents;
  }
  const matches = matcherFor(query);
  return documents.filter(document => matches(searchableText(document)));
};
