import {shallowEqual, useDispatch} from 'react-redux';

import {useAppSelector} from 'data/redux/hooks';
import {
  selectBoard,
  selectLane,
  selectVisibleLaneNumbers,
} from 'data/redux/selectors';
import {timerActions} from 'data/redux/slices/timer';
import {isRunning, numbersOf} from 'domain/board/lanes';
import type {Lane} from 'domain/board/model';

export function useLaneSheetViewModel(laneNumber: number, close: () => void) {
  const dispatch = useDispatch();
  const {lanes, pool, event} = useAppSelector(selectBoard);
  const lane = useAppSelector(state => selectLane(state, laneNumber));
  const order = useAppSelector(selectVisibleLaneNumbers, shallowEqual);
  const index = order.indexOf(laneNumber);
  const {style, distanceM} = lane;

  return {
    lane,
    poolLengthM: pool.lengthM,
    isTraining: event === null,
    takenIds: lanes.map(({studentId}) => studentId),
    allAlike: lanes.every(
      other => other.style === style && other.distanceM === distanceM,
    ),
    isFirst: index === 0,
    isLast: index === order.length - 1,
    canHide: !isRunning(lane),
    assign: (studentId: string | null) =>
      dispatch(timerActions.assignStudent({laneNumber, studentId})),
    change: (change: Partial<Pick<Lane, 'style' | 'distanceM'>>) =>
      dispatch(
        timerActions.setDiscipline({
          laneNumbers: [laneNumber],
          style,
          distanceM,
          ...change,
        }),
      ),
    applyToAll: () =>
      dispatch(
        timerActions.setDiscipline({
          laneNumbers: numbersOf(lanes),
          style,
          distanceM,
        }),
      ),
    move: (places: number) =>
      dispatch(timerActions.moveLane({laneNumber, toIndex: index + places})),
    hide() {
      dispatch(timerActions.hideLane({laneNumber}));
      close();
    },
  };
}
