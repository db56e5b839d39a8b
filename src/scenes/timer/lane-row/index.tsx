import EyeOff from 'lucide-react-native/icons/eye-off';
import {memo} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {useReorderableDrag} from 'react-native-reorderable-list';

import {usePalette} from 'context/palette';
import type {Density} from 'scenes/timer/density';

import LaneButtons from './LaneButtons';
import LaneFace from './LaneFace';
import useStyles from './styles';
import {useSwipeToHide} from './useSwipeToHide';

export interface LaneOpeners {
  onOpenSetup(laneNumber: number): void;
  onOpenLaps(laneNumber: number): void;
}

interface Props extends LaneOpeners {
  laneNumber: number;
  density: Density;
}

function LaneRow({laneNumber, density, onOpenSetup, onOpenLaps}: Props) {
  const styles = useStyles();
  const colours = usePalette();
  const lift = useReorderableDrag();
  const {gesture, slide, reveal, unlessSwiped} = useSwipeToHide(
    laneNumber,
    density.buttonsFrom,
  );

  return (
    <GestureDetector
      gesture={gesture}
      touchAction={density.scrolls ? 'pan-y' : 'none'}>
      <View collapsable={false} style={[styles.slot, {height: density.pitch}]}>
        <Animated.View style={[styles.behind, reveal]}>
          <EyeOff size={24} color={colours.muted} />
        </Animated.View>
        <Animated.View
          testID={`lane-${laneNumber}`}
          style={[styles.row, {height: density.rowHeight}, slide]}>
          <LaneFace
            laneNumber={laneNumber}
            density={density}
            onOpenSetup={unlessSwiped(() => onOpenSetup(laneNumber))}
            onOpenLaps={unlessSwiped(() => onOpenLaps(laneNumber))}
            onLongPress={unlessSwiped(lift)}
          />
          <LaneButtons
            laneNumber={laneNumber}

            density={density}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

export default memo(LaneRow);
