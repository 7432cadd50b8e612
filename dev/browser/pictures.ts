import {v4 as uuid} from 'uuid';
import type {Files} from '../../services/files';
import {
  type CameraAccess,
  MAX_PAGE_PIXELS,
  type Picture,
  type Pictures,
} from '../../services/pictures';
import {blankCanvas, jpegBase64Of} from '../samples/certificate';
import {chooseFile} from './transfers';

interface BrowserPictures extends Pictures {
  state: {camera: CameraAccess};
  /** Stores an image as a temporary JPEG, scaled down as the cropper would. */
  store(
    image: ImageBitmap | HTMLCanvasElement | HTMLImageElement,
  ): Promise<Picture>;
}

/** Its cropper keeps the whole picture. */
export const createPictures = (files: Files): BrowserPictures => {
  const state: BrowserPictures['state'] = {camera: 'granted'};
  const folder = `${files.cacheFolder}/pictures`;

  const store: BrowserPictures['store'] = async image => {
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
