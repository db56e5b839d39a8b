import {memo} from 'react';
import {View} from 'react-native';

import Text from 'components/Text';
import {useTranslator} from 'context/translator';
import type {PodiumStep} from 'domain/ranking';
import {useSwimLabels} from 'scenes/shared/useSwimLabels';
import {painted} from 'theme/layout';
import {MEDALS} from 'theme/palettes';

import useStyles from './styles';

const STEP_HEIGHT = {1: 76, 2: 58, 3: 44};

function Podium({steps}: {steps: readonly PodiumStep[]}) {
  const styles = useStyles();
  const {t} = useTranslator();
  const labels = useSwimLabels();
  return (
    <View style={styles.podium}>
      {steps.map(({place, swims}) => (
        <View
          key={place}
          style={styles.podiumColumn}
          testID={`podium-${place}`}>
          {swims.map(swim => (
            <View key={swim.id}>
              <Text variant="label" centred>
                {swim.studentId
                  ? labels.entrant(swim)
                  : t('swim.lane', {lane: swim.laneNumber})}
              </Text>
              <Text variant="caption" tone="muted" centred>
                {labels.finalTime(swim)}
              </Text>
            </View>
          ))}
          <View
            style={[
              styles.step,
              painted(MEDALS[place]),
              {minHeight: STEP_HEIGHT[place]},
            ]}>
            <Text variant="title" style={{color: MEDALS[place].ink}}>
              {place}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

export default memo(Podium);
