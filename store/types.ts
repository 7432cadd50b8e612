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
  /** For work on the scan files and their records, which must not interleave. */
  enqueue: Queue;
}

export type Thunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

export type Dispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppStore = Store<RootState> & {dispatch: Dispatch};

/** Brings something outside the app in line with the state. */
export interface Reconciler {
  /** A pass runs whenever the app is opened, and when one of these changes. */
  watches(state: RootState): unknown[];
  run: Thunk<Promise<void> | void>;
}
