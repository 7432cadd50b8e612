import {getDocumentProxy} from 'unpdf';
import {toByteArray} from '../../logbook/byteArrays';
import type {Files} from '../../services/files';
import {PdfPasswordError, type PdfRenderer} from '../../services/pdfRenderer';
import {blankCanvas, jpegBase64Of} from './canvas';

type OpenPdf = Awaited<ReturnType<typeof getDocumentProxy>>;

interface BrowserPdfRenderer extends PdfRenderer {
  drawPage(
    path: string,
    index: number,
    maxPixels: number,
  ): Promise<HTMLCanvasElement>;
}

/** Really renders, with PDF.js. */
export const createPdfRenderer = (files: Files): BrowserPdfRenderer => {
  const withPdf = async <Result>(
    path: string,
    work: (pdf: OpenPdf) => Promise<Result>,
  ): Promise<Result> => {
    const pdf = await getDocumentProxy(
      toByteArray(await files.readBase64(path)),
    ).catch(error => {
      throw error.name === 'PasswordException' ? new PdfPasswordError() : error;
    });
    return work(pdf).finally(() => pdf.destroy());
  };

  const drawPage: BrowserPdfRenderer['drawPage'] = (path, index, maxPixels) =>
    withPdf(path, async pdf => {
      const page = await pdf.getPage(index + 1);
      const {width, height} = page.getViewport({scale: 1});
      const viewport = page.getViewport({
        scale: maxPixels / Math.max(width, height),
      });
      const {canvas} = blankCanvas(viewport.width, viewport.height);
      await page.render({canvas, viewport}).promise;
      return canvas;
    });

  return {
    drawPage,
    pageCount: path => withPdf(path, async pdf => pdf.numPages),
    renderPage: async (path, index, maxPixels, toPath) => {
      const canvas = await drawPage(path, index, maxPixels);
      await files.writeBase64(toPath, jpegBase64Of(canvas));
      return {width: canvas.width, height: canvas.height};
    },
  };
};
