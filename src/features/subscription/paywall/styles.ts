import {StyleSheet} from 'react-native';

import {spacing} from 'theme/tokens';

export default StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  purchase: {flexGrow: 3},
});
