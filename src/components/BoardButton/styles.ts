import {StyleSheet} from 'react-native';

import {centred} from 'theme/layout';
import {radius, spacing, TOUCH} from 'theme/tokens';

export default StyleSheet.create({
  button: {
    justifyContent: 'center',
    minWidth: TOUCH,
    minHeight: TOUCH,
    borderRadius: radius.md,
    borderWidth: 2,
  },
  // The face changes under the finger, so it must not be the touch's target.
  face: {
    ...centred,
    flexDirection: 'row',
    gap: spacing.xxs,
    pointerEvents: 'none',
  },
  label: {flexShrink: 1, userSelect: 'none'},
  held: {opacity: 0.6},
});
