import {v4 as uuid} from 'uuid';
import {utf8Of} from '../../logbook/bytes';
import {dayOf, plusDays} from '../../logbook/days';
import {ATTACHMENTS_FOLDER} from '../../logbook/records/attachment';
import {PURGE_AFTER_DAYS} from '../../logbook/records/purge';
import type {Files} from '../../services/files';
import type {Services} from '../../services/services';
import {inAppFolder, storedFilePaths} from '../folders';
import {selectToday} from '../session';
import type {Reconciler} from '../types';
import {STORED_KEYS, type StoredKey} from './storedState';

const rootOf = (files: Files): string => inAppFolder(files, 'set-aside');

/** Keeps a copy of a damaged value, and of a logbook's files, in a folder named by the day. */
export const setAside = async (
  {clock, files}: Services,
  key: StoredKey,
  text: string,
): Promise<void> => {
  const folder = `${rootOf(files)}/${dayOf(clock.now())}_${uuid()}`;
  await files.makeFolder(`${folder}/${ATTACHMENTS_FOLDER}`);
  try {
    await files.writeBase64(`${folder}/${key}.json`, btoa(utf8Of(text)));
    for (const path of key === 'logbook' ? await storedFilePaths(files) : []) {
      await files.copy(inAppFolder(files, path), `${folder}/${path}`);
    }
  } catch (error) {
    // Half a copy would only take the room that the next try needs.
    await files.remove(folder);
    throw error;
  }
};

/** Version 1 kept its copies under keys of their own, and for good. */
const moveOldCopies = async (services: Services): Promise<void> => {
  for (const key of STORED_KEYS) {
    const text = await services.keyValueStore.read(`${key}.unusable`);
    if (text !== null) {
      await setAside(services, key, text);
      await services.keyValueStore.remove(`${key}.unusable`);
    }
  }
};

export const setAsideReconciler: Reconciler = {
  watches: state => [selectToday(state)],
  run: async (_dispatch, getState, services) => {
    const {files} = services;
    const oldestKept = plusDays(selectToday(getState()), 1 - PURGE_AFTER_DAYS);
    const names = (await files.exists(rootOf(files)))
      ? await files.list(rootOf(files))
      : [];
    for (const name of names.filter(each => each.split('_')[0] < oldestKept)) {
      await files.remove(`${rootOf(files)}/${name}`);
    }
    await moveOldCopies(services);
  },
};
