import type {ImageFile} from '../../services/images';
import {withWorkFolder} from '../folders';
import type {Thunk} from '../types';
import {withCropped} from './drafts';

// Sharp at the 3 by 4 cm that the CV gives it, and about 30 KB.
const PHOTO = {maxPixels: 480, quality: 0.7};

/** Resolves with a small JPEG in base64, or with nothing when the user cancels. */
export const pickProfilePhoto =
  (): Thunk<Promise<string | undefined>> =>
  async (dispatch, _getState, {files, images}) => {
    const picked = await images.pickFromLibrary();
    const shrink = ({path}: ImageFile): Promise<string> =>
      withWorkFolder(files, async folder => {
        await images.resize(path, `${folder}/photo.jpg`, PHOTO);
        return files.readBase64(`${folder}/photo.jpg`);
      });
    return picked && dispatch(withCropped(picked, shrink));
  };
