import type {SagaIterator} from 'redux-saga';
import {takeEvery} from 'redux-saga/effects';

import {selectHasUnsavedTimes} from 'data/redux/selectors';

import {attempt, currentState, type Environment} from './environment';

export function* screenLockSaga({
  services: {screenLock},
}: Environment): SagaIterator {
  let isAwake = false;
  yield takeEvery('*', function* (): SagaIterator {
    const state = yield* currentState();
    // Asked afresh on each return, since Android may have made a new window.
    const wanted = state.status.inForeground && selectHasUnsavedTimes(state);
    if (wanted !== isAwake) {
      isAwake = wanted;
      yield attempt(() => screenLock.keepAwake(wanted));
    }
  });
}
