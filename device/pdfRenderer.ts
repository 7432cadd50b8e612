import imaging from 'dittybox-imaging';
import {codeOf} from '../logbook/errorSummary';
import type {ImageSize} from '../services/images';
import {PdfPasswordError, type PdfRenderer} from '../services/pdfRenderer';

const JPEG_QUALITY = 0.85;

const rethrow = (error: unknown): never => {
  throw codeOf(error) === 'password'
    ? new PdfPasswordError('The PDF needs a password')
    : error;
};

export const pdfRenderer: PdfRenderer = {
  pageCount: async (path: string): Promise<number> => {
    const count = await imaging.pageCount(path).catch(rethrow);
    // A damaged file may open all the same.
    if (count === 0) {
      throw new Error('The PDF has no pages');
    }
    return count;
  },
  renderPage: (
    path: string,
    index: number,
    maxPixels: number,
    toPath: string,
  ): Promise<ImageSize> =>
    imaging
      .renderPage(path, index, maxPixels, JPEG_QUALITY, toPath)
      .catch(rethrow),
};
