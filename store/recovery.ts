import * as v from 'valibot';
import {entitlementSchema} from '../logbook/pro/entitlement';
import type {Logbook} from '../logbook/records/logbook';
import {deviceSlice, selectDevice, syncRestarted} from './device';
import {loadStoredState} from './lifecycle';
import {authenticate} from './lock/authenticate';
import {refreshEntitlement} from './pro';
import {selectSession} from './session';
import type {Thunk} from './types';

// As it stands in the stored text, which may be no JSON any more.
const STORED_ENTITLEMENT = /"entitlement":(\{[^}]*\})/;

const entitlementTextSchema = v.pipe(
  v.string(),
  v.parseJson(),
  entitlementSchema,
);

/**
 * Stored state is replaced only if one more try finds it damaged too, and only
 * for the owner: the settings that were not loaded may have the lock on.
 */
export const confirmReplace =
  (): Thunk<Promise<boolean>> => async (dispatch, getState) => {
    await dispatch(loadStoredState());
    if (selectSession(getState()).loadError?.reason !== 'corrupt') {
      return false;
    }
    const result = await dispatch(authenticate());
    return result === 'passed' || result === 'noPasscode';
  };

/** Sync, if it is on, then brings back whatever this logbook lacks. */
export const replaceDamagedLogbook =
  (logbook: Logbook): Thunk =>
  async (dispatch, _getState, {persistence}) => {
    await persistence.overwrite('logbook', logbook);
    await dispatch(loadStoredState());
    dispatch(syncRestarted());
  };

/** The way out when this device's settings are damaged. Resolves with whether Pro's state is known. */
export const resetDeviceSettings =
  (): Thunk<Promise<boolean>> =>
  async (dispatch, getState, {keyValueStore, persistence}) => {
    const damaged = (await keyValueStore.read('device')) ?? '';
    const kept = v.safeParse(
      entitlementTextSchema,
      STORED_ENTITLEMENT.exec(damaged)?.[1],
    );
    await persistence.overwrite('device', {
      ...deviceSlice.getInitialState(),
      entitlement: kept.success ? kept.output : undefined,
    });
    await dispatch(loadStoredState());
    if (!kept.success) {
      await dispatch(refreshEntitlement);
    }
    return kept.success || selectDevice(getState()).entitlement !== undefined;
  };
