import {combineReducers, type Reducer} from '@reduxjs/toolkit';
import {deviceSlice} from './device';
import {lockSlice} from './lock/slice';
import {logbookSlice} from './logbook';
import type {Persistence} from './persistence/persistence';
import {sessionSlice} from './session';
import {syncStatusSlice} from './sync/slice';

export interface RootState {
  logbook: ReturnType<typeof logbookSlice.reducer>;
  device: ReturnType<typeof deviceSlice.reducer>;
  session: ReturnType<typeof sessionSlice.reducer>;
  lock: ReturnType<typeof lockSlice.reducer>;
  syncStatus: ReturnType<typeof syncStatusSlice.reducer>;
}

export const createRootReducer = ({
  persisted,
}: Persistence): Reducer<RootState> =>
  combineReducers({
    logbook: persisted('logbook', logbookSlice.reducer),
    device: persisted('device', deviceSlice.reducer),
    session: sessionSlice.reducer,
    lock: lockSlice.reducer,
    syncStatus: syncStatusSlice.reducer,
  });
