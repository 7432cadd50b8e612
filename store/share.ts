import {messages} from './dialogs/messages';
import {UserError} from './errors';
import {selectIsCovered} from './lock/selectors';
import type {RootState} from './rootReducer';
import type {Thunk} from './types';

/** The system's picker and share sheet would open above the lock. */
export const assertNotCovered = (state: RootState): void => {
  if (selectIsCovered(state)) {
    throw new UserError(messages.lockedMeanwhile);
  }
};

export const shareFiles =
  (paths: string[], mime: string): Thunk =>
  async (_dispatch, getState, {sharer}) => {
    assertNotCovered(getState());
    await sharer.share(paths, mime);
  };
