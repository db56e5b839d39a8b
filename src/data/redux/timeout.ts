import type {SagaIterator} from 'redux-saga';
import {call, delay, race} from 'redux-saga/effects';

export class TimeoutError extends Error {}

/** An effect that gives `work`'s result, or throws once it has taken too long. */
export const within = <Result>(limitMs: number, work: () => Promise<Result>) =>
  call(function* (): SagaIterator<Result> {
    const {result, late}: {result: Result; late?: true} = yield race({
      result: call(work),
      late: delay(limitMs),
    });
    if (late) {
      throw new TimeoutError();
    }
    return result;
  });
