import {StyleSheet} from 'react-native';

import {radius, spacing} from 'theme/tokens';

export default StyleSheet.create({
  badge: {
    justifyContent: 'center',
    minWidth: 28,
    maxWidth: '100%',
    minHeight: 28,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
});
