import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {Queue} from '../logbook/queue';
import type {Services} from '../services/services';
import type {Persistence} from './persistence/persistence';
import type {RootState} from './rootReducer';

export interface ThunkExtra extends Services {
  persistence: Persistence;
  /** For work on attachments' files and their records, which must not interleave. */
  enqueue: Queue;
  /** For drawing thumbnails and pages, one at a time to spare the memory. */
  enqueueRender: Queue;
}

export type Thunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

export type Dispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppStore = Store<RootState> & {dispatch: Dispatch};

/** Makes something outside the app agree with the state. */
export interface Reconciler {
  /** It runs whenever the app is opened, and when one of these values changes. */
  watches?(state: RootState): unknown[];
  /** It runs on such an action too. */
  matches?(action: UnknownAction): boolean;
  run: Thunk<Promise<void> | void>;
}

/** Called with the share of the work that is done, from 0 to 1. */
export type OnProgress = (share: number) => void;
