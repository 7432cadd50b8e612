import trainedData from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?url';
import {createWorker, OEM} from 'tesseract.js';
import workerPath from 'tesseract.js/dist/worker.min.js?url';
import corePath from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import type {Files} from '../../services/files';
import type {TextRecogniser} from '../../services/textRecogniser';

const langPath = trainedData.slice(0, trainedData.lastIndexOf('/'));

let worker: ReturnType<typeof createWorker> | undefined;

/** Really reads the image, with Tesseract served from node_modules. */
export const createTextRecogniser = (files: Files): TextRecogniser => ({
  recognise: async path => {
    worker ??= createWorker('eng', OEM.LSTM_ONLY, {
      langPath,
      workerPath,
      corePath,
      cacheMethod: 'none',
    });
    const {data} = await (
      await worker
    ).recognize(files.uriOf(path), {}, {blocks: true});
    return (data.blocks ?? [])
      .flatMap(block => block.paragraphs)
      .flatMap(paragraph => paragraph.lines)
      .map(({text, bbox: {x0, y0, x1, y1}}) => ({
        text: text.trim(),
        frame: {left: x0, top: y0, width: x1 - x0, height: y1 - y0},
      }));
  },
});
