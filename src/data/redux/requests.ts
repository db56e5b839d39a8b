import {createAction, type ActionCreatorWithPayload} from '@reduxjs/toolkit';
import type {SagaIterator} from 'redux-saga';
import {actionChannel, call, fork, take} from 'redux-saga/effects';

interface Asking<Input, Answer> {
  input: Input;
  reply(answer: Answer): void;
}

/** An action that a saga answers, for screens that wait on an effect. */
export type Request<Input, Answer> = ActionCreatorWithPayload<
  Asking<Input, Answer>
>;

export const createRequest = <Input, Answer>(
  type: string,
): Request<Input, Answer> =>
  createAction<Asking<Input, Answer>>(`request/${type}`);

/**
 * Answers each request with what `work` returns, or `onFailure` if it throws.
 * They are taken in turn, so a double tap can't run the same work twice at once.
 * `afterwards` is part of the turn, but the screen doesn't wait for it.
 */
export const serve = <Input, Answer>(
  request: Request<Input, Answer>,
  work: (input: Input) => SagaIterator<Answer>,
  onFailure: (error: unknown) => Answer,
  afterwards?: (answer: Answer) => SagaIterator,
) =>
  fork(function* (): SagaIterator {
    const queue = yield actionChannel(request.type);
    while (true) {
      const {payload}: ReturnType<typeof request> = yield take(queue);
      try {
        const answer: Answer = yield call(work, payload.input);
        payload.reply(answer);
        if (afterwards) {
          yield call(afterwards, answer);
        }
      } catch (error) {
        payload.reply(onFailure(error));
      }
    }
  });
