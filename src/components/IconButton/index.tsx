import type {LucideIcon} from 'lucide-react-native';
import {memo} from 'react';

import type {Tone} from 'components/Text';
import Touchable from 'components/Touchable';
import {usePalette} from 'context/palette';

import styles from './styles';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  tone?: Tone;
  disabled?: boolean;
}

function IconButton({
  icon: Icon,
  label,
  onPress,
  tone = 'text',
  disabled,
}: Props) {
  const colours = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled]}>
      <Icon size={22} color={colours[tone]} />
    </Touchable>
  );
}

export default memo(IconButton);
