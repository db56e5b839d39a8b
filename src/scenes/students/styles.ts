import {StyleSheet} from 'react-native';

import {radius, spacing} from 'theme/tokens';

export default StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
  stripe: {alignSelf: 'stretch', width: 6, borderRadius: radius.pill},
});
