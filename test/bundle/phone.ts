import {mkdirSync, mkdtempSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname} from 'node:path';
import {fixture, FIXTURE_IMAGE_NAME} from '../files';

export const putFile = (path, bytes) => {
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, bytes, 'latin1');
  return path;
};

/** The state behind the native modules. It starts with what version 1 stored. */
export const createPhone = (platform, {lockEnabled = false} = {}) => {
  const folder = mkdtempSync(`${tmpdir()}/dittybox-`);
  const appFolder = `${folder}/Documents`;
  const cacheFolder = `${folder}/Caches`;
  mkdirSync(cacheFolder);
  putFile(
    `${appFolder}/scans/${FIXTURE_IMAGE_NAME}`,
    fixture(FIXTURE_IMAGE_NAME, 'latin1'),
  );
  const device = {
    ...JSON.parse(fixture('device.json')),
    lockEnabled,
    syncEnabled: false,
  };
  return {
    platform,
    folder,
    appFolder,
    cacheFolder,
    storage: {device: JSON.stringify(device), logbook: fixture('logbook.json')},
    alerts: [],
    errors: [],
    events: [],
    notificationTaps: [],
    reminders: new Map(),
    sentPaths: [],
    passPrompt: undefined,
    pickedPath: undefined,
    shared: undefined,
  };
};
