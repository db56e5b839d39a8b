import type {LucideIcon} from 'lucide-react-native';
import {memo} from 'react';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';

import Text from 'components/Text';
import Touchable from 'components/Touchable';
import {usePalette} from 'context/palette';
import {layout, painted} from 'theme/layout';
import type {Palette} from 'theme/palettes';

import styles from './styles';

interface Props {
  label: string;
  onPress(): void;
  tone?: keyof Palette['solids'];
  icon?: LucideIcon;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function Button({
  label,
  onPress,
  tone = 'plain',
  icon: Icon,
  disabled,
  busy,
  style,
  testID,
}: Props) {
  const solid = usePalette().solids[disabled && !busy ? 'disabled' : tone];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      testID={testID}
      style={[styles.button, painted(solid), style]}>
      {busy ? (
        <ActivityIndicator color={solid.ink} aria-hidden />
      ) : (
        Icon && <Icon size={20} color={solid.ink} />
      )}
      <Text
        variant="strong"
        centred
        style={[layout.shrink, {color: solid.ink}]}>
        {label}
      </Text>
    </Touchable>
  );
}

export default memo(Button);
