import {useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useDispatch} from 'react-redux';

import {timerActions} from 'data/redux/slices/timer';

const SETTLE_MS = 150;

interface Move {
  from: number;
  to: number;
}

/** The reorderable list's props for long-press dragging. */
export function useLaneDrag(laneNumbers: number[]) {
  const dispatch = useDispatch();
  const lifted = useSharedValue(false);

  // An active pan swallows other fingers on Android, so it waits for a lifted row.
  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .manualActivation(true)
        .onTouchesMove((_, gesture) => {
          'worklet';
          if (lifted.get()) {
            gesture.activate();
          }
        }),
    [lifted],
  );

  return useMemo(() => {
    let lateMove: ReturnType<typeof setTimeout> | undefined;

    function onReorder({from, to}: Move) {
      clearTimeout(lateMove);
      const laneNumber = laneNumbers[from];
      if (laneNumber !== undefined) {
        dispatch(timerActions.moveLane({laneNumber, toIndex: to}));
      }
    }

    // The list skips `onReorder` when a row is dropped exactly on its new place.
    function ensureReorder(move: Move) {
      lateMove = setTimeout(() => onReorder(move), 2 * SETTLE_MS);
    }

    return {
      panGesture,
      shouldUpdateActiveItem: true,
      animationDuration: SETTLE_MS,
      onReorder,
      onDragStart() {
        'worklet';
        lifted.set(true);
      },
      onDragEnd(move: Move) {
        'worklet';
        lifted.set(false);
        scheduleOnRN(ensureReorder, move);
      },
    };
  }, [dispatch, laneNumbers, lifted, panGesture]);
}
