import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {useAppSelector} from 'data/redux/hooks';
import {selectEvent, selectVisibleLaneNumbers} from 'data/redux/selectors';
import {useMeasuredSize} from 'scenes/shared/useMeasuredSize';
import {breakpoints} from 'theme/tokens';

import {generalButtonHeight} from './density';

type OpenSheet = {kind: 'save'} | {kind: 'setup' | 'laps'; laneNumber: number};

export function useTimerViewModel() {
  const navigation = useNavigation();
  const event = useAppSelector(selectEvent);
  const laneCount = useAppSelector(
    state => selectVisibleLaneNumbers(state).length,
  );
  const [size, measure] = useMeasuredSize();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const openSetup = useCallback(
    (laneNumber: number) =>
      event?.isRelay
        ? navigation.navigate('CompetitionSetup')
        : setSheet({kind: 'setup', laneNumber}),
    [event, navigation],
  );
  const openLaps = useCallback(
    (laneNumber: number) => setSheet({kind: 'laps', laneNumber}),
    [],
  );

  return {
    measure,
    measured: size !== null,
    sideways:
      size !== null &&
      size.width >= breakpoints.medium &&
      size.width > size.height,
    generalHeight: generalButtonHeight(size?.height ?? 0, laneCount),
    sheet,
    openSetup,
    openLaps,
    closeSheet: () => setSheet(null),
    save: () =>
      event ? navigation.navigate('Results') : setSheet({kind: 'save'}),
  };
}
