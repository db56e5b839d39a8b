import {combineReducers, type Reducer} from '@reduxjs/toolkit';

import * as formats from './persistence/formats';
import {entitlementSlice} from './slices/entitlement';
import {historyReducer} from './slices/history';
import {poolsSlice} from './slices/pools';
import {rosterSlice} from './slices/roster';
import {settingsSlice} from './slices/settings';
import {statusSlice} from './slices/status';
import {timerSlice} from './slices/timer';

type Persist = <Stored extends object, State extends Stored>(
  reducer: Reducer<State>,
  format: formats.SliceFormat<Stored>,
) => Reducer<State>;

export const createRootReducer = (persist: Persist) =>
  combineReducers({
    timer: persist(timerSlice.reducer, formats.timerFormat),
    roster: persist(rosterSlice.reducer, formats.rosterFormat),
    pools: persist(poolsSlice.reducer, formats.poolsFormat),
    settings: persist(settingsSlice.reducer, formats.settingsFormat),
    entitlement: persist(entitlementSlice.reducer, formats.entitlementFormat),
    history: historyReducer,
    status: statusSlice.reducer,
  });

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
