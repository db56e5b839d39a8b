import {memo} from 'react';
import {View} from 'react-native';

import Text from 'components/Text';
import {usePalette} from 'context/palette';
import {painted} from 'theme/layout';
import type {Solid} from 'theme/palettes';

import styles from './styles';

function Badge({
  label,
  solid,
  testID,
}: {
  label: string;
  solid?: Solid;
  testID?: string;
}) {
  const {solids} = usePalette();
  const paint = solid ?? solids.plain;
  return (
    <View testID={testID} style={[styles.badge, painted(paint)]}>
      <Text variant="label" centred style={{color: paint.ink}}>
        {label}
      </Text>
    </View>
  );
}

export default memo(Badge);
