import type {SagaIterator} from 'redux-saga';
import {call, delay, put} from 'redux-saga/effects';
import {v4 as uuid} from 'uuid';

import type {Opened} from 'data/redux/persistence/envelope';
import {
  readSessions,
  sessionKeys,
  writeSession,
} from 'data/redux/persistence/sessionStorage';
import {createRequest, serve} from 'data/redux/requests';
import {historyActions} from 'data/redux/slices/history';
import {timerActions, type PendingSave} from 'data/redux/slices/timer';
import {canSave} from 'domain/board/lanes';
import {
  firstStartMs,
  hasStudentInTwoLanes,
  includedSwims,
  isIncluded,
  pendingSwims,
  sessionOf,
} from 'domain/board/results';
import type {Session, SessionText} from 'domain/session';

import {currentState, type Environment} from './environment';

/** The session is shown first, and the lanes redraw behind it. */
const CLEAR_AFTER_MS = 60;

type SaveAnswer =
  | {sessionId: string}
  | {failure: 'nothingToSave' | 'studentTaken' | 'saveFailed'};

export const saveBoard = createRequest<SessionText, SaveAnswer>('saveBoard');

/**
 * Three writes: a note of what is being saved, the session, and the cleared
 * board. A kill between any two leaves the swims in exactly one place.
 */
function* save(
  {services: {storage}, clock, persistence}: Environment,
  text: SessionText,
): SagaIterator<SaveAnswer> {
  const {board, pendingSave: failedSave} = (yield* currentState()).timer;
  const pending = pendingSwims(board);
  if (!canSave(board) || !pending.some(isIncluded)) {
    return {failure: 'nothingToSave'};
  }
  if (hasStudentInTwoLanes(board)) {
    return {failure: 'studentTaken'};
  }

  const toDate = (epochMs: number) =>
    new Date(clock.toWallMs(epochMs)).toISOString();
  const session = sessionOf(board, {
    id: uuid(),
    ...text,
    startedAt: toDate(firstStartMs(pending)),
    createdAt: toDate(clock.now()),
    swims: includedSwims(pending),
  });
  const swimIds = pending.map(({swim}) => swim.id);
  const pendingSave = {storageKeys: sessionKeys(session), swimIds};

  // A write that reports failure may have landed. Left there, it would be
  // doubled by a retry, or take the place of a time corrected since.
  const withdraw = ({storageKeys}: PendingSave) =>
    call(() => storage.removeMany(storageKeys));

  if (failedSave?.swimIds.every(id => swimIds.includes(id))) {
    yield withdraw(failedSave);
  }
  yield put(timerActions.saveBegun(pendingSave));
  yield call(persistence.flush);
  yield call(persistence.written, 'timer');
  try {
    yield call(writeSession, storage, session);
  } catch (error) {
    yield withdraw(pendingSave);
    throw error;
  }
  yield put(historyActions.stored(session));
  return {sessionId: session.id};
}

function* clearSavedLanes(answer: SaveAnswer): SagaIterator {
  const {pendingSave} = (yield* currentState()).timer;
  if ('sessionId' in answer && pendingSave) {
    yield delay(CLEAR_AFTER_MS);
    yield put(timerActions.saveLanded(pendingSave));
  }
}

export function* finishInterruptedSave({
  services: {storage},
}: Environment): SagaIterator {
  const {pendingSave} = (yield* currentState()).timer;
  if (pendingSave) {
    const [opened]: Opened<Session>[] = yield call(readSessions, storage, [
      pendingSave.storageKeys,
    ]);
    if (opened && 'value' in opened) {
      yield put(timerActions.saveLanded(pendingSave));
    }
  }
}

export function* savingSaga(environment: Environment): SagaIterator {
  yield serve(
    saveBoard,
    text => save(environment, text),
    (): SaveAnswer => ({failure: 'saveFailed'}),
    clearSavedLanes,
  );
}
