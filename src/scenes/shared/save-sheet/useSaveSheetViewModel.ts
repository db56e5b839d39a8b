import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {useClock} from 'context/services';
import {useTranslator} from 'context/translator';
import {useAppSelector, useRequest} from 'data/redux/hooks';
import {saveBoard} from 'data/redux/sagas/saving';
import {selectPendingSwims} from 'data/redux/selectors';
import {timerActions} from 'data/redux/slices/timer';
import {firstStartMs, isIncluded} from 'domain/board/results';
import type {SessionText} from 'domain/session';
import {isSet} from 'domain/sets';
import {openTab} from 'scenes/navigation/routes';

export function useSaveSheetViewModel(close: () => void) {
  const {t, formatLongDate} = useTranslator();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const clock = useClock();
  const requestSave = useRequest(saveBoard);
  const pending = useAppSelector(selectPendingSwims);
  const swims = pending.map(({swim}) => swim);
  const [defaultTitle] = useState(() =>
    formatLongDate(clock.toWallMs(firstStartMs(pending))),
  );

  async function save({title, notes}: SessionText) {
    const answer = await requestSave({title: title || defaultTitle, notes});
    if ('failure' in answer) {
      return t(`timer.${answer.failure}`);
    }
    close();
    // Back from the session leads to the Timer, not to the Results of an empty board.
    navigation.dispatch(openTab('Timer'));
    navigation.navigate('SessionDetail', answer);
  }

  function discard() {
    dispatch(timerActions.discardSwims(swims.map(({id}) => id)));
    close();
    navigation.dispatch(openTab('Timer'));
  }

  return {
    pending,
    defaultTitle,
    isSet: isSet({swims}),
    includedCount: pending.filter(isIncluded).length,
    anyStoppedTogether: pending.some(({run}) => run.stoppedTogether),
    save,
    discard,
  };
}
