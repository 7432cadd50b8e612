import {mimeOf} from '../../logbook/records/scan';
import {makeOutboxPath} from '../folders';
import type {Thunk} from '../types';

export const sharePage =
  (path: string, name: string): Thunk =>
  async (_dispatch, _getState, {files, sharer}) => {
    const extension = path.slice(path.lastIndexOf('.') + 1);
    const copy = await makeOutboxPath(files, name, extension);
    await files.copy(path, copy);
    await sharer.share(copy, mimeOf(path));
  };
