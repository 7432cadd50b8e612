import type {Reconciler} from '../types';

export const appSwitcherReconciler: Reconciler = {
  watches: ({device}) => [device.lockEnabled],
  run: (_dispatch, getState, {authenticator}) =>
    authenticator.hideFromSwitcher(getState().device.lockEnabled),
};
