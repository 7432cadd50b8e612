import {mimeOf} from '../../logbook/records/attachment';
import {makeSharePath} from '../folders';
import type {Thunk} from '../types';

export const shareAttachment =
  (path: string, name: string): Thunk =>
  async (_dispatch, _getState, {files, sharer}) => {
    const extension = path.slice(path.lastIndexOf('.') + 1);
    const copy = await makeSharePath(files, name, extension);
    await files.copy(path, copy);
    await sharer.share(copy, mimeOf(path));
  };
