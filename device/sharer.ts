import Share from 'react-native-share';
import type {Sharer} from '../services/sharer';
import {files} from './files';
import {toFileUri} from './fileUri';

export const sharer: Sharer = {
  share: async (paths: string[], mime: string): Promise<void> => {
    if (paths.length === 0) {
      throw new Error('There is nothing to share');
    }
    // Android would open the sheet all the same, with nothing attached.
    if (!paths.every(path => path.startsWith(`${files.cacheFolder}/`))) {
      throw new Error('Only a file in the cache can be shared');
    }
    const urls = paths.map(toFileUri);
    await Share.open({
      // On Android `urls` means SEND_MULTIPLE, which fewer apps accept.
      ...(urls.length === 1 ? {url: urls[0]} : {urls}),
      type: mime,
      failOnCancel: false,
    });
  },
};
