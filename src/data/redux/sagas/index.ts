import type {Action} from '@reduxjs/toolkit';
import type {SagaIterator} from 'redux-saga';
import {call, put, spawn, takeEvery} from 'redux-saga/effects';

import {statusActions} from 'data/redux/slices/status';

import {boardUpkeepSaga} from './boardUpkeep';
import {clockSaga} from './clock';
import type {AppSaga, Environment} from './environment';
import {feedbackSaga} from './feedback';
import {historySaga} from './history';
import {notificationSaga} from './notification';
import {finishInterruptedSave, savingSaga} from './saving';
import {screenLockSaga} from './screenLock';

export function* rootSaga(
  environment: Environment,
  featureSagas: AppSaga[],
): SagaIterator {
  const {isStored, flush} = environment.persistence;
  // Left alone, redux-persist writes on a timer, which Android pauses in the background.
  yield takeEvery(
    ({type}: Action) => isStored(type.split('/')[0] ?? ''),
    flush,
  );

  yield call(finishInterruptedSave, environment);
  for (const saga of [
    clockSaga,
    boardUpkeepSaga,
    feedbackSaga,
    screenLockSaga,
    notificationSaga,
    savingSaga,
    historySaga,
    ...featureSagas,
  ]) {
    // Detached, so that a fault in one leaves the others running.
    yield spawn(saga, environment);
  }
  yield put(statusActions.setReady(true));
}
