import {buffers, type SagaIterator} from 'redux-saga';
import {
  actionChannel,
  call,
  fork,
  put,
  take,
  takeLeading,
} from 'redux-saga/effects';

import type {RootState} from 'data/redux/reducer';
import {
  selectHasUnsavedTimes,
  selectRunningLanes,
  selectTranslator,
} from 'data/redux/selectors';
import {settingsActions} from 'data/redux/slices/settings';
import {statusActions} from 'data/redux/slices/status';
import {timerActions} from 'data/redux/slices/timer';
import {isRunning} from 'domain/board/lanes';
import type {NotificationPermission, RunningNotice} from 'services/notifier';

import {attempt, currentState, isReturn, type Environment} from './environment';

/** The chronometer shows whole seconds, so a smaller shift isn't worth an update. */
const VISIBLE_SHIFT_MS = 250;

function noticeFor(
  state: RootState,
  {services, clock}: Environment,
): RunningNotice | null {
  const running = state.timer.board.lanes.filter(isRunning);
  if (running.length === 0) {
    return null;
  }
  const {t, formatSecondOfDay} = selectTranslator(state, services.locale);
  const sinceWallMs = clock.toWallMs(
    Math.min(...running.map(({run}) => run.startEpochMs)),
  );
  return {
    channelName: t('timer.noticeChannel'),
    title: t('timer.noticeTitle'),
    lanes: t('timer.laneList', selectRunningLanes(state)),
    startedAt: t('timer.noticeStartedAt', {
      time: formatSecondOfDay(sinceWallMs),
    }),
    sinceWallMs,
  };
}

const looksTheSame = (
  a: RunningNotice | null | undefined,
  b: RunningNotice | null,
) =>
  a && b
    ? a.lanes === b.lanes &&
      Math.abs(a.sinceWallMs - b.sinceWallMs) < VISIBLE_SHIFT_MS
    : a === b;

/** Asks once, and only with an empty board, so that the prompt never covers a race. */
function* checkPermission({services: {notifier}}: Environment): SagaIterator {
  try {
    let permission: NotificationPermission = yield call(() =>
      notifier.permission(),
    );
    const state = yield* currentState();
    const mayAsk =
      !state.settings.askedForNotifications && !selectHasUnsavedTimes(state);
    if (permission === 'denied' && mayAsk) {
      yield put(settingsActions.change({askedForNotifications: true}));
      permission = yield call(() => notifier.requestPermission());
    }
    yield put(statusActions.setNotificationsDenied(permission === 'denied'));
  } catch (error) {
    console.warn(error);
  }
}

export function* notificationSaga(environment: Environment): SagaIterator {
  const {notifier} = environment.services;
  /** Undefined when there is no telling what the system shows. */
  let shown: RunningNotice | null | undefined;

  yield fork(checkPermission, environment);
  yield takeLeading(isReturn, function* (): SagaIterator {
    // Android 14 lets the coach swipe the notification away.
    shown = shown && undefined;
    yield call(checkPermission, environment);
  });

  // One call at a time, so that a slow show can't land after the cancel.
  const changes = yield actionChannel(
    [
      ...Object.values(timerActions),
      settingsActions.change,
      statusActions.setNotificationsDenied,
    ],
    buffers.sliding(1),
  );
  while (true) {
    const notice = noticeFor(yield* currentState(), environment);
    if (!looksTheSame(shown, notice)) {
      const landed: boolean = yield attempt(() =>
        notice ? notifier.show(notice) : notifier.cancel(),
      );
      shown = landed ? notice : undefined;
    }
    yield take(changes);
  }
}
