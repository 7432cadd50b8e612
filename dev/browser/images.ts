import {v4 as uuid} from 'uuid';
import type {Files} from '../../services/files';
import {
  type CameraAccess,
  type Images,
  MAX_PAGE_PIXELS,
} from '../../services/images';
import {blankCanvas, jpegBase64Of, loadImage} from './canvas';
import {base64Of, chooseFiles} from './transfers';

interface BrowserImages extends Images {
  state: {camera: CameraAccess};
  /** Stores base64 as a temporary file, and resolves with its path. */
  store(base64: string): Promise<string>;
}

/** Its cropper keeps the whole image. */
export const createImages = (files: Files): BrowserImages => {
  const state: BrowserImages['state'] = {camera: 'granted'};
  const folder = `${files.cacheFolder}/images`;

  const store: BrowserImages['store'] = async base64 => {
    const path = `${folder}/${uuid()}`;
    await files.makeFolder(folder);
    await files.writeBase64(path, base64);
    return path;
  };

  const pick = async (multiple: boolean): Promise<string[]> =>
    Promise.all(
      (await chooseFiles({accept: 'image/*', multiple})).map(async file =>
        store(await base64Of(file)),
      ),
    );

  const resize: Images['resize'] = async (
    path,
    toPath,
    {maxPixels, quality},
  ) => {
    const image = await loadImage(files.uriOf(path));
    const scale = Math.min(1, maxPixels / Math.max(image.width, image.height));
    const {canvas, context} = blankCanvas(
      image.width * scale,
      image.height * scale,
    );
    context.drawImage(image, 0, 0, canvas.width, canvas.height);
    await files.writeBase64(toPath, jpegBase64Of(canvas, quality));
    return {width: canvas.width, height: canvas.height};
  };

  return {
    state,
    store,
    resize,
    requestCamera: async () => state.camera,
    isCameraGranted: () => state.camera === 'granted',
    pickFromLibrary: async () => (await pick(false)).at(0),
    pickManyFromLibrary: () => pick(true),
    crop: async source => {
      const path = `${folder}/${uuid()}.jpg`;
      return {
        path,
        ...(await resize(source, path, {
          maxPixels: MAX_PAGE_PIXELS,
          quality: 0.8,
        })),
      };
    },
    cleanUp: () => files.remove(folder),
  };
};
