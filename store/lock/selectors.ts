import type {RootState} from '../rootReducer';

export const selectIsLocked = ({device, lock}: RootState): boolean =>
  device.lockEnabled && !lock.unlocked;

export const selectIsInBackground = ({lock}: RootState): boolean =>
  lock.leftAt !== undefined;

/** Also in the background, so that the first frame on return shows no data. */
export const selectIsCovered = (state: RootState): boolean =>
  selectIsLocked(state) ||
  (state.device.lockEnabled && selectIsInBackground(state));
