import type {PDFDocument} from '@cantoo/pdf-lib';
import type {AttachmentFile} from '../logbook/attachments/edits';
import {fromByteArray, toByteArray} from '../logbook/byteArrays';
import type {Files} from '../services/files';

const A4_POINTS = {short: 595, long: 842};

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

const writePdf = async (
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

const addPagesOf = async (
  pdf: PDFDocument,
  source: PDFDocument,
  indexes: number[],
): Promise<void> =>
  (await pdf.copyPages(source, indexes)).forEach(page => pdf.addPage(page));

/** On A4, turned the way that the image is. */
const addImagePage = async (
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

/** Each part is a PDF or an upright JPEG. */
export const combineIntoPdf = (
  files: Files,
  parts: AttachmentFile[],
  toPath: string,
  onPartAdded: () => void,
): Promise<void> =>
  writePdf(files, toPath, async pdf => {
    for (const {path, mime} of parts) {
      if (mime === 'application/pdf') {
        const source = await readPdf(files, path);
        await addPagesOf(pdf, source, source.getPageIndices());
      } else {
        await addImagePage(pdf, await readBytes(files, path));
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
export const createPageExtractor = (files: Files): PageExtractor => {
  let open: {path: string; source: PDFDocument} | undefined;
  return async (path, indexes, toPath) => {
    const source =
      open?.path === path ? open.source : await readPdf(files, path);
    open = {path, source};
    await writePdf(files, toPath, pdf => addPagesOf(pdf, source, indexes));
  };
};
