import {v4 as uuid} from 'uuid';
import type {Profile} from '../logbook/records/profile';
import {edited} from '../logbook/records/stamps';
import {applyEdits} from './edits';
import {selectProfile} from './logbook';
import type {Thunk} from './types';

export const changeProfile =
  (changes: Partial<Profile>): Thunk<void> =>
  (dispatch, getState, {clock}) =>
    dispatch(
      applyEdits({
        profile: edited(selectProfile(getState()), changes, clock.now()),
      }),
    );

export const finishOnboarding =
  (details: Partial<Profile>): Thunk<void> =>
  (dispatch, getState, {clock}) => {
    const now = clock.now().toISOString();
    const stamp = {id: uuid(), onboardedAt: now, updatedAt: now};
    dispatch(
      applyEdits({
        profile: {...selectProfile(getState()), ...details, ...stamp},
      }),
    );
  };

/** From here on the profile is established, and merges by its time alone. */
export const saveProfileDetails = (details: Partial<Profile>): Thunk<void> =>
  changeProfile({...details, onboardedAt: undefined});
