import type {ImageSize} from './images';

/** The PDF cannot be opened without a password. */
export class PdfPasswordError extends Error {}

/** Both calls reject when the file is damaged or needs a password. */
export interface PdfRenderer {
  pageCount(path: string): Promise<number>;
  /** Writes a page, counted from 0, as a JPEG on white whose longer side is `maxPixels`. */
  renderPage(
    path: string,
    index: number,
    maxPixels: number,
    toPath: string,
  ): Promise<ImageSize>;
}
