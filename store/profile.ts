import {v4 as uuid} from 'uuid';
import type {Profile} from '../logbook/records/profile';
import {edited} from '../logbook/records/stamps';
import {saveEdits} from './edits';
import {selectProfile} from './logbook';
import type {Thunk} from './types';

export const changeProfile =
  (changes: Partial<Profile>): Thunk<void> =>
  (dispatch, getState, {clock}) =>
    dispatch(
      saveEdits({
        profile: edited(selectProfile(getState()), changes, clock.now()),
      }),
    );

export const finishOnboarding =
  (details: Partial<Profile>): Thunk<void> =>
  (dispatch, _getState, {clock}) =>
    dispatch(
      changeProfile({
        ...details,
        id: uuid(),
        onboardedAt: clock.now().toISOString(),
      }),
    );

/** From here on the profile is established, and merges by its time alone. */
export const saveProfileDetails = (details: Partial<Profile>): Thunk<void> =>
  changeProfile({...details, onboardedAt: undefined});
