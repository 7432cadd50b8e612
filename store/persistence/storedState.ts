import type {PersistedState} from 'redux-persist';
import * as v from 'valibot';
import {localTimeOn} from '../../logbook/days';
import {day} from '../../logbook/records/fields';
import {emptyLogbook, logbookSchema} from '../../logbook/records/logbook';
import {mergeLogbooks} from '../../logbook/records/merge';
import {type ReadablePart, readablePart} from '../../logbook/records/readable';
import {
  LOGBOOK_VERSION,
  type UncheckedLogbook,
  upgrade,
  versionSchema,
} from '../../logbook/records/upgrade';
import {deviceSchema, type DeviceState} from '../device';

/** In the order of loading, so that the logbook is recovered only once the settings are whole. */
export const STORED_KEYS = ['device', 'logbook'] as const;
export type StoredKey = (typeof STORED_KEYS)[number];

export interface LoadError {
  key: StoredKey;
  reason: 'unreadable' | 'corrupt' | 'newerVersion';
  /** Of a corrupt logbook that is still JSON. */
  readable?: ReadablePart;
}

export type Loaded = {state: PersistedState} | LoadError;

const storedSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({_persist: v.object({version: versionSchema})}),
);

const olderDeviceSchema = v.pipe(
  v.looseObject({
    syncProgress: v.object({pushed: v.record(v.string(), v.string())}),
    lastBackupDay: v.optional(day),
  }),
  v.transform(({syncProgress, lastBackupDay, ...device}): unknown => ({
    lastBackupAt: lastBackupDay && localTimeOn(lastBackupDay, 23).toISOString(),
    ...device,
    // Everything is pulled again, since the older version may have passed over some of it.
    syncProgress: {
      pushed: {},
      hasPushed: Object.keys(syncProgress.pushed).length > 0,
    },
  })),
  deviceSchema as v.GenericSchema<unknown, DeviceState>,
);

export const withVersion = (state: object): PersistedState => ({
  ...state,
  _persist: {version: LOGBOOK_VERSION, rehydrated: true},
});

const decodeDevice = (json: UncheckedLogbook, version: number): Loaded => {
  const device = v.safeParse(
    version < LOGBOOK_VERSION ? olderDeviceSchema : deviceSchema,
    json,
  );
  return device.success
    ? {state: withVersion(device.output)}
    : {key: 'device', reason: 'corrupt'};
};

const decodeLogbook = (json: UncheckedLogbook, version: number): Loaded => {
  const upgraded = upgrade(json, version);
  const logbook = v.safeParse(logbookSchema, upgraded, {abortEarly: true});
  if (!logbook.success) {
    return {
      key: 'logbook',
      reason: 'corrupt',
      readable: readablePart(upgraded),
    };
  }
  if (version === LOGBOOK_VERSION) {
    return {state: withVersion(logbook.output)};
  }
  // Merging settles two records that the upgrade has shown to be one.
  return {state: withVersion(mergeLogbooks(emptyLogbook(), logbook.output))};
};

export const decodeStoredState = (
  key: StoredKey,
  text: string | null,
): Loaded => {
  if (text === null) {
    return {state: undefined};
  }
  const json = v.safeParse(storedSchema, text);
  if (!json.success) {
    return {key, reason: 'corrupt'};
  }
  const {version} = json.output._persist;
  if (version > LOGBOOK_VERSION) {
    return {key, reason: 'newerVersion'};
  }
  return (key === 'device' ? decodeDevice : decodeLogbook)(
    json.output,
    version,
  );
};
