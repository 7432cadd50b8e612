import {pagesOf} from '../../logbook/attachments/pages';
import {groupBy} from '../../logbook/groupBy';
import {
  type ImportedPage,
  type ImportItem,
  pageKeyOf,
} from '../../logbook/import/items';
import {
  draftsFromFiles,
  type PickedFile,
  type ReadListener,
  type RefusedFile,
} from '../attachments/readFile';
import {storedFilePaths} from '../folders';
import {selectAttachments} from '../logbook';
import type {Thunk} from '../types';

export interface Batch {
  /** For each file that has any, its pages that are not known yet. */
  filesPages: ImportedPage[][];
  refused: RefusedFile[];
  /** How many files were imported before, or chosen twice. */
  knownFiles: number;
}

/** The keys of the pages imported before. A file that is missing here, as on a new phone, may come again. */
export const importedPageKeys =
  (): Thunk<Promise<Set<string>>> =>
  async (_dispatch, getState, {files}) => {
    const here = await storedFilePaths(files);
    return new Set(
      selectAttachments(getState()).flatMap(({filePath, source}) =>
        source && here.has(filePath)
          ? source.pages.map(index => pageKeyOf(source.hash, index))
          : [],
      ),
    );
  };

/** `listed` are the items that the import screen already has. */
export const readBatch =
  (
    picked: PickedFile[],
    listed: ImportItem[],
    listener: ReadListener,
  ): Thunk<Promise<Batch>> =>
  async dispatch => {
    const {drafts, refused} = await dispatch(draftsFromFiles(picked, listener));
    const known = new Set([
      ...(await dispatch(importedPageKeys())),
      ...listed.flatMap(({pages}) =>
        pages.map(({file, index}) => pageKeyOf(file.hash, index)),
      ),
    ]);
    const filesPages = [...groupBy(drafts, ({hash}) => hash).values()]
      .map(([file]) =>
        pagesOf(file).filter(
          ({index}) => !known.has(pageKeyOf(file.hash, index)),
        ),
      )
      .filter(pages => pages.length > 0);
    return {filesPages, refused, knownFiles: drafts.length - filesPages.length};
  };
