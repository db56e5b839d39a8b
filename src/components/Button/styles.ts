import {StyleSheet} from 'react-native';

import {centred} from 'theme/layout';
import {radius, spacing, TOUCH} from 'theme/tokens';

export default StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: TOUCH + spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
});
