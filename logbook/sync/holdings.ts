import {newerOf, newerProfile} from '../records/merge';
import {imageNameOf} from '../records/scan';
import {isTombstone} from '../records/stamps';
import {keyOf, type SyncRecord} from './records';

// What a sync store does with the records that it holds for one device.

const keepsItsPlace = (held: SyncRecord, pushed: SyncRecord): boolean =>
  held.record ===
  (held.kind === 'profile' && pushed.kind === 'profile'
    ? newerProfile(held.record, pushed.record)
    : newerOf(held.record, pushed.record));

export const withPushed = (
  held: SyncRecord[],
  pushed: SyncRecord[],
): SyncRecord[] => {
  const byKey = new Map(held.map(record => [keyOf(record), record]));
  for (const record of pushed) {
    const known = byKey.get(keyOf(record));
    byKey.set(
      keyOf(record),
      known && keepsItsPlace(known, record) ? known : record,
    );
  }
  return [...byKey.values()];
};

export const withoutKeys = (
  held: SyncRecord[],
  keys: string[],
): SyncRecord[] => {
  const gone = new Set(keys);
  return held.filter(record => !gone.has(keyOf(record)));
};

const imagesOf = (records: SyncRecord[]): string[] =>
  records.flatMap(({kind, record}) =>
    kind === 'scans' && !isTombstone(record) ? [imageNameOf(record)] : [],
  );

export const imagesDropped = (
  before: SyncRecord[],
  after: SyncRecord[],
): string[] => {
  const kept = new Set(imagesOf(after));
  return imagesOf(before).filter(name => !kept.has(name));
};
