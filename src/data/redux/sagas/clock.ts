import {buffers, eventChannel, type SagaIterator} from 'redux-saga';
import {delay, put, take, takeEvery} from 'redux-saga/effects';

import {statusActions} from 'data/redux/slices/status';
import {hasUnsavedTimes, lastTapMs} from 'domain/board/lanes';

import {currentState, type Environment} from './environment';

const WATCH_INTERVAL_MS = 1000;

export function* clockSaga({
  services: {lifecycle},
  clock,
}: Environment): SagaIterator {
  const {anchor, board} = (yield* currentState()).timer;
  const taps = [...board.lanes, ...board.kept.flat()].flatMap(({run}) =>
    run ? [lastTapMs(run)] : [],
  );
  clock.resume(anchor, Math.max(...taps));

  function* follow(inForeground: boolean): SagaIterator {
    clock.setForeground(inForeground);
    yield put(statusActions.setForeground(inForeground));
  }
  const presence = eventChannel<boolean>(emit => {
    emit(lifecycle.isInForeground());
    return lifecycle.onChange(emit);
  }, buffers.expanding());
  yield takeEvery(presence, follow);

  // Reading the clock is what notices a stepped wall clock and stores a new
  // anchor. Without it, a step followed by a crash would be taken for sleep.
  while (true) {
    if (hasUnsavedTimes((yield* currentState()).timer.board)) {
      yield delay(WATCH_INTERVAL_MS);
      clock.now();
    } else {
      yield take('*');
    }
  }
}
