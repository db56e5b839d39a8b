import {memo} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import styles from './styles';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A button with no look of its own, which dims while pressed. */
function Touchable({style, ...rest}: Props) {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({pressed}) => [style, pressed && styles.pressed]}
    />
  );
}

export default memo(Touchable);
