import {shallowEqual} from 'react-redux';
import type {SagaIterator} from 'redux-saga';
import {call, put, takeEvery} from 'redux-saga/effects';

import {selectTranslator} from 'data/redux/selectors';
import {FIRST_POOL, poolsActions} from 'data/redux/slices/pools';
import {rosterActions} from 'data/redux/slices/roster';
import {timerActions} from 'data/redux/slices/timer';
import {hasUnsavedTimes} from 'domain/board/lanes';

import {currentState, type Environment} from './environment';

function* followPools(): SagaIterator {
  const {
    pools: {pools},
    timer: {board},
  } = yield* currentState();
  const pool = pools.find(({id}) => id === board.pool.id) ?? pools[0];
  if (pool && !shallowEqual(pool, board.pool) && !hasUnsavedTimes(board)) {
    yield put(timerActions.setPool(pool));
  }
}

function* followRoster(): SagaIterator {
  const {students} = (yield* currentState()).roster;
  yield put(timerActions.dropDeletedStudents(students.map(({id}) => id)));
}

/** Keeps the board in step with the pools and students that it refers to. */
export function* boardUpkeepSaga({services}: Environment): SagaIterator {
  const {saveLanded, discardSwims, reset, nextRepeat} = timerActions;
  yield takeEvery([poolsActions.save, poolsActions.remove], followPools);
  yield takeEvery(
    [rosterActions.removeStudent, saveLanded, discardSwims, reset, nextRepeat],
    followRoster,
  );

  const state = yield* currentState();
  if (state.pools.pools.includes(FIRST_POOL)) {
    const name = selectTranslator(state, services.locale).t('pools.firstName');
    yield put(poolsActions.save({...FIRST_POOL, name}));
  }
  yield call(followPools);
}
