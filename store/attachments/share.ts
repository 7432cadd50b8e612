import type {AttachmentFile} from '../../logbook/attachments/edits';
import {EXTENSIONS} from '../../logbook/fileTypes';
import {makeSharePath} from '../folders';
import {shareFiles} from '../share';
import type {Thunk} from '../types';

/** Shares the file unchanged, under this name. */
export const shareAttachment =
  ({path, mime}: AttachmentFile, name: string): Thunk =>
  async (dispatch, _getState, {files}) => {
    const named = await makeSharePath(files, name, EXTENSIONS[mime]);
    await files.copy(path, named);
    await dispatch(shareFiles([named], mime));
  };
