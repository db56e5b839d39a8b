import {memo} from 'react';
import {View} from 'react-native';

import BoardButton from 'components/BoardButton';
import {useTranslator} from 'context/translator';
import {useAppSelector} from 'data/redux/hooks';
import {selectBoard} from 'data/redux/selectors';
import {isRunning} from 'domain/board/lanes';
import {isReady} from 'domain/board/timing';
import {useTaps} from 'scenes/timer/useTaps';
import {layout} from 'theme/layout';

import styles from './styles';

function GeneralButtons({
  sideways,
  height,
}: {
  sideways: boolean;
  height: number;
}) {
  const {t} = useTranslator();
  const taps = useTaps();
  const canStart = useAppSelector(state =>
    selectBoard(state).lanes.some(isReady),
  );
  const canStop = useAppSelector(state =>
    selectBoard(state).lanes.some(isRunning),
  );
  const shared = {
    trigger: 'landing',
    fontSize: height > (sideways ? 56 : 72) ? 26 : 18,
    style: layout.fill,
  } as const;
  return (
    <View
      style={[styles.general, sideways ? styles.generalSideways : {height}]}>
      <BoardButton
        {...shared}
        testID="general-start"
        tone="start"
        label={t('timer.generalStart')}
        disabled={!canStart}
        onTap={taps.generalStart}
      />
      <BoardButton
        {...shared}
        testID="general-stop"
        tone="stop"
        label={t('timer.generalStop')}
        disabled={!canStop}
        onTap={taps.generalStop}
      />
    </View>
  );
}

export default memo(GeneralButtons);
