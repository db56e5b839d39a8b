import {memo, useContext, useMemo, useSyncExternalStore} from 'react';
import {Text} from 'react-native';

import {InViewContext} from 'context/inView';
import {useAppSelector} from 'data/redux/hooks';
import type {Run} from 'domain/board/model';
import {formatTime} from 'domain/time';
import {useTicker} from 'scenes/timer/ticker';

import useStyles from './styles';

const USUAL_LENGTH = formatTime(0).length;

const neverTicks = () => () => {};

interface Props {
  run: Run | null;
  mark: string;
  size: number;
  testID: string;
}

/** The only part of a lane that a tick redraws. */
function LaneClock({run, mark, size, testID}: Props) {
  const styles = useStyles();
  const ticker = useTicker();
  const inView = useContext(InViewContext);
  const inForeground = useAppSelector(state => state.status.inForeground);
  const ticking = inView && inForeground && run?.stopEpochMs === null;
  const elapsedMs = useSyncExternalStore(
    ticking ? ticker.subscribe : neverTicks,
    () => (run ? (run.stopEpochMs ?? ticker.nowMs()) - run.startEpochMs : 0),
  );

  const text = mark + formatTime(elapsedMs);
  const fontSize = (size * USUAL_LENGTH) / text.length;
  const isIdle = run === null;
  const style = useMemo(
    () => [
      styles.digits,
      isIdle && styles.idleDigits,
      {fontSize, lineHeight: size * 1.1},
    ],
    [styles, isIdle, fontSize, size],
  );

  // The digits already fill the room, so the system's text size can't add to them.
  return (
    <Text
      testID={testID}
      allowFontScaling={false}
      numberOfLines={1}
      style={style}>
      {text}
    </Text>
  );
}

export default memo(LaneClock);
