import type {LucideIcon} from 'lucide-react-native';
import {memo} from 'react';
import {Pressable, View, type StyleProp, type ViewStyle} from 'react-native';

import Text from 'components/Text';
import {usePalette} from 'context/palette';
import {painted} from 'theme/layout';
import type {Palette} from 'theme/palettes';
import {TIGHT_TEXT_SCALE} from 'theme/tokens';

import styles from './styles';
import {useFingers, type OnTap, type Trigger} from './useFingers';

interface Props {
  trigger: Trigger;
  onTap: OnTap;
  tone: keyof Palette['solids'];
  fontSize: number;
  label?: string;
  icon?: LucideIcon;
  spokenLabel?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function BoardButton({
  trigger,
  onTap,
  tone,
  fontSize,
  label,
  icon: Icon,
  spokenLabel,
  disabled = false,
  style,
  testID,
}: Props) {
  const solid = usePalette().solids[disabled ? 'disabled' : tone];
  const {held, handlers} = useFingers(trigger, onTap, disabled);
  return (
    <Pressable
      {...handlers}
      role="button"
      aria-label={spokenLabel}
      android_disableSound
      disabled={disabled}
      testID={testID}
      style={[styles.button, painted(solid), style, held && styles.held]}>
      <View style={styles.face}>
        {Icon && (
          <View>
            <Icon
              size={Math.max(18, fontSize)}
              color={solid.ink}
              strokeWidth={2.6}
            />
          </View>
        )}
        {label !== undefined && (
          <Text
            variant="heading"
            centred
            numberOfLines={2}
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            style={[
              styles.label,
              {color: solid.ink, fontSize, lineHeight: fontSize * 1.25},
            ]}>
            {label}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

export default memo(BoardButton);
