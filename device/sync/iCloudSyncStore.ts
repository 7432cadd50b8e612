import type {CloudFile, Spec as ICloud} from 'dittybox-icloud';
import {type SyncRecord, validSyncRecords} from '../../logbook/sync/records';
import {
  droppedFiles,
  withoutKeys,
  withPushed,
} from '../../logbook/sync/storedRecords';
import {
  type Pulled,
  SyncError,
  type SyncErrorReason,
  type SyncStore,
} from '../../services/syncStore';
import {codeOf} from '../errorCode';
import {
  isRecordFile,
  readRecordFile,
  recordFileName,
  writeRecordFile,
} from './recordFile';

const asSyncError = (error: unknown): never => {
  const code = codeOf(error);
  throw new SyncError(
    code === 'signedOut' || code === 'full' ? code : 'unreachable',
  );
};

const uploadErrorOf = (files: CloudFile[]): SyncErrorReason | undefined => {
  if (files.some(file => file.uploadError === 'full')) {
    return 'full';
  }
  return files.every(file => file.uploaded) ? undefined : 'unreachable';
};

/** The marker has one of these on a line for each record file that was read. */
const editionOf = (file: CloudFile): string => `${file.name} ${file.version}`;

/**
 * Each device writes only its own record file, and an image never changes, so
 * iCloud never has a conflict to settle.
 */
export const createICloudSyncStore = (iCloud: ICloud): SyncStore => {
  const ownFileName = async (): Promise<string> =>
    recordFileName(await iCloud.deviceId());

  const findFile = async (name: string): Promise<CloudFile | undefined> =>
    (await iCloud.list()).find(file => file.name === name);

  const isHereOrFetch = async (file: CloudFile): Promise<boolean> => {
    if (!file.downloaded) {
      await iCloud.download(file.name);
    }
    return file.downloaded;
  };

  const pull = async (since: string | undefined): Promise<Pulled> => {
    const ownName = await ownFileName();
    const files = await iCloud.list();
    const seen = since?.split('\n');
    const editions: string[] = [];
    let records: unknown[] = [];
    let trouble = uploadErrorOf(files);

    // This device's own file is news only at first, as after a reinstall.
    for (const file of files.filter(
      ({name}) => isRecordFile(name) && (name !== ownName || !seen),
    )) {
      if (seen?.includes(editionOf(file))) {
        editions.push(editionOf(file));
        continue;
      }
      const content =
        (await isHereOrFetch(file)) &&
        readRecordFile(await iCloud.readText(file.name));
      if (content) {
        records = records.concat(content);
        editions.push(editionOf(file));
      } else if (file.name === ownName && !file.downloaded) {
        throw new Error(
          'The first pull has to wait for this device’s own file',
        );
      } else {
        trouble ??= 'unreachable';
      }
    }
    const names = files.map(({name}) => name);
    return {
      records,
      marker: editions.sort().join('\n'),
      holdsOurs: names.includes(ownName),
      images: names.filter(name => !isRecordFile(name)),
      trouble,
    };
  };

  const readOwnRecords = async (name: string): Promise<SyncRecord[]> => {
    const file = await findFile(name);
    if (!file) {
      return [];
    }
    if (!(await isHereOrFetch(file))) {
      throw new Error('This device’s record file is still on its way');
    }
    const records = readRecordFile(await iCloud.readText(name));
    if (!records) {
      // With the file gone, the next pass pushes everything again.
      await iCloud.remove(name);
      throw new Error('This device’s record file was damaged');
    }
    return validSyncRecords(records);
  };

  const changeOwnRecords = async (
    change: (held: SyncRecord[]) => SyncRecord[],
  ): Promise<void> => {
    const name = await ownFileName();
    const before = await readOwnRecords(name);
    const after = change(before);
    for (const image of droppedFiles(before, after)) {
      await iCloud.remove(image);
    }
    await iCloud.writeText(name, writeRecordFile(after));
  };

  const pullFile = async (name: string, toPath: string): Promise<boolean> => {
    const file = await findFile(name);
    if (!file || !(await isHereOrFetch(file))) {
      return false;
    }
    await iCloud.copyOut(name, toPath);
    return true;
  };

  return {
    pull: since => pull(since).catch(asSyncError),
    push: records =>
      changeOwnRecords(held => withPushed(held, records)).catch(asSyncError),
    delete: ids =>
      changeOwnRecords(held => withoutKeys(held, ids)).catch(asSyncError),
    pushFile: (name, fromPath) =>
      iCloud.copyIn(fromPath, name).catch(asSyncError),
    pullFile: (name, toPath) => pullFile(name, toPath).catch(asSyncError),
  };
};
