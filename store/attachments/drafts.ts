import type {DraftAttachment} from '../../logbook/attachments/edits';
import type {ImageFile} from '../../services/images';
import {makeWorkFolder} from '../folders';
import {selectLocale} from '../logbook';
import type {Thunk} from '../types';
import {messages} from './messages';
import {recogniseLines} from './recognise';

type DraftThunk = Thunk<Promise<DraftAttachment | undefined>>;

/** Lets the user crop the image, and hands the result to `work` before it is cleaned up. */
export const withCropped =
  <Result>(
    source: string,
    work: (cropped: ImageFile) => Promise<Result>,
  ): Thunk<Promise<Result | undefined>> =>
  async (_dispatch, getState, {images}) => {
    const {t} = selectLocale(getState());
    try {
      const cropped = await images.crop(source, {
        title: t(messages.cropTitle),
        confirm: t(messages.cropConfirm),
        cancel: t(messages.cropCancel),
      });
      return cropped && (await work(cropped));
    } finally {
      await images.cleanUp();
    }
  };

const cropAndRead =
  (source: string): DraftThunk =>
  (dispatch, _getState, {files}) =>
    dispatch(
      withCropped<DraftAttachment>(source, async cropped => {
        const folder = await makeWorkFolder(files);
        const path = `${folder}/page.jpg`;
        await files.move(cropped.path, path);
        return {
          ...cropped,
          folder,
          path,
          mime: 'image/jpeg',
          pages: [await dispatch(recogniseLines(path))],
        };
      }),
    );

export const draftFromCamera =
  (photoPath: string): DraftThunk =>
  async (dispatch, _getState, {files}) => {
    try {
      return await dispatch(cropAndRead(photoPath));
    } finally {
      await files.remove(photoPath);
    }
  };

export const draftFromLibrary =
  (): DraftThunk =>
  async (dispatch, _getState, {images}) => {
    const picked = await images.pickFromLibrary();
    return picked ? dispatch(cropAndRead(picked)) : undefined;
  };
