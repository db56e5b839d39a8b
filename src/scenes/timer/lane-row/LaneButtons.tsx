import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {memo} from 'react';

import BoardButton from 'components/BoardButton';
import {useTranslator} from 'context/translator';
import {useAppSelector} from 'data/redux/hooks';
import {selectLaneStatus} from 'data/redux/selectors';
import {fontSizeToFit, type Density} from 'scenes/timer/density';
import {useTaps} from 'scenes/timer/useTaps';

interface Props {
  laneNumber: number;
  density: Density;
}

/** Two buttons that never move: Stop turns into Reset, and Start into Lap. */
function LaneButtons({laneNumber, density}: Props) {
  const {t} = useTranslator();
  const taps = useTaps();
  const status = useAppSelector(state => selectLaneStatus(state, laneNumber));
  const {stopWidth, lapWidth, buttonGap, rowHeight, scrolls} = density;
  const small = status === 'stopped' ? 'reset' : 'stop';
  const large = status === 'idle' ? 'start' : 'lap';

  const propsFor = (tap: typeof small | typeof large, width: number) =>
    ({
      testID: `lane-${laneNumber}-${tap}`,
      trigger: scrolls ? 'lift' : 'landing',
      tone: tap === 'reset' ? 'plain' : tap,
      spokenLabel: t('timer.inLane', {
        action: t(`timer.${tap}`),
        lane: laneNumber,
      }),
      onTap: (timeStamp: number) => taps.inLane(laneNumber, tap, timeStamp),
      ...(tap === 'reset'
        ? {icon: RotateCcw, fontSize: Math.min(width, rowHeight) * 0.4}
        : {
            label: t(`timer.${tap}`),
            fontSize: Math.min(
              fontSizeToFit(t(`timer.${tap}`), width),
              rowHeight * 0.4,
            ),
          }),
    }) as const;

  return (
    <>
      <BoardButton
        {...propsFor(small, stopWidth)}
        disabled={status === 'idle'}
        style={{width: stopWidth}}
      />
      <BoardButton
        {...propsFor(large, lapWidth)}
        disabled={status === 'stopped'}
        style={{width: lapWidth, marginLeft: buttonGap}}
      />
    </>
  );
}

export default memo(LaneButtons);
