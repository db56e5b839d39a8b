import {StyleSheet} from 'react-native';

import {centred} from 'theme/layout';
import {radius, spacing, TOUCH} from 'theme/tokens';

export default StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs},
  chip: {
    ...centred,
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.xs,
    minWidth: TOUCH,
    maxWidth: '100%',
    minHeight: TOUCH,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  dot: {width: 14, height: 14, borderRadius: radius.pill, borderWidth: 1},
});
