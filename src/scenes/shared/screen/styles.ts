import {StyleSheet} from 'react-native';

import {centred} from 'theme/layout';
import {breakpoints, spacing, TOUCH} from 'theme/tokens';

export default StyleSheet.create({
  logo: {...centred, width: TOUCH + spacing.xxs},
  body: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: breakpoints.expanded,
  },
  footer: {
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
