import {useState} from 'react';
import {shallowEqual, useDispatch} from 'react-redux';
import type {z} from 'zod';

import {useAppSelector} from 'data/redux/hooks';
import {selectBoard, selectVisibleLaneNumbers} from 'data/redux/selectors';
import {timerActions} from 'data/redux/slices/timer';
import {findLane, hasUnsavedTimes} from 'domain/board/lanes';
import {defaultDistance} from 'domain/distance';
import type {eventInput} from 'domain/session';

export function useCompetitionSetupViewModel() {
  const dispatch = useDispatch();
  const board = useAppSelector(selectBoard);
  const laneNumbers = useAppSelector(selectVisibleLaneNumbers, shallowEqual);
  const [saved, setSaved] = useState(false);
  const {lengthM, laneCount} = board.pool;

  const initialValues: z.input<typeof eventInput> = {
    ...(board.event ?? {
      name: '',
      style: 'freestyle',
      distanceM: defaultDistance(lengthM),
      isRelay: false,
    }),
    teams: Array.from(
      {length: laneCount},
      (_, index) => findLane(board, index + 1)?.team ?? [],
    ),
  };

  function save({teams, ...event}: z.output<typeof eventInput>) {
    dispatch(
      timerActions.setEvent({event, teams: event.isRelay ? teams : undefined}),
    );
    setSaved(true);
  }

  return {
    initialValues,
    save,
    saved,
    poolLengthM: lengthM,
    laneNumbers,
    raceBegun: hasUnsavedTimes(board),
  };
}
