import type {Action} from '@reduxjs/toolkit';
import type {SagaIterator} from 'redux-saga';
import {call, select} from 'redux-saga/effects';

import type {StorageArea} from 'data/redux/persistence/faults';
import type {RootState} from 'data/redux/reducer';
import {statusActions} from 'data/redux/slices/status';
import type {RaceClock} from 'domain/clock';
import type {Services} from 'services';

export interface Environment {
  services: Services;
  clock: RaceClock;
  persistence: {
    isStored(sliceName: string): boolean;
    flush(): Promise<unknown>;
    /** Rejects if the area's latest flushed state could not be written. */
    written(area: StorageArea): Promise<void>;
  };
}

export type AppSaga = (environment: Environment) => SagaIterator;

/** `select`, with its result typed: use it with `yield*`. */
export function* currentState(): Generator<
  ReturnType<typeof select>,
  RootState,
  RootState
> {
  return yield select();
}

/** Matches the app coming back to the foreground. */
export const isReturn = (action: Action) =>
  statusActions.setForeground.match(action) && action.payload;

/** For comforts such as sound and the notification, whose failure must not touch the timing. */
export const attempt = (effect: () => unknown) =>
  call(async () => {
    try {
      await effect();
      return true;
    } catch (error) {
      console.warn(error);
      return false;
    }
  });
