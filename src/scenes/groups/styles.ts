import {StyleSheet} from 'react-native';

import {centred} from 'theme/layout';
import {radius, spacing, TOUCH} from 'theme/tokens';

const SIZE = TOUCH + spacing.xxs;

export default StyleSheet.create({
  swatch: {
    ...centred,
    width: SIZE,
    height: SIZE,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  preset: {flexGrow: 1, flexBasis: '17%'},
  hex: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs},
});
