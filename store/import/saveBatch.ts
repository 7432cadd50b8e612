import {v4 as uuid} from 'uuid';
import {
  appendedAttachments,
  type DraftAttachment,
  type NewAttachment,
} from '../../logbook/attachments/edits';
import {newDocumentRecords} from '../../logbook/documents/edits';
import {groupBy} from '../../logbook/groupBy';
import type {ImportedPage, ImportItem} from '../../logbook/import/items';
import type {Match} from '../../logbook/import/matches';
import {
  type AnyRecord,
  mapRecords,
  type Records,
} from '../../logbook/records/logbook';
import {storeDrafts} from '../attachments/save';
import {applyEdits} from '../edits';
import {selectAttachmentsOf, selectDocument, selectLogbook} from '../logbook';
import {createPageExtractor, type PageExtractor} from '../pdfFiles';
import type {OnProgress, Thunk} from '../types';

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

/** Saves all in one write. */
export const saveBatch =
  (toSave: ItemToSave[], onProgress: OnProgress): Thunk =>
  (dispatch, getState, {clock, enqueue, files}) =>
    enqueue(async () => {
      const extractor = createPageExtractor(files);
      const stored: NewAttachment[][] = [];
      for (const {item} of toSave) {
        const drafts: DraftAttachment[] = [];
        for (const pages of groupBy(item.pages, ({file}) => file).values()) {
          drafts.push(await draftOf(pages, extractor));
        }
        stored.push(await storeDrafts(files, drafts));
        onProgress(stored.length / toSave.length);
      }

      const state = getState();
      const now = clock.now();
      const edits = toSave.map(
        ({item: {fields}, match}, place): Partial<Records> => {
          // As it is by now: sync may have changed or deleted it.
          const existing = match && selectDocument(state, match.document.id);
          const attachedTo = match?.action === 'attach' ? existing : undefined;
          const owner = {documentId: attachedTo?.id ?? uuid()};
          return {
            ...(!attachedTo &&
              newDocumentRecords(
                selectLogbook(state),
                {id: owner.documentId, fields, renewed: existing},
                now,
              )),
            attachments: appendedAttachments(
              owner,
              selectAttachmentsOf(state, owner),
              stored[place],
              now,
            ),
          };
        },
      );
      dispatch(
        applyEdits(
          mapRecords(kind =>
            edits.flatMap<AnyRecord>(edit => edit[kind] ?? []),
          ),
        ),
      );
    });
