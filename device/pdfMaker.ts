import {Platform} from 'react-native';
import {generatePDF, type PDFOptions} from 'react-native-html-to-pdf';
import {createQueue} from '../logbook/queue';
import {PAGE_MARGIN_POINTS, type PdfMaker} from '../services/pdfMaker';
import {files} from './files';

const A4_POINTS = {width: 595, height: 842};
const PAGE_RULE = `<style>@page{margin:${PAGE_MARGIN_POINTS}pt}</style>`;
const TIMEOUT_MS = 60_000;

// Only iOS heeds `padding`, and only Android a page rule. iOS paints on beige.
const optionsFor = (html: string): PDFOptions =>
  Platform.OS === 'ios'
    ? {...A4_POINTS, html, padding: PAGE_MARGIN_POINTS, bgColor: '#FFFFFF'}
    : {...A4_POINTS, html: html.replace('</head>', `${PAGE_RULE}</head>`)};

// When its web view fails, iOS never answers.
const generateInTime = (html: string): Promise<string> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('Making the PDF timed out')),
      TIMEOUT_MS,
    );
    generatePDF(optionsFor(html))
      .then(({filePath}) => resolve(filePath), reject)
      .finally(() => clearTimeout(timer));
  });

const printToCache = async (html: string): Promise<string> => {
  const path = await generateInTime(html);
  // iOS prints to its temporary folder.
  const cachePath = files.cacheFolder + path.slice(path.lastIndexOf('/'));
  if (path !== cachePath) {
    await files.move(path, cachePath);
  }
  return cachePath;
};

// A second job is refused on Android and strands the first on iOS.
const enqueue = createQueue();

export const pdfMaker: PdfMaker = {
  print: (html: string): Promise<string> => enqueue(() => printToCache(html)),
};
