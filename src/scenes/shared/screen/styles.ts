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
  footerPart: {flexGrow: 1, flexShrink: 1, minWidth: 240},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
