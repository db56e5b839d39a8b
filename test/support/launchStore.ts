import {createAppStore} from 'data/redux';
import {saveBoard} from 'data/redux/sagas/saving';
import {timerActions} from 'data/redux/slices/timer';
import {pendingSwims} from 'domain/board/results';
import {subscriptionSaga} from 'features/subscription/saga';

let tapCount = 0;

/** Lets promises, and timers due within `ms`, run. Needs Jest's fake timers. */
export const settle = (ms = 100) => jest.advanceTimersByTimeAsync(ms);

/** The app without its screens, launched on a fake device. */
export async function launchStore(device, overrides) {
  const {store, clock} = createAppStore(device.boot(overrides), [
    subscriptionSaga,
  ]);
  await settle();

  const board = () => store.getState().timer.board;

  async function dispatch(action) {
    store.dispatch(action);
    await settle(0);
  }

  /** Undefined while the request is unanswered. */
  async function request(kind, input) {
    const reply = jest.fn();
    store.dispatch(kind({input, reply}));
    await settle();
    return reply.mock.lastCall?.[0];
  }

  return {
    store,
    clock,
    state: store.getState,
    board,
    swims: () => pendingSwims(board()).map(({swim}) => swim),
    sessions: () => store.getState().history.sessions,
    dispatch,
    request,
    save: () => request(saveBoard, {title: 'Set', notes: ''}),
    tap(kind, laneNumber, afterMs = 0) {
      device.clocks.pass(afterMs);
      const atMs = clock.atEvent(device.clocks.uptimeMs());
      return dispatch(
        timerActions[kind]({laneNumber, atMs, startId: `tap${++tapCount}`}),
      );
    },
  };
}
