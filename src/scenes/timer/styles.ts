import {StyleSheet} from 'react-native';

import {spacing} from 'theme/tokens';

export default StyleSheet.create({
  deck: {
    flex: 1,
    gap: spacing.xxs,
    marginVertical: spacing.xxs,
    marginHorizontal: spacing.xs,
  },
  sideways: {flexDirection: 'row', gap: spacing.md},
  side: {width: '28%', gap: spacing.xs},
});
