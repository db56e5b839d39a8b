import {
  configureStore,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type {Cue} from 'services/feedback';
import type {RunningNotice} from 'services/notifier';

/** What a phone would show outside the app, for the panel to show instead. */
interface Tray {
  notice: RunningNotice | null;
  awake: boolean;
  cue: Cue | null;
}

const initialState: Tray = {notice: null, awake: false, cue: null};

const {reducer, actions} = createSlice({
  name: 'tray',
  initialState,
  reducers: {
    show: (tray, {payload}: PayloadAction<Partial<Tray>>) => ({
      ...tray,
      ...payload,
    }),
  },
});

export const tray = configureStore({reducer});

export function showInTray(change: Partial<Tray>) {
  tray.dispatch(actions.show(change));
}

export const noticeTapListeners = new Set<() => void>();
