import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';

import Choice from 'components/Choice';
import IconButton from 'components/IconButton';
import Text from 'components/Text';
import {useTranslator} from 'context/translator';
import {allowedDistances} from 'domain/distance';
import {useSwimLabels} from 'scenes/shared/useSwimLabels';
import {layout} from 'theme/layout';

import useStyles from './styles';

const RACE_DISTANCES_M = [50, 100, 200, 400, 800, 1500];

interface Props {
  poolLengthM: number;
  isRelay?: boolean;
  value: number;
  onChange(distanceM: number): void;
  /** Shown beside the stepper. */
  children?: ReactNode;
}

function DistancePicker({
  poolLengthM,
  isRelay,
  value,
  onChange,
  children,
}: Props) {
  const styles = useStyles();
  const {t} = useTranslator();
  const labels = useSwimLabels();
  const allowed = allowedDistances(poolLengthM, isRelay);
  const shorter = allowed.filter(distanceM => distanceM < value).at(-1);
  const longer = allowed.find(distanceM => distanceM > value);
  const shortcuts = RACE_DISTANCES_M.filter(distanceM =>
    allowed.includes(distanceM),
  );
  return (
    <View style={layout.stack}>
      {shortcuts.length > 0 && (
        <Choice
          label={t('swim.distance')}
          options={shortcuts.map(distanceM => ({
            value: distanceM,
            label: String(distanceM),
          }))}
          value={value}
          onChange={onChange}
        />
      )}
      <View style={layout.wrap}>
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            label={t('swim.shorter')}
            disabled={!shorter}
            onPress={() => onChange(shorter ?? value)}
          />
          <Text variant="heading" aria-live="polite">
            {labels.distance(value, isRelay)}
          </Text>
          <IconButton
            icon={Plus}
            label={t('swim.longer')}
            disabled={!longer}
            onPress={() => onChange(longer ?? value)}
          />
        </View>
        {children}
      </View>
    </View>
  );
}

export default memo(DistancePicker);
