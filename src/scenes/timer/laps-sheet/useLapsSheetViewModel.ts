import {useDispatch} from 'react-redux';

import {useAppSelector} from 'data/redux/hooks';
import {selectLane} from 'data/redux/selectors';
import {timerActions} from 'data/redux/slices/timer';
import {measuredMs} from 'domain/board/lanes';
import {lapsOf} from 'domain/splits';
import {useApproximateMark} from 'scenes/timer/useApproximateMark';

export function useLapsSheetViewModel(laneNumber: number, close: () => void) {
  const dispatch = useDispatch();
  const {run} = useAppSelector(state => selectLane(state, laneNumber));
  return {
    mark: useApproximateMark(run),
    /** Newest first. The finish is no lap tap, so it has no `lapEpochMs`. */
    rows: run
      ? lapsOf(measuredMs(run))
          .map((lap, index) => ({...lap, lapEpochMs: run.lapEpochMs[index]}))
          .reverse()
      : [],
    remove: (lapEpochMs: number) =>
      dispatch(timerActions.removeSplit({laneNumber, lapEpochMs})),
    endAt(lapEpochMs: number) {
      dispatch(timerActions.endAtLap({laneNumber, lapEpochMs}));
      close();
    },
  };
}
