import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Entitlement} from 'domain/entitlement';

const initialState: Entitlement = {isPro: false, checkedAt: null};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    checked: (_, {payload}: PayloadAction<Entitlement>) => payload,
  },
});

export const entitlementActions = entitlementSlice.actions;
