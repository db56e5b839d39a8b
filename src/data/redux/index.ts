import {configureStore, type Reducer, type Store} from '@reduxjs/toolkit';
import {persistReducer, persistStore, type Persistor} from 'redux-persist';
import createSagaMiddleware from 'redux-saga';

import {createRaceClock} from 'domain/clock';
import type {Services} from 'services';

import type {StorageArea} from './persistence/faults';
import type {SliceFormat} from './persistence/formats';
import {createSliceStorage} from './persistence/sliceStorage';
import {createRootReducer, type RootState} from './reducer';
import {rootSaga} from './sagas';
import type {AppSaga} from './sagas/environment';
import {statusActions} from './slices/status';
import {timerActions} from './slices/timer';

/** Starts the app's state on a device. `featureSagas` run once it has launched. */
export function createAppStore(
  services: Services,
  featureSagas: AppSaga[] = [],
) {
  const writes = new Map<string, () => Promise<void>>();

  function persist<Stored extends object, State extends Stored>(
    reducer: Reducer<State>,
    format: SliceFormat<Stored>,
  ) {
    const {area} = format;
    const storage = createSliceStorage(services.storage, format, {
      report: fault =>
        store.dispatch(statusActions.reportStorageProblem({area, fault})),
      clear: fault =>
        store.dispatch(statusActions.clearStorageProblem({area, fault})),
    });
    writes.set(area, storage.written);
    // With a timeout, a slow read would be taken for empty storage.
    const config = {
      key: area,
      storage,
      timeout: 0,
      serialize: false,
      deserialize: false,
    };
    // The cast hides redux-persist's own `_persist` field from the app.
    return persistReducer(config, reducer) as unknown as Reducer<State>;
  }

  const sagas = createSagaMiddleware();
  const store: Store<RootState> = configureStore({
    reducer: createRootReducer(persist),
    // The development checks would walk the whole history on every tap.
    middleware: defaults =>
      defaults({
        thunk: false,
        immutableCheck: false,
        serializableCheck: false,
      }).concat(sagas),
    devTools: false,
  });

  const clock = createRaceClock(services.clocks, change =>
    store.dispatch(timerActions.clockAnchored(change)),
  );

  const persistor: Persistor = persistStore(store, null, () => {
    const persistence = {
      isStored: (sliceName: string) => writes.has(sliceName),
      flush: () => persistor.flush(),
      written: async (area: StorageArea) => writes.get(area)?.(),
    };
    sagas.run(rootSaga, {services, clock, persistence}, featureSagas);
  });

  return {store, clock};
}
