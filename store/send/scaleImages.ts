import type {JpegOptions} from '../../services/images';
import type {Services} from '../../services/services';

/** From the best to the least that leaves an A4 page legible. */
const STEPS: JpegOptions[] = [
  {maxPixels: 2000, quality: 0.7},
  {maxPixels: 1700, quality: 0.6},
  {maxPixels: 1400, quality: 0.55},
  {maxPixels: 1150, quality: 0.45},
];

export type ImageScaler = (path: string, toPath: string) => Promise<void>;

/** Scales `count` images, one after another, each to the best step that fits its share of what is left. */
export const createImageScaler = (
  {files, images}: Services,
  totalBytes: number,
  count: number,
): ImageScaler => {
  let bytesLeft = totalBytes;
  let imagesLeft = count;
  // Pages are much alike, so each starts at the step that suited the last.
  let step = 0;

  return async (path, toPath) => {
    const share = bytesLeft / imagesLeft--;
    const scale = async (): Promise<number> => {
      await files.remove(toPath);
      await images.resize(path, toPath, STEPS[step]);
      return files.sizeOf(toPath);
    };
    let size = await scale();
    while (size > share && step < STEPS.length - 1) {
      step += 1;
      size = await scale();
    }
    bytesLeft -= size;
    if (size < share / 2 && step > 0) {
      step -= 1;
    }
  };
};
