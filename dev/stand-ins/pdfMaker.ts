import {v4 as uuid} from 'uuid';
import type {Files} from '../../services/files';
import type {PdfMaker} from '../../services/pdfMaker';

/** Its "PDF" is the HTML itself. */
export const createPdfMaker = (files: Files): PdfMaker => ({
  print: async html => {
    const path = `${files.cacheFolder}/${uuid()}.pdf`;
    await files.writeText(path, html);
    return path;
  },
});
