import type {Action} from '@reduxjs/toolkit';
import type {SagaIterator} from 'redux-saga';
import {all, put, takeEvery} from 'redux-saga/effects';

import {statusActions} from 'data/redux/slices/status';
import {timerActions} from 'data/redux/slices/timer';
import {MAX_REPEATS, MAX_SPLITS, type Step} from 'domain/board/model';
import type {Cue} from 'services/feedback';

import {attempt, currentState, type Environment} from './environment';

const CUES: Record<Step['kind'], Cue> = {
  start: 'start',
  generalStart: 'start',
  lap: 'lap',
  stop: 'stop',
  generalStop: 'stop',
  endAtLap: 'stop',
  reset: 'change',
  nextRepeat: 'change',
  removeSplit: 'change',
};

const TAP_TYPES = Object.keys(CUES).map(kind => `timer/${kind}`);

/** Only what the board accepted is felt, so a bounce stays silent. */
export function* feedbackSaga({
  services: {feedback},
}: Environment): SagaIterator {
  let lastBoard = (yield* currentState()).timer.board;

  function cueFor(action: Action, step: Step | undefined) {
    if (timerActions.undo.match(action) || timerActions.redo.match(action)) {
      return 'change';
    }
    // The step, not the action: a relay's fourth Lap is a stop.
    return step && TAP_TYPES.includes(action.type) ? CUES[step.kind] : null;
  }

  yield takeEvery(
    Object.values(timerActions),
    function* (action: Action): SagaIterator {
      const {
        timer: {board, refusal},
        settings,
      } = yield* currentState();
      const accepted =
        board === lastBoard ? null : cueFor(action, board.steps.at(-1));
      lastBoard = board;
      if (refusal) {
        yield put(timerActions.refusalShown());
        yield put(
          statusActions.setToast({
            key: `timer.${refusal}`,
            values: {splits: MAX_SPLITS, repeats: MAX_REPEATS},
          }),
        );
      }
      const cue = refusal ? 'refusal' : accepted;
      if (cue) {
        yield all([
          attempt(() => settings.vibration && feedback.vibrate(cue)),
          attempt(() => settings.sound && !refusal && feedback.click()),
        ]);
      }
    },
  );
}
