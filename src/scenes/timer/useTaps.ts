import {useMemo} from 'react';
import {useDispatch} from 'react-redux';
import {v4 as uuid} from 'uuid';

import {useClock} from 'context/services';
import {timerActions} from 'data/redux/slices/timer';

/** Turns the timestamp of a finger's landing into a command at that instant. */
export function useTaps() {
  const dispatch = useDispatch();
  const clock = useClock();
  return useMemo(() => {
    const at = (timeStamp: number) => ({atMs: clock.atEvent(timeStamp)});
    const starting = (timeStamp: number) => ({
      ...at(timeStamp),
      startId: uuid(),
    });
    return {
      generalStart: (timeStamp: number) =>
        dispatch(timerActions.generalStart(starting(timeStamp))),
      generalStop: (timeStamp: number) =>
        dispatch(timerActions.generalStop(at(timeStamp))),
      inLane: (
        laneNumber: number,
        tap: 'start' | 'lap' | 'stop' | 'reset',
        timeStamp: number,
      ) =>
        dispatch(
          tap === 'start'
            ? timerActions.start({laneNumber, ...starting(timeStamp)})
            : timerActions[tap]({laneNumber, ...at(timeStamp)}),
        ),
    };
  }, [dispatch, clock]);
}
