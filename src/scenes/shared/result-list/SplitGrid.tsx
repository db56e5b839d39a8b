import {memo} from 'react';
import {View} from 'react-native';

import Text from 'components/Text';
import type {Split} from 'domain/splits';
import {formatTime} from 'domain/time';
import {useSwimLabels} from 'scenes/shared/useSwimLabels';

import useStyles from './styles';

function SplitGrid({splits}: {splits: Split[]}) {
  const styles = useStyles();
  const labels = useSwimLabels();
  return (
    <View style={[styles.details, styles.grid]}>
      {splits.map(split => (
        <View key={split.number} style={styles.split} testID="split">
          <Text variant="caption" tone="accent">
            {labels.split(split)}
          </Text>
          <Text variant="label">{formatTime(split.cumulativeMs)}</Text>
          <Text variant="caption" tone="muted">
            {formatTime(split.lapMs)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export default memo(SplitGrid);
