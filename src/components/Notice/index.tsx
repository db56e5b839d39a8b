import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';

import Text from 'components/Text';
import {usePalette} from 'context/palette';

import useStyles from './styles';

function Notice({message, action}: {message: string; action?: ReactNode}) {
  const styles = useStyles();
  const colours = usePalette();
  return (
    <View role="alert" aria-live="polite" style={styles.notice}>
      <TriangleAlert size={20} color={colours.warning} />
      <Text variant="label" tone="warning" style={styles.message}>
        {message}
      </Text>
      {action}
    </View>
  );
}

export default memo(Notice);
