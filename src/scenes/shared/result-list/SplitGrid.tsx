import {memo} from 'react';
import {Text, View} from 'react-native';

import type {Split} from 'domain/splits';
import {formatTime} from 'domain/time';
import {useSwimLabels} from 'scenes/shared/useSwimLabels';

import useStyles from './styles';

/** One native view a split, as a session can show hundreds. */
function SplitGrid({splits}: {splits: Split[]}) {
  const styles = useStyles();
  const labels = useSwimLabels();
  return (
    <View style={[styles.details, styles.grid]}>
      {splits.map(split => (
        <Text key={split.number} style={styles.split} testID="split">
          <Text style={styles.splitLabel}>{labels.split(split)}</Text>
          {`\n${formatTime(split.cumulativeMs)}\n`}
          <Text style={styles.splitLap}>{formatTime(split.lapMs)}</Text>
        </Text>
      ))}
    </View>
  );
}

export default memo(SplitGrid);
