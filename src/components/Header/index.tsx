import {memo, type ReactNode} from 'react';
import {View} from 'react-native';

import Text from 'components/Text';
import {TIGHT_TEXT_SCALE} from 'theme/tokens';

import useStyles from './styles';

interface Props {
  title: string;
  leading: ReactNode;
  trailing?: ReactNode;
}

function Header({title, leading, trailing}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.side}>{leading}</View>
      <Text
        role="heading"
        variant="heading"
        centred
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

export default memo(Header);
