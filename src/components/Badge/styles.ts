import {StyleSheet} from 'react-native';

import {radius, spacing} from 'theme/tokens';

export default StyleSheet.create({
  badge: {
    justifyContent: 'center',
    minWidth: 30,
    maxWidth: '100%',
    minHeight: 30,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.sm,
    borderWidth: 1,
  },
});
