import Share from 'react-native-share';
import type {Sharer} from '../services/sharer';
import {files} from './files';
import {toFileUri} from './fileUri';

export const sharer: Sharer = {
  share: async (path: string, mime: string): Promise<void> => {
    // Android would open the sheet all the same, with nothing attached.
    if (!path.startsWith(`${files.cacheFolder}/`)) {
      throw new Error('Only a file in the cache can be shared');
    }
    await Share.open({url: toFileUri(path), type: mime, failOnCancel: false});
  },
};
