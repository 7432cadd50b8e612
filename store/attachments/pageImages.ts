import type {Page} from '../../logbook/attachments/pages';
import {type ImageSize, MAX_PAGE_PIXELS} from '../../services/images';
import {withWorkFolder} from '../folders';
import type {Thunk} from '../types';

/** The longer side, in pixels. */
const IMAGE_SIZES = {thumbnail: 360, full: MAX_PAGE_PIXELS};

export type PageImageSize = keyof typeof IMAGE_SIZES;

const JPEG_QUALITY = 0.8;

/** Writes any page as an upright JPEG. Rejects when its file cannot be read. */
export const renderPage =
  (
    {file, index}: Page,
    size: PageImageSize,
    toPath: string,
  ): Thunk<Promise<ImageSize>> =>
  (_dispatch, _getState, {images, pdfRenderer}) =>
    file.mime === 'application/pdf'
      ? pdfRenderer.renderPage(file.path, index, IMAGE_SIZES[size], toPath)
      : images.resize(file.path, toPath, {
          maxPixels: IMAGE_SIZES[size],
          quality: JPEG_QUALITY,
        });

/**
 * Resolves with the path of an image of the page, which is made once and kept
 * beside its file, or with nothing while that file is not on this device.
 */
export const pageImagePath =
  (page: Page, size: PageImageSize): Thunk<Promise<string | undefined>> =>
  async (dispatch, _getState, {enqueueRender, files}) => {
    const {file, index} = page;
    const isOwnImage = size === 'full' && file.mime !== 'application/pdf';
    const path = isOwnImage ? file.path : `${file.path}.${index}-${size}.jpg`;
    if (await files.exists(path)) {
      return path;
    }
    if (!(await files.exists(file.path))) {
      return undefined;
    }
    await enqueueRender(async () => {
      if (!(await files.exists(path))) {
        await withWorkFolder(files, async folder => {
          await dispatch(renderPage(page, size, `${folder}/page.jpg`));
          await files.move(`${folder}/page.jpg`, path);
        });
      }
    });
    return path;
  };
