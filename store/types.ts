import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {Services} from '../services/services';
import type {Persistence} from './persistence/persistence';
import type {RootState} from './rootReducer';
import type {Queue} from '../logbook/turns';

export interface ThunkTools extends Services {
  persistence: Persistence;
  /** For work on the scan files and their records, which must not interleave. */
  inTurn: Queue;
}

export type Thunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkTools,
  UnknownAction
>;

export type Dispatch = ThunkDispatch<RootState, ThunkTools, UnknownAction>;

export type AppStore = Store<RootState> & {dispatch: Dispatch};

/** Brings something outside the app in line with the state. */
export interface Follower {
  /** A pass runs whenever the app is opened, and when one of these changes. */
  watches(state: RootState): unknown[];
  pass: Thunk<Promise<void> | void>;
}
