import type {SagaIterator} from 'redux-saga';
import {call, delay, put, takeEvery} from 'redux-saga/effects';

import type {Opened} from 'data/redux/persistence/envelope';
import type {ReadFault} from 'data/redux/persistence/faults';
import {
  listSessions,
  readSessions,
  sessionKeys,
  writeSession,
} from 'data/redux/persistence/sessionStorage';
import {createRequest, serve} from 'data/redux/requests';
import {historyActions} from 'data/redux/slices/history';
import {statusActions} from 'data/redux/slices/status';
import type {Session} from 'domain/session';
import type {KeyValueStorage} from 'services/storage';

import type {Environment} from './environment';

/** Small enough that a tap never waits long behind one batch. */
const BATCH_SIZE = 100;

// Both answer whether the change was stored; the screens change only if it was.
export const updateSession = createRequest<Session, boolean>('updateSession');
export const deleteSession = createRequest<Session, boolean>('deleteSession');

const report = (fault: ReadFault) =>
  put(statusActions.reportStorageProblem({area: 'history', fault}));

function* loadHistory(storage: KeyValueStorage): SagaIterator {
  const savedMeanwhile = new Set<string>();
  yield takeEvery(historyActions.stored, ({payload}) =>
    savedMeanwhile.add(payload.id),
  );
  try {
    // The timer draws first.
    yield delay(0);
    const listed: string[][] = yield call(listSessions, storage);
    for (let from = 0; from < listed.length; from += BATCH_SIZE) {
      const batch: Opened<Session>[] = yield call(
        readSessions,
        storage,
        listed.slice(from, from + BATCH_SIZE),
      );
      const sessions: Session[] = [];
      for (const opened of batch) {
        if ('fault' in opened) {
          yield report(opened.fault);
        } else if (!savedMeanwhile.has(opened.value.id)) {
          sessions.push(opened.value);
        }
      }
      yield put(historyActions.olderLoaded(sessions));
    }
  } catch {
    yield report('unreadable');
  }
  yield put(historyActions.allLoaded());
}

export function* historySaga({services: {storage}}: Environment): SagaIterator {
  yield serve(
    updateSession,
    function* (session): SagaIterator<boolean> {
      yield call(writeSession, storage, session);
      yield put(historyActions.stored(session));
      return true;
    },
    () => false,
  );
  yield serve(
    deleteSession,
    function* (session): SagaIterator<boolean> {
      yield call(() => storage.removeMany(sessionKeys(session)));
      yield put(historyActions.removed(session.id));
      return true;
    },
    () => false,
  );
  yield call(loadHistory, storage);
}
