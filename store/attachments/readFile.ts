import {v4 as uuid} from 'uuid';
import type {AttachmentFile} from '../../logbook/attachments/edits';
import {pagesOf} from '../../logbook/attachments/pages';
import {
  EXTENSIONS,
  mimeOfBytes,
  SIGNATURE_BYTES,
} from '../../logbook/fileTypes';
import type {ImportedFile} from '../../logbook/import/items';
import {readPage} from '../../logbook/import/reading';
import {
  MAX_FILE_MEGABYTES,
  MAX_PDF_PAGES,
} from '../../logbook/records/attachment';
import {MEGABYTE} from '../../logbook/records/size';
import type {IncomingFile} from '../../services/incomingFiles';
import {PdfPasswordError} from '../../services/pdfRenderer';
import {CancelledError} from '../errors';
import {makeWorkFolder} from '../folders';
import {selectProfile} from '../logbook';
import {selectToday} from '../session';
import type {OnProgress, Thunk} from '../types';
import {renderPage} from './pageImages';
import {recogniseLines} from './recognise';

/** A file that cannot be attached. The others of its batch go on. */
export interface RefusedFile {
  name: string;
  reason:
    | 'notCopied'
    | 'notRead'
    | 'otherType'
    | 'damaged'
    | 'password'
    | 'tooLarge'
    | 'tooManyPages';
}

class RefusedFileError extends Error {
  constructor(
    readonly reason: RefusedFile['reason'],
    /** What the phone said, for the log. */
    readonly original?: unknown,
  ) {
    super(`The file was refused: ${reason}`);
  }
}

const refuseAsDamaged = (error: unknown): never => {
  throw error instanceof PdfPasswordError
    ? new RefusedFileError('password')
    : new RefusedFileError('damaged', error);
};

/** A file from the photo library is scaled down, and any other kept byte for byte. */
export interface PickedFile extends IncomingFile {
  isPhoto?: boolean;
}

const moveIntoFolder =
  (
    {path, isPhoto}: PickedFile,
    folder: string,
  ): Thunk<Promise<AttachmentFile & {hash: string}>> =>
  async (dispatch, _getState, {files, pdfRenderer}) => {
    if (!path) {
      throw new RefusedFileError('notCopied');
    }
    const size = await files.sizeOf(path);
    if (size === 0 || size > MAX_FILE_MEGABYTES * MEGABYTE) {
      throw new RefusedFileError(size === 0 ? 'damaged' : 'tooLarge');
    }
    const hash = await files.hashOf(path);
    const mime = mimeOfBytes(
      atob(
        await files.readBase64Range(path, 0, Math.min(size, SIGNATURE_BYTES)),
      ),
    );
    if (mime && !isPhoto) {
      const original = `${folder}/original.${EXTENSIONS[mime]}`;
      await files.move(path, original);
      const pageCount =
        mime === 'application/pdf'
          ? await pdfRenderer.pageCount(original).catch(refuseAsDamaged)
          : undefined;
      return {path: original, mime, pageCount, hash};
    }
    // Also any other image that the phone can read, such as HEIC.
    const jpeg = {path: `${folder}/converted.jpg`, mime: 'image/jpeg' as const};
    await dispatch(
      renderPage({file: {...jpeg, path}, index: 0}, 'full', jpeg.path),
    ).catch(error => {
      throw new RefusedFileError(isPhoto ? 'damaged' : 'otherType', error);
    });
    return {...jpeg, hash};
  };

const draftFromFile =
  (picked: PickedFile, onProgress: OnProgress): Thunk<Promise<ImportedFile>> =>
  async (dispatch, getState, {files}) => {
    const folder = await makeWorkFolder(files);
    try {
      const file = await dispatch(moveIntoFolder(picked, folder));
      const {pageCount = 1, hash} = file;
      if (pageCount < 1 || pageCount > MAX_PDF_PAGES) {
        throw new RefusedFileError(pageCount < 1 ? 'damaged' : 'tooManyPages');
      }
      const pages: string[][] = [];
      for (const page of pagesOf(file)) {
        const image = `${folder}/${uuid()}.jpg`;
        await dispatch(renderPage(page, 'full', image)).catch(refuseAsDamaged);
        pages.push(await dispatch(recogniseLines(image)));
        await files.remove(image);
        onProgress(pages.length / pageCount);
      }
      const readings = pages.map(lines =>
        readPage(
          lines,
          selectToday(getState()),
          selectProfile(getState()).fullName,
        ),
      );
      return {
        ...file,
        name: picked.name,
        isPhoto: picked.isPhoto,
        folder,
        pages,
        readings,
        source: {hash, pages: [...pages.keys()]},
      };
    } catch (error) {
      await files.remove(folder);
      throw error;
    }
  };

export interface ReadListener {
  /** The caller removes each draft's work folder. */
  onFolder(folder: string): void;
  /** Counts files, and a part of one. It may throw to call the work off. */
  onProgress?(filesRead: number): void;
}

/**
 * Takes files from outside as drafts. It reads one page at a time, and keeps only
 * the text in memory. The temporary copies go, whatever happens.
 */
export const draftsFromFiles =
  (
    picked: PickedFile[],
    {onFolder, onProgress}: ReadListener,
  ): Thunk<Promise<{drafts: ImportedFile[]; refused: RefusedFile[]}>> =>
  async (dispatch, _getState, {files, logger}) => {
    const drafts: ImportedFile[] = [];
    const refused: RefusedFile[] = [];
    try {
      for (const [place, file] of picked.entries()) {
        try {
          const draft = await dispatch(
            draftFromFile(file, share => onProgress?.(place + share)),
          );
          onFolder(draft.folder);
          drafts.push(draft);
        } catch (error) {
          if (error instanceof CancelledError) {
            throw error;
          }
          const {reason, original} =
            error instanceof RefusedFileError
              ? error
              : new RefusedFileError('notRead', error);
          if (original) {
            logger.error('import', original);
          }
          refused.push({name: file.name, reason});
        }
      }
      return {drafts, refused};
    } finally {
      await Promise.all(picked.map(({path}) => path && files.remove(path)));
    }
  };
