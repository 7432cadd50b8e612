import type {Document} from '../records/document';
import {fold, matcherFor} from '../text';

// A record never changes in place, so it is folded once and not at every key.
const foldedTexts = new WeakMap<Document, string>();

const searchableText = (document: Document): string => {
  const text =
    foldedTexts.get(document) ??
    fold(`${document.title} ${document.number} ${document.issuer}`);
  foldedTexts.set(document, text);
  return text;
};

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
