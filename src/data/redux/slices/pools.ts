import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {newRecord, upsert} from 'data/redux/records';
import type {Pool} from 'domain/pool';

/** Named at first launch, once the device's language is known. */
export const FIRST_POOL: Pool = newRecord({
  name: '',
  lengthM: 25,
  laneCount: 6,
});

export const poolsSlice = createSlice({
  name: 'pools',
  initialState: {pools: [FIRST_POOL]},
  reducers: {
    save(state, {payload}: PayloadAction<Pool>) {
      upsert(state.pools, payload);
    },
    remove(state, {payload}: PayloadAction<string>) {
      if (state.pools.length > 1) {
        state.pools = state.pools.filter(pool => pool.id !== payload);
      }
    },
  },
});

export const poolsActions = poolsSlice.actions;
