import {PDFDocument, PDFHexString, PDFName} from '@cantoo/pdf-lib';
import {readdirSync, readFileSync} from 'node:fs';
import {v4 as uuid} from 'uuid';
import {textOf, utf8Of} from '../logbook/bytes';
import {mimeOfBytes} from '../logbook/fileTypes';
import {MAX_PAGE_PIXELS} from '../services/images';
import {PdfPasswordError} from '../services/pdfRenderer';

// Real JPEGs and PDFs, as one character for each byte, that carry the text of their pages.

const FIXTURES = 'test/fixtures/version-1';

export const fixture = (name, encoding = 'utf8') =>
  readFileSync(`${FIXTURES}/${name}`, encoding);

export const FIXTURE_IMAGE_NAME = readdirSync(FIXTURES).find(name =>
  name.endsWith('.jpg'),
);

const JPEG = fixture(FIXTURE_IMAGE_NAME, 'latin1');
const TEXT = PDFName.of('Text');

export const aJpeg = (text = '', size = 0) =>
  (JPEG + utf8Of(text)).padEnd(size, '\0');

export const textInJpeg = bytes =>
  bytes.startsWith(JPEG)
    ? textOf(bytes.slice(JPEG.length).split('\0', 1)[0])
    : '';

export const aPdf = async (pageTexts, passwords?) => {
  const pdf = await PDFDocument.create({updateMetadata: false});
  pageTexts.forEach(text =>
    pdf.addPage().node.set(TEXT, PDFHexString.fromText(text)),
  );
  if (passwords) {
    pdf.encrypt(passwords);
  }
  return atob(
    await pdf.saveAsBase64({objectsPerTick: Infinity, useObjectStreams: false}),
  );
};

const openPdf = bytes =>
  PDFDocument.load(btoa(bytes), {password: '', parseSpeed: Infinity});

/** Each page's text, or that of the JPEG on it. */
export const pagesInPdf = async bytes =>
  (await openPdf(bytes)).getPages().map(({node, doc}) => {
    const [image] = node.normalizedEntries().XObject.values();
    return image
      ? textInJpeg(
          Buffer.from(doc.context.lookup(image).contents).toString('latin1'),
        )
      : node.get(TEXT).decodeText();
  });

export const createPdfRenderer = files => {
  const pagesAt = async path =>
    pagesInPdf(atob(await files.readBase64(path))).catch(error => {
      throw /password/i.test(error.message) ? new PdfPasswordError() : error;
    });
  return {
    pageCount: async path => (await pagesAt(path)).length,
    renderPage: async (path, index, maxPixels, toPath) => {
      await files.writeBase64(
        toPath,
        btoa(aJpeg((await pagesAt(path))[index])),
      );
      return {width: maxPixels * 0.7, height: maxPixels};
    },
  };
};

/** Its PDF has one page, whose text is the HTML. */
export const createPdfMaker = files => ({
  print: async html => {
    const path = `${files.cacheFolder}/${uuid()}.pdf`;
    await files.writeBase64(path, btoa(await aPdf([html])));
    return path;
  },
});

/** Takes each image for a camera's, whose size falls with its pixels and its quality. */
export const createResizer =
  files =>
  async (path, toPath, {maxPixels, quality}) => {
    const bytes = atob(await files.readBase64(path));
    if (!mimeOfBytes(bytes)?.startsWith('image/')) {
      throw new Error('The file is no image');
    }
    const size =
      (bytes.length * (maxPixels / MAX_PAGE_PIXELS) ** 2 * quality) / 0.8;
    await files.writeBase64(toPath, btoa(aJpeg(textInJpeg(bytes), size)));
    return {width: maxPixels * 0.75, height: maxPixels};
  };
