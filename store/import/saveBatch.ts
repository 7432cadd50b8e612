import {v4 as uuid} from 'uuid';
import {
  appendedAttachments,
  type DraftAttachment,
  type NewAttachment,
} from '../../logbook/attachments/edits';
import {newDocumentRecords} from '../../logbook/documents/edits';
import {groupBy} from '../../logbook/groupBy';
import {
  type ImportedPage,
  type ImportItem,
  pageKeyOf,
} from '../../logbook/import/items';
import {type Match, withAttachedValues} from '../../logbook/import/matches';
import {changedFields} from '../../logbook/records/content';
import type {Document} from '../../logbook/records/document';
import {
  type AnyRecord,
  type Logbook,
  mapRecords,
  type Records,
} from '../../logbook/records/logbook';
import {mergeLogbooks} from '../../logbook/records/merge';
import {editsOnLatest, live} from '../../logbook/records/stamps';
import {storeDrafts, storingFiles} from '../attachments/save';
import {applyEdits} from '../edits';
import {selectAttachmentsOf, selectLogbook} from '../logbook';
import {createPageExtractor, type PageExtractor} from '../pdfFiles';
import type {OnProgress, Thunk} from '../types';
import {importedPageKeys} from './readBatch';

export interface ItemToSave {
  item: ImportItem;
  match?: Match;
}

/** A whole file is kept as it is. Some pages of a PDF become a PDF of their own. */
const draftOf = async (
  pages: ImportedPage[],
  extractor: PageExtractor,
): Promise<DraftAttachment> => {
  const [{file}] = pages;
  if (pages.length === (file.pageCount ?? 1)) {
    return file;
  }
  const indexes = pages.map(({index}) => index);
  const path = `${file.folder}/${uuid()}.pdf`;
  await extractor(file.path, indexes, path);
  return {
    ...file,
    path,
    pageCount: indexes.length,
    pages: indexes.map(index => file.pages[index]),
    source: {hash: file.hash, pages: indexes},
  };
};

interface StoredItem extends ItemToSave {
  added: NewAttachment[];
}

const recordsFor = (
  {item: {fields}, match, added}: StoredItem,
  logbook: Logbook,
  now: Date,
): Partial<Records> => {
  // As it is by now: sync may have changed, renewed or deleted it.
  const existing =
    match && live(logbook.documents).find(({id}) => id === match.document.id);
  if (existing && match.action === 'attach') {
    const owner = {documentId: existing.id};
    const changes = changedFields(
      existing,
      withAttachedValues(existing, fields),
    );
    return {
      documents: editsOnLatest<Document>(
        existing,
        changes,
        logbook.documents,
        now,
      ),
      attachments: appendedAttachments(
        owner,
        selectAttachmentsOf({logbook}, owner),
        added,
        now,
      ),
    };
  }
  const id = uuid();
  const renewed =
    match?.action === 'renew' && !existing?.archived ? existing : undefined;
  const notes = fields.notes || (renewed?.notes ?? '');
  return {
    ...newDocumentRecords(
      logbook,
      {
        id,
        fields: {...fields, notes},
        renewed,
        archived: match?.action === 'archive',
      },
      now,
    ),
    attachments: appendedAttachments({documentId: id}, [], added, now),
  };
};

/** Each item builds on those before it, since two can concern one document. */
const editsFor = (
  stored: StoredItem[],
  logbook: Logbook,
  now: Date,
): Records => {
  let soFar = logbook;
  const edits = stored.map(each => {
    const records = recordsFor(each, soFar, now);
    soFar = each.match ? mergeLogbooks(soFar, records) : soFar;
    return records;
  });
  return mapRecords(kind => edits.flatMap<AnyRecord>(edit => edit[kind] ?? []));
};

/** Saves all in one write. */
export const saveBatch =
  (toSave: ItemToSave[], onProgress: OnProgress): Thunk =>
  (dispatch, getState, services) =>
    dispatch(
      storingFiles(async () => {
        const {clock, files} = services;
        // Another import may have saved the same files while this list was open.
        const known = await dispatch(importedPageKeys());
        const unsaved = toSave.filter(({item}) =>
          item.pages.some(
            ({file, index}) => !known.has(pageKeyOf(file.hash, index)),
          ),
        );
        const extractor = createPageExtractor(services);
        const stored: StoredItem[] = [];
        for (const {item, match} of unsaved) {
          const drafts: DraftAttachment[] = [];
          for (const pages of groupBy(item.pages, ({file}) => file).values()) {
            drafts.push(await draftOf(pages, extractor));
          }
          stored.push({item, match, added: await storeDrafts(files, drafts)});
          onProgress(stored.length / unsaved.length);
        }
        dispatch(
          applyEdits(editsFor(stored, selectLogbook(getState()), clock.now())),
        );
      }),
    );
