import type {SagaIterator} from 'redux-saga';
import {call, put, race, take} from 'redux-saga/effects';

import {createRequest, serve} from 'data/redux/requests';
import {
  currentState,
  isReturn,
  type Environment,
} from 'data/redux/sagas/environment';
import {
  selectSessions,
  selectStudentsById,
  selectTranslator,
} from 'data/redux/selectors';
import {historyActions} from 'data/redux/slices/history';
import {statusActions} from 'data/redux/slices/status';
import {TimeoutError, within} from 'data/redux/timeout';
import type {Session} from 'domain/session';
import type {Documents, ExportedFile} from 'services/documents';
import {PRINT_COLOURS} from 'theme/print';
import {fonts} from 'theme/tokens';

import {sessionCsv} from './csv';
import {exportBaseName} from './fileName';
import {sessionPdf} from './pdf';
import type {ExportSource} from './source';

const TIMEOUT_MS = 60_000;

export type ExportFormat = 'pdf' | 'csv';

export interface ExportFailure {
  timedOut: boolean;
  /** The system's own words for what went wrong. */
  cause: string;
}

interface ExportOrder {
  session: Session;
  format: ExportFormat;
}

export const exportSession = createRequest<ExportOrder, ExportFailure | null>(
  'exportSession',
);

async function makeFile(
  documents: Documents,
  source: ExportSource,
  format: ExportFormat,
) {
  const baseName = exportBaseName(source);
  if (format === 'csv') {
    return documents.writeCsv({text: sessionCsv(source), baseName});
  }
  const [medium, bold, black] = await Promise.all([
    documents.readFont(fonts.medium),
    documents.readFont(fonts.bold),
    documents.readFont(fonts.black),
  ]);
  return documents.renderPdf({
    ...sessionPdf(source, {medium, bold, black}),
    baseName,
    paperColour: PRINT_COLOURS.paper,
  });
}

export function* exportSaga({
  services: {documents, shareSheet, locale},
}: Environment): SagaIterator {
  function* run({session, format}: ExportOrder): SagaIterator<null> {
    yield put(statusActions.setExporting(format));
    try {
      // New bests can be told only against the whole history.
      if (!(yield* currentState()).history.loaded) {
        yield take(historyActions.allLoaded.type);
      }
      const state = yield* currentState();
      const source = {
        session,
        history: selectSessions(state),
        students: selectStudentsById(state),
        translator: selectTranslator(state, locale),
      };
      const file: ExportedFile = yield within(TIMEOUT_MS, () =>
        makeFile(documents, source, format),
      );
      // Some share targets never report back, so returning to the app ends it too.
      yield race([call(() => shareSheet.shareFile(file)), take(isReturn)]);
      return null;
    } finally {
      yield put(statusActions.setExporting(null));
    }
  }

  yield serve(exportSession, run, error => ({
    timedOut: error instanceof TimeoutError,
    cause: error instanceof Error ? error.message : String(error),
  }));
}
