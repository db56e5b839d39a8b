import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import {memo} from 'react';
import {View} from 'react-native';

import Text from 'components/Text';
import Touchable from 'components/Touchable';
import {usePalette} from 'context/palette';
import {useTranslator} from 'context/translator';
import {SESSION_TYPES} from 'domain/session';
import SettingsButton from 'scenes/shared/SettingsButton';
import {useSwimLabels} from 'scenes/shared/useSwimLabels';
import {layout} from 'theme/layout';
import {TIGHT_TEXT_SCALE} from 'theme/tokens';

import PoolSheet from './PoolSheet';
import useStyles from './styles';
import {useTopBarViewModel} from './useTopBarViewModel';

const ONE_LINE = {numberOfLines: 1, maxFontSizeMultiplier: TIGHT_TEXT_SCALE};

function TopBar() {
  const styles = useStyles();
  const colours = usePalette();
  const {t} = useTranslator();
  const labels = useSwimLabels();
  const model = useTopBarViewModel();
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('timer.choosePool', {pool: labels.pool(model.pool)})}
        onPress={model.openPools}
        style={styles.pool}>
        <View style={layout.shrink}>
          <Text {...ONE_LINE} variant="label">
            {model.pool.name}
          </Text>
          <View style={styles.poolLength}>
            <Text {...ONE_LINE} variant="caption" tone="muted">
              {labels.distance(model.pool.lengthM)}
            </Text>
            <ChevronDown size={16} color={colours.muted} />
          </View>
        </View>
      </Touchable>
      <View
        role="radiogroup"
        aria-label={t('timer.sessionType')}
        style={styles.types}>
        {SESSION_TYPES.map(type => (
          <Touchable
            key={type}
            role="radio"
            aria-checked={type === model.type}
            onPress={() => model.chooseType(type)}
            style={styles.type}>
            <View
              style={[
                styles.typeFace,
                type === model.type && styles.chosenFace,
              ]}>
              {type === 'competition' && model.competitionLocked && (
                <Lock size={13} color={colours.muted} />
              )}
              <Text
                {...ONE_LINE}
                variant="label"
                tone={type === model.type ? 'accent' : 'muted'}
                style={styles.typeLabel}>
                {t(`timer.${type}`)}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
      <SettingsButton />
      {model.choosingPool && <PoolSheet onClose={model.closePools} />}
    </View>
  );
}

export default memo(TopBar);
