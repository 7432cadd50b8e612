import androidIntents from 'dittybox-incoming-files';
import {AppState, Linking} from 'react-native';
import {oneAtATime} from '../../logbook/queue';
import type {IncomingFile, IncomingFiles} from '../../services/incomingFiles';
import {fromFileUri} from '../fileUri';
import {logger} from '../logger';
import {prepareIncomingFolder} from './folder';
import {takeInboxFiles} from './inbox';

// iOS gives a batch one URL at a time, so a pause this long ends the batch.
const BATCH_PAUSE_MS = 300;

const announcedPaths: string[] = [];

const afterIosUrls = (callback: () => void): void => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  Linking.addEventListener('url', ({url}) => {
    announcedPaths.push(fromFileUri(url));
    clearTimeout(timer);
    timer = setTimeout(callback, BATCH_PAUSE_MS);
  });
};

// Android resumes the activity after each intent, even when it was in front.
const afterAndroidIntent = (callback: () => void): void => {
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      callback();
    }
  });
};

const takeBatch = async (): Promise<IncomingFile[]> => {
  const folder = await prepareIncomingFolder();
  return androidIntents
    ? androidIntents.takeFiles(folder)
    : takeInboxFiles(announcedPaths.splice(0));
};

export const incomingFiles: IncomingFiles = {
  onReceived: (listener: (files: IncomingFile[]) => void): void => {
    const deliver = oneAtATime(async () => {
      try {
        const batch = await takeBatch();
        if (batch.length > 0) {
          listener(batch);
        }
      } catch (error) {
        logger.error('receiving files', error);
      }
    });
    if (androidIntents) {
      afterAndroidIntent(deliver);
    } else {
      afterIosUrls(deliver);
    }
    deliver();
  },
};
