import {memo} from 'react';
import {View} from 'react-native';

import Text from 'components/Text';
import type {Stroke} from 'domain/session';
import type {Split} from 'domain/splits';
import {formatTime} from 'domain/time';
import {useSwimLabels} from 'scenes/shared/useSwimLabels';
import {layout} from 'theme/layout';

import useStyles from './styles';

function RelayLegs({splits, style}: {splits: Split[]; style: Stroke}) {
  const styles = useStyles();
  const labels = useSwimLabels();
  return (
    <View style={styles.details}>
      {splits.map(({number, swimmerId, lapMs, cumulativeMs}) => (
        <View key={number} style={layout.row} testID="leg">
          <View style={layout.fill}>
            <Text variant="label">{labels.student(swimmerId)}</Text>
            <Text variant="caption" tone="muted">
              {labels.leg(style, number - 1)}
            </Text>
          </View>
          <View style={styles.figures}>
            <Text variant="label">{formatTime(lapMs)}</Text>
            <Text variant="caption" tone="muted">
              {formatTime(cumulativeMs)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

export default memo(RelayLegs);
