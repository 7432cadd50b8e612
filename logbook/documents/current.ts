import type {Document} from '../records/document';
import type {Logbook} from '../records/logbook';
import {live} from '../records/stamps';

/** The documents that count: neither deleted nor archived. */
export const currentDocuments = (documents: Logbook['documents']): Document[] =>
  live(documents).filter(document => !document.archived);

/** Leaves out what the user has said is someone else's. */
export const ownDocuments = (documents: Document[]): Document[] =>
  documents.filter(({belongsTo}) => belongsTo !== 'someoneElse');

export const documentsInCv = (documents: Logbook['documents']): Document[] =>
  ownDocuments(currentDocuments(documents)).filter(
    ({hiddenFromCv}) => !hiddenFromCv,
  );
