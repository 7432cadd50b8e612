import type {CloudFile, Spec as ICloud} from 'dittybox-icloud';
import {codeOf} from '../../logbook/errorSummary';
import {fileNameOf} from '../../logbook/records/attachment';
import type {Logbook} from '../../logbook/records/logbook';
import {mergeLogbooks} from '../../logbook/records/merge';
import {isTombstone, tombstoneOf} from '../../logbook/records/stamps';
import {
  fromSyncRecords,
  syncKeyOf,
  type SyncRecord,
  toSyncRecords,
} from '../../logbook/sync/records';
import {
  type OwnRecords,
  type Pulled,
  SyncError,
  type SyncErrorReason,
  type SyncStore,
} from '../../services/syncStore';
import {
  isRecordFile,
  readRecordFile,
  type RecordFile,
  recordFileName,
  writeRecordFile,
} from './recordFile';

const NATIVE_REASONS = ['signedOut', 'full', 'unreachable'] as const;

/** Any other error is a bug, and passes on as it is. */
const asSyncError = (error: unknown): never => {
  // A listed file that is then not found was removed a moment ago.
  const code = codeOf(error) === 'notFound' ? 'unreachable' : codeOf(error);
  const reason = NATIVE_REASONS.find(each => each === code);
  throw reason ? new SyncError(reason) : error;
};

const uploadErrorOf = (files: CloudFile[]): SyncErrorReason | undefined => {
  if (files.some(file => file.uploadError === 'full')) {
    return 'full';
  }
  return files.every(file => file.uploaded) ? undefined : 'unreachable';
};

/** The marker has one of these on a line for each record file that was read whole. */
const markerLineOf = (file: CloudFile): string =>
  `${file.name} ${file.version}`;

const fileNamesIn = ({attachments}: Logbook): string[] =>
  attachments.flatMap(attachment =>
    isTombstone(attachment) ? [] : [fileNameOf(attachment)],
  );

/**
 * Each device writes only its own record file, and an attachment's file never
 * changes, so iCloud never has a conflict to settle.
 */
export const createICloudSyncStore = (iCloud: ICloud): SyncStore => {
  let lastListing = new Map<string, CloudFile>();

  const ownFileName = async (): Promise<string> =>
    recordFileName(await iCloud.deviceId());

  const readIfPresent = async (
    name: string,
  ): Promise<RecordFile | undefined> => {
    try {
      return readRecordFile(await iCloud.readText(name));
    } catch (error) {
      if (codeOf(error) !== 'notFound') {
        throw error;
      }
      return undefined;
    }
  };

  const isHereOrFetch = async (file: CloudFile): Promise<boolean> => {
    if (!file.downloaded) {
      await iCloud.download(file.name);
    }
    return file.downloaded;
  };

  const pullOwn = async (name: string, seen: string[]): Promise<OwnRecords> => {
    const listed = lastListing.get(name);
    if (listed && seen.includes(markerLineOf(listed))) {
      return {status: 'unchanged'};
    }
    const file = await readIfPresent(name);
    if (!file) {
      return {status: 'missing'};
    }
    if (!listed) {
      // The file is there, so the listing is merely late.
      throw new SyncError('unreachable');
    }
    if (file.error === 'newerVersion') {
      throw new SyncError(file.error);
    }
    return {status: file.error ?? 'read', records: file.records};
  };

  const pull = async (since: string | undefined): Promise<Pulled> => {
    const ownName = await ownFileName();
    const files = await iCloud.list();
    lastListing = new Map(files.map(file => [file.name, file]));
    const seen = since?.split('\n') ?? [];
    const own = await pullOwn(ownName, seen);
    const markerLines: string[] = [];
    let records = 'records' in own ? own.records : [];
    let error = uploadErrorOf(files);

    for (const file of files.filter(({name}) => isRecordFile(name))) {
      if (file.name === ownName || seen.includes(markerLineOf(file))) {
        markerLines.push(markerLineOf(file));
      } else if (await isHereOrFetch(file)) {
        const content = readRecordFile(await iCloud.readText(file.name));
        records = records.concat(content.records);
        error ??= content.error;
        if (!content.error) {
          markerLines.push(markerLineOf(file));
        }
      } else {
        error ??= 'unreachable';
      }
    }
    return {
      records,
      own,
      marker: markerLines.sort().join('\n'),
      fileNames: [...lastListing.keys()].filter(name => !isRecordFile(name)),
      error,
    };
  };

  const mergeIntoOwnFile = async (
    changesTo: (stored: SyncRecord[]) => SyncRecord[],
  ): Promise<void> => {
    const name = await ownFileName();
    const stored = (await readIfPresent(name))?.records ?? [];
    const before = fromSyncRecords(stored);
    const after = mergeLogbooks(before, fromSyncRecords(changesTo(stored)));
    const kept = new Set(fileNamesIn(after));
    for (const dropped of fileNamesIn(before).filter(each => !kept.has(each))) {
      await iCloud.remove(dropped);
    }
    await iCloud.writeText(name, writeRecordFile(toSyncRecords(after)));
  };

  const erase = (keys: Set<string>): Promise<void> =>
    mergeIntoOwnFile(stored =>
      stored.flatMap(each =>
        each.kind !== 'profile' && keys.has(syncKeyOf(each))
          ? [{...each, record: tombstoneOf(each.record)}]
          : [],
      ),
    );

  const pullFile = async (name: string, toPath: string): Promise<boolean> => {
    const file = lastListing.get(name);
    if (!file || !(await isHereOrFetch(file))) {
      return false;
    }
    await iCloud.copyOut(name, toPath);
    return true;
  };

  return {
    pull: since => pull(since).catch(asSyncError),
    push: records => mergeIntoOwnFile(() => records).catch(asSyncError),
    delete: ids => erase(new Set(ids)).catch(asSyncError),
    pushFile: (name, fromPath) =>
      iCloud.copyIn(fromPath, name).catch(asSyncError),
    pullFile: (name, toPath) => pullFile(name, toPath).catch(asSyncError),
  };
};
