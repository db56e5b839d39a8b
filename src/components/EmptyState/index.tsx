import type {LucideIcon} from 'lucide-react-native';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';

import Text from 'components/Text';
import {usePalette} from 'context/palette';

import useStyles from './styles';

interface Props {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  children?: ReactNode;
}

function EmptyState({icon: Icon, title, message, children}: Props) {
  const styles = useStyles();
  const colours = usePalette();
  return (
    <View style={styles.state}>
      <View style={styles.halo}>
        <Icon size={32} color={colours.accent} />
      </View>
      <Text variant="heading" centred>
        {title}
      </Text>
      <Text tone="muted" centred style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

export default memo(EmptyState);
