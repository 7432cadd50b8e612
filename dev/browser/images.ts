import {v4 as uuid} from 'uuid';
import type {Files} from '../../services/files';
import {
  type CameraAccess,
  type ImageFile,
  type Images,
  MAX_PAGE_PIXELS,
} from '../../services/images';
import {blankCanvas, jpegBase64Of} from '../samples/certificate';
import {chooseFile} from './transfers';

interface BrowserImages extends Images {
  state: {camera: CameraAccess};
  /** Stores an image as a temporary JPEG, scaled down as the cropper would. */
  store(
    image: ImageBitmap | HTMLCanvasElement | HTMLImageElement,
  ): Promise<ImageFile>;
}

/** Its cropper keeps the whole picture. */
export const createImages = (files: Files): BrowserImages => {
  const state: BrowserImages['state'] = {camera: 'granted'};
  const folder = `${files.cacheFolder}/images`;

  const store: BrowserImages['store'] = async image => {
    const scale = Math.min(
      1,
      MAX_PAGE_PIXELS / Math.max(image.width, image.height),
    );
    const {canvas, pen} = blankCanvas(
      image.width * scale,
      image.height * scale,
    );
    pen.drawImage(image, 0, 0, canvas.width, canvas.height);
    const path = `${folder}/${uuid()}.jpg`;
    await files.makeFolder(folder);
    await files.writeBase64(path, jpegBase64Of(canvas));
    return {path, width: canvas.width, height: canvas.height};
  };

  return {
    state,
    store,
    requestCamera: async () => state.camera,
    pickFromLibrary: async () => {
      const file = await chooseFile('image/*');
      return file && (await store(await createImageBitmap(file))).path;
    },
    crop: async path => {
      const image = Object.assign(new Image(), {src: files.uriOf(path)});
      await image.decode();
      return store(image);
    },
    cleanUp: () => files.remove(folder),
  };
};
