import type {DraftAttachment} from '../../logbook/documents/edits';
import {inReadingOrder} from '../../logbook/reader/readingOrder';
import {makeWorkFolder} from '../folders';
import {selectLocale} from '../logbook';
import type {Thunk} from '../types';
import {messages} from './messages';

type PageThunk = Thunk<Promise<DraftAttachment | undefined>>;

const readLines =
  (path: string): Thunk<Promise<string[]>> =>
  async (_dispatch, _getState, {textRecogniser}) => {
    try {
      return inReadingOrder(await textRecogniser.recognise(path));
    } catch {
      // The user is told that nothing was read, and keeps the picture.
      return [];
    }
  };

const cropAndRead =
  (source: string): PageThunk =>
  async (dispatch, getState, {files, images}) => {
    const {t} = selectLocale(getState());
    try {
      const cropped = await images.crop(source, {
        title: t(messages.cropTitle),
        confirm: t(messages.cropConfirm),
        cancel: t(messages.cropCancel),
      });
      if (!cropped) {
        return undefined;
      }
      const folder = await makeWorkFolder(files);
      const path = `${folder}/page.jpg`;
      await files.move(cropped.path, path);
      return {...cropped, folder, path, lines: await dispatch(readLines(path))};
    } finally {
      await images.cleanUp();
    }
  };

export const draftFromCamera =
  (photoPath: string): PageThunk =>
  async (dispatch, _getState, {files}) => {
    try {
      return await dispatch(cropAndRead(photoPath));
    } finally {
      await files.remove(photoPath);
    }
  };

export const draftFromLibrary =
  (): PageThunk =>
  async (dispatch, _getState, {images}) => {
    const picked = await images.pickFromLibrary();
    return picked ? dispatch(cropAndRead(picked)) : undefined;
  };
