import Undo from 'lucide-react-native/icons/undo-2';
import {memo, useRef} from 'react';
import {useDispatch} from 'react-redux';

import BoardButton from 'components/BoardButton';
import {useTranslator} from 'context/translator';
import {useAppSelector} from 'data/redux/hooks';
import {selectBoard} from 'data/redux/selectors';
import {timerActions} from 'data/redux/slices/timer';

import styles, {TOOL_FONT_SIZE} from './styles';

/** Shorter than any two taps a coach means; longer than a wet finger's bounce. */
const BOUNCE_MS = 120;

function UndoButton() {
  const {t} = useTranslator();
  const dispatch = useDispatch();
  const step = useAppSelector(state => selectBoard(state).steps.at(-1));
  const lastTap = useRef(-Infinity);

  function undo(timeStamp: number) {
    if (Math.abs(timeStamp - lastTap.current) >= BOUNCE_MS) {
      lastTap.current = timeStamp;
      dispatch(timerActions.undo());
    }
  }

  return (
    <BoardButton
      testID="undo"
      trigger="lift"
      tone="plain"
      icon={Undo}
      fontSize={TOOL_FONT_SIZE}
      label={
        step
          ? t(`undo.${step.kind}`, {lane: step.laneNumbers.join()})
          : t('undo.nothing')
      }
      disabled={!step}
      onTap={undo}
      style={styles.tool}
    />
  );
}

export default memo(UndoButton);
