import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {StorageArea, StorageFault} from 'data/redux/persistence/faults';
import type {MessageKey, MessageValues} from 'i18n';

interface Toast {
  key: MessageKey;
  values?: MessageValues;
}

interface StorageProblem {
  area: StorageArea;
  fault: StorageFault;
}

/** How this launch is going. None of it is stored. */
interface StatusState {
  ready: boolean;
  inForeground: boolean;
  notificationsDenied: boolean;
  exporting: 'pdf' | 'csv' | null;
  toast: Toast | null;
  storageProblems: StorageProblem[];
}

const initialState: StatusState = {
  ready: false,
  inForeground: true,
  notificationsDenied: false,
  exporting: null,
  toast: null,
  storageProblems: [],
};

const set =
  <Field extends keyof StatusState>(field: Field) =>
  (state: StatusState, {payload}: PayloadAction<StatusState[Field]>) => {
    state[field] = payload;
  };

const indexOfProblem = (state: StatusState, {area, fault}: StorageProblem) =>
  state.storageProblems.findIndex(
    known => known.area === area && known.fault === fault,
  );

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    setReady: set('ready'),
    setForeground: set('inForeground'),
    setNotificationsDenied: set('notificationsDenied'),
    setExporting: set('exporting'),
    setToast: set('toast'),
    reportStorageProblem(state, {payload}: PayloadAction<StorageProblem>) {
      if (indexOfProblem(state, payload) < 0) {
        state.storageProblems.push(payload);
      }
    },
    clearStorageProblem(state, {payload}: PayloadAction<StorageProblem>) {
      const index = indexOfProblem(state, payload);
      if (index >= 0) {
        state.storageProblems.splice(index, 1);
      }
    },
  },
});

export const statusActions = statusSlice.actions;
