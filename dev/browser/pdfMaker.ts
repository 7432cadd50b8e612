import {v4 as uuid} from 'uuid';
import {toByteArray} from '../../logbook/byteArrays';
import type {Files} from '../../services/files';
import {PAGE_MARGIN_POINTS, type PdfMaker} from '../../services/pdfMaker';
import {addImagePage, writePdf} from '../../store/pdfFiles';
import {blankCanvas, jpegBase64Of, loadImage} from './canvas';

const A4_PIXELS = {width: 794, height: 1123};
const MARGIN_PIXELS = (PAGE_MARGIN_POINTS * 4) / 3;
const SHARPNESS = 2;

interface BrowserPdfMaker extends PdfMaker {
  /** What the PDF with these bytes was printed from, if it was the last to be. */
  htmlOf(base64: string): string | undefined;
}

const drawPage = async (
  style: Element | null,
  page: Element,
): Promise<HTMLCanvasElement> => {
  const {width, height} = A4_PIXELS;
  const content = [style, page]
    .map(node => (node ? new XMLSerializer().serializeToString(node) : ''))
    .join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <foreignObject x="${MARGIN_PIXELS}" y="${MARGIN_PIXELS}" width="${
    width - 2 * MARGIN_PIXELS
  }" height="${height}">${content}</foreignObject>
  </svg>`;
  const {canvas, context} = blankCanvas(width * SHARPNESS, height * SHARPNESS);
  context.drawImage(
    await loadImage(`data:image/svg+xml,${encodeURIComponent(svg)}`),
    0,
    0,
    canvas.width,
    canvas.height,
  );
  return canvas;
};

/** Writes canvases as the pages of a real PDF. */
export const writeCanvasPdf = (
  files: Files,
  canvases: HTMLCanvasElement[],
  toPath: string,
): Promise<void> =>
  writePdf(files, toPath, async pdf => {
    for (const canvas of canvases) {
      await addImagePage(pdf, toByteArray(jpegBase64Of(canvas)));
    }
  });

/** A page cannot print to a file by itself, so this PDF's pages are images of the HTML's. */
export const createPdfMaker = (files: Files): BrowserPdfMaker => {
  let last: {base64: string; html: string} | undefined;
  return {
    htmlOf: base64 => (last?.base64 === base64 ? last.html : undefined),
    print: async html => {
      const parsed = new DOMParser().parseFromString(html, 'text/html');
      const pages = [...parsed.querySelectorAll('.page')].map(page =>
        drawPage(parsed.querySelector('style'), page),
      );
      const path = `${files.cacheFolder}/${uuid()}.pdf`;
      await writeCanvasPdf(files, await Promise.all(pages), path);
      last = {base64: await files.readBase64(path), html};
      return path;
    },
  };
};
