import type {PDFDocument} from '@cantoo/pdf-lib';
import type {AttachmentFile} from '../logbook/attachments/edits';
import {fromByteArray, toByteArray} from '../logbook/byteArrays';
import type {Files} from '../services/files';
import type {Services} from '../services/services';
import {withWorkFolder} from './folders';

const A4_POINTS = {short: 595, long: 842};

const RENDERED_PAGE_PIXELS = 1700;
// A multiple of three, so that each piece is whole base64.
const WRITE_BYTES = 768 * 1024;

// It is large, so launch does not load it.
const loadLibrary = (): Promise<typeof import('@cantoo/pdf-lib')> =>
  import('@cantoo/pdf-lib');

const readBytes = async (files: Files, path: string): Promise<Uint8Array> =>
  toByteArray(await files.readBase64(path));

const readPdf = async (files: Files, path: string): Promise<PDFDocument> => {
  const library = await loadLibrary();
  // The empty password opens a certificate that is locked only against changes.
  return library.PDFDocument.load(await readBytes(files, path), {
    password: '',
    parseSpeed: library.ParseSpeeds.Fastest,
  });
};

export const writePdf = async (
  files: Files,
  toPath: string,
  fill: (pdf: PDFDocument) => Promise<void>,
): Promise<void> => {
  const pdf = await (
    await loadLibrary()
  ).PDFDocument.create({updateMetadata: false});
  await fill(pdf);
  const bytes = await pdf.save({
    useObjectStreams: false,
    objectsPerTick: Infinity,
  });
  await files.writeBase64(toPath, '');
  for (let start = 0; start < bytes.length; start += WRITE_BYTES) {
    await files.appendBase64(
      toPath,
      fromByteArray(bytes.subarray(start, start + WRITE_BYTES)),
    );
  }
};

/** On A4, turned the way that the image is. */
export const addImagePage = async (
  pdf: PDFDocument,
  jpeg: Uint8Array,
): Promise<void> => {
  const image = await pdf.embedJpg(jpeg);
  const {short, long} = A4_POINTS;
  const page = pdf.addPage(
    image.width > image.height ? [long, short] : [short, long],
  );
  const {width, height} = image.scaleToFit(page.getWidth(), page.getHeight());
  page.drawImage(image, {
    x: (page.getWidth() - width) / 2,
    y: (page.getHeight() - height) / 2,
    width,
    height,
  });
};

/** Adds these pages of one PDF, or else all, to another. */
type PageSource = (pdf: PDFDocument, indexes?: number[]) => Promise<void>;

const pagesAsImages =
  ({files, pdfRenderer}: Services, path: string): PageSource =>
  (pdf, indexes) =>
    withWorkFolder(files, async folder => {
      const count = await pdfRenderer.pageCount(path);
      for (const index of indexes ?? Array(count).keys()) {
        const image = `${folder}/${index}.jpg`;
        await pdfRenderer.renderPage(path, index, RENDERED_PAGE_PIXELS, image);
        await addImagePage(pdf, await readBytes(files, image));
      }
    });

/** The phone shows some malformed PDFs that the library cannot read. Their pages go as images. */
const openPageSource = async (
  services: Services,
  path: string,
): Promise<PageSource> => {
  try {
    const source = await readPdf(services.files, path);
    const all = source.getPageIndices();
    return async (pdf, indexes = all) =>
      (await pdf.copyPages(source, indexes)).forEach(page => pdf.addPage(page));
  } catch (error) {
    services.logger.error('reading a PDF', error);
    return pagesAsImages(services, path);
  }
};

/** Each part is a PDF or an upright JPEG. */
export const combineIntoPdf = (
  services: Services,
  parts: AttachmentFile[],
  toPath: string,
  onPartAdded: () => void,
): Promise<void> =>
  writePdf(services.files, toPath, async pdf => {
    for (const {path, mime} of parts) {
      if (mime === 'application/pdf') {
        const addPages = await openPageSource(services, path);
        await addPages(pdf);
      } else {
        await addImagePage(pdf, await readBytes(services.files, path));
      }
      onPartAdded();
    }
  });

export type PageExtractor = (
  path: string,
  indexes: number[],
  toPath: string,
) => Promise<void>;

/** It keeps the last source open, since one long PDF is split many times in a row. */
export const createPageExtractor = (services: Services): PageExtractor => {
  let open: {path: string; addPages: PageSource} | undefined;
  return async (path, indexes, toPath) => {
    const addPages =
      open?.path === path
        ? open.addPages
        : await openPageSource(services, path);
    open = {path, addPages};
    await writePdf(services.files, toPath, pdf => addPages(pdf, indexes));
  };
};
