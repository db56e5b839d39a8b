import {memo} from 'react';
import {View} from 'react-native';

import Text from 'components/Text';
import Touchable from 'components/Touchable';
import {useTranslator} from 'context/translator';
import {charactersThatFit, type Density} from 'scenes/timer/density';
import {layout} from 'theme/layout';

import LaneClock from './LaneClock';
import {latestLaps} from './latestLaps';
import useStyles from './styles';
import {useLaneRowViewModel} from './useLaneRowViewModel';

const LONG_PRESS_MS = 400;

interface Props {
  laneNumber: number;
  density: Density;
  onOpenSetup(): void;
  onOpenLaps(): void;
  onLongPress(): void;
}

/** What a lane shows: who swims what, then the clock over the latest laps. */
function LaneFace({
  laneNumber,
  density,
  onOpenSetup,
  onOpenLaps,
  onLongPress,
}: Props) {
  const styles = useStyles();
  const {t} = useTranslator();
  const model = useLaneRowViewModel(laneNumber, density);
  const {stacked, nameSize, detailSize, numberWidth, clockWidth} = density;
  const {run, laps, status} = model;

  const print = (fontSize: number) =>
    ({
      variant: 'label',
      numberOfLines: 1,
      allowFontScaling: false,
      style: {fontSize, lineHeight: fontSize * 1.2},
    }) as const;
  const draggable = {onLongPress, delayLongPress: LONG_PRESS_MS};
  const repeat = model.repeat !== undefined && (
    <Text {...print(detailSize)} tone="accent">
      {model.repeat}
    </Text>
  );
  const lapCount = `#${laps.length}`;
  const lapRoom =
    charactersThatFit(clockWidth, detailSize) -
    lapCount.length -
    (stacked ? (model.repeat?.length ?? 0) : 0);

  return (
    <View style={styles.face}>
      <Touchable
        {...draggable}
        testID={`lane-${laneNumber}-setup`}
        aria-label={t('timer.setUpLane', {
          lane: laneNumber,
          student: model.fullName,
          discipline: model.discipline,
        })}
        onPress={onOpenSetup}
        style={styles.setup}>
        <View style={[styles.number, styles[status], {width: numberWidth}]}>
          <Text
            variant="title"
            allowFontScaling={false}
            style={[
              status !== 'idle' && styles.numberInk,
              {fontSize: numberWidth * 0.66},
            ]}>
            {laneNumber}
          </Text>
        </View>
        <View style={stacked ? styles.entryAbove : styles.entryBeside}>
          <View style={layout.shrink}>
            <Text
              {...print(nameSize)}
              tone={model.isAssigned ? 'text' : 'muted'}>
              {model.name}
            </Text>
          </View>
          <View>
            <Text {...print(detailSize)} tone="muted">
              {model.discipline}
            </Text>
          </View>
          {!stacked && repeat}
        </View>
      </Touchable>
      <Touchable
        {...draggable}
        testID={`lane-${laneNumber}-laps`}
        accessibilityHint={t('timer.lapsOfLane', {lane: laneNumber})}
        onPress={run ? onOpenLaps : onOpenSetup}
        style={[
          styles.clock,
          stacked && styles.clockBelow,
          {width: clockWidth, height: density.clockHeight},
        ]}>
        <LaneClock
          testID={`lane-${laneNumber}-time`}
          run={run}
          mark={model.mark}
          size={density.digitSize}
        />
        <View style={[styles.laps, {minHeight: detailSize * 1.2}]}>
          {laps.length > 0 && (
            <Text {...print(detailSize)}>
              <Text {...print(detailSize)} tone="warning">
                {lapCount}
              </Text>
              {` ${latestLaps(laps, lapRoom)}`}
            </Text>
          )}
          {stacked && repeat}
        </View>
      </Touchable>
    </View>
  );
}

export default memo(LaneFace);
