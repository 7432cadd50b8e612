import type {Follower} from '../types';

export const appSwitcherFollower: Follower = {
  watches: ({device}) => [device.lockEnabled],
  pass: (_dispatch, getState, {authenticator}) =>
    authenticator.hideFromSwitcher(getState().device.lockEnabled),
};
