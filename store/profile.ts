import {v4 as uuid} from 'uuid';
import {editedProfile, type ProfileValues} from '../logbook/records/profile';
import {applyEdits} from './edits';
import {selectProfile} from './logbook';
import type {Thunk} from './types';

/** Writes only the fields that it is given. */
export const changeProfile =
  (changes: Partial<ProfileValues>): Thunk<void> =>
  (dispatch, getState, {clock}) => {
    if (Object.keys(changes).length > 0) {
      dispatch(
        applyEdits({
          profile: editedProfile(
            selectProfile(getState()),
            changes,
            clock.now(),
          ),
        }),
      );
    }
  };

export const finishOnboarding =
  (details: Partial<ProfileValues>): Thunk<void> =>
  (dispatch, getState, {clock}) => {
    const now = clock.now().toISOString();
    const stamp = {id: uuid(), createdAt: now, updatedAt: now};
    dispatch(
      applyEdits({
        profile: {...selectProfile(getState()), ...details, ...stamp},
      }),
    );
  };
