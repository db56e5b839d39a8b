import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {useAppSelector, useToast} from 'data/redux/hooks';
import {
  selectEvent,
  selectHasUnsavedTimes,
  selectPool,
} from 'data/redux/selectors';
import {timerActions} from 'data/redux/slices/timer';
import {sessionType, type SessionType} from 'domain/session';
import {useProGate} from 'features/subscription';

export function useTopBarViewModel() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const toast = useToast();
  const {isPro, withPro} = useProGate();
  const pool = useAppSelector(selectPool);
  const event = useAppSelector(selectEvent);
  const hasUnsavedTimes = useAppSelector(selectHasUnsavedTimes);
  const [choosingPool, setChoosingPool] = useState(false);

  function chooseType(type: SessionType) {
    const openSetup = () => navigation.navigate('CompetitionSetup');
    if (type === 'training') {
      dispatch(timerActions.setEvent({event: null}));
    } else if (!hasUnsavedTimes) {
      withPro('competition', openSetup);
    } else if (event) {
      openSetup();
    } else {
      toast('timer.unsavedTimes');
    }
  }

  return {
    pool,
    type: sessionType({event}),
    competitionLocked: !isPro && !event,
    chooseType,
    choosingPool,
    openPools: () =>
      hasUnsavedTimes ? toast('timer.unsavedTimes') : setChoosingPool(true),
    closePools: () => setChoosingPool(false),
  };
}
