import {memo} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';

import type {typography} from 'theme/tokens';

import useStyles from './styles';

export type Tone = 'text' | 'muted' | 'accent' | 'good' | 'warning' | 'danger';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  centred?: boolean;
}

function Text({
  variant = 'body',
  tone = 'text',
  centred,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  return (
    <NativeText
      {...rest}
      style={[styles[variant], styles[tone], centred && styles.centred, style]}
    />
  );
}

export default memo(Text);
