import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Settings} from 'domain/settings';

const initialState: Settings = {
  theme: 'system',
  vibration: true,
  sound: true,
  language: null,
  askedForNotifications: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    change: (state, {payload}: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const settingsActions = settingsSlice.actions;
