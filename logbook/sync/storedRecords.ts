import {fileNameOf} from '../records/attachment';
import {newerOf, newerProfile} from '../records/merge';
import {orphanTest} from '../records/purge';
import {isTombstone} from '../records/stamps';
import {syncKeyOf, type SyncRecord} from './records';

// What a sync store does with the records that it holds for one device.

const newerSyncRecord = (held: SyncRecord, pushed: SyncRecord): SyncRecord => {
  const winner =
    held.kind === 'profile' && pushed.kind === 'profile'
      ? newerProfile(held.record, pushed.record)
      : newerOf(held.record, pushed.record);
  return winner === held.record ? held : pushed;
};

export const withPushed = (
  held: SyncRecord[],
  pushed: SyncRecord[],
): SyncRecord[] => {
  const byKey = new Map(held.map(record => [syncKeyOf(record), record]));
  for (const record of pushed) {
    const known = byKey.get(syncKeyOf(record));
    byKey.set(
      syncKeyOf(record),
      known ? newerSyncRecord(known, record) : record,
    );
  }
  const all = [...byKey.values()];
  const isOrphan = orphanTest(
    all.flatMap(({kind, record}) => (kind === 'documents' ? [record] : [])),
  );
  return all.filter(({record}) => !isOrphan(record));
};

export const withoutKeys = (
  held: SyncRecord[],
  keys: string[],
): SyncRecord[] => {
  const gone = new Set(keys);
  return held.filter(record => !gone.has(syncKeyOf(record)));
};

const imagesOf = (records: SyncRecord[]): string[] =>
  records.flatMap(({kind, record}) =>
    kind === 'scans' && !isTombstone(record) ? [fileNameOf(record)] : [],
  );

export const droppedFiles = (
  before: SyncRecord[],
  after: SyncRecord[],
): string[] => {
  const kept = new Set(imagesOf(after));
  return imagesOf(before).filter(name => !kept.has(name));
};
