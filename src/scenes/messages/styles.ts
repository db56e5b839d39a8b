import {themedStyles} from 'context/palette';
import {radius, spacing, TOUCH} from 'theme/tokens';

export default themedStyles(colours => ({
  overlay: {
    position: 'absolute',
    gap: spacing.xxs,
    marginTop: spacing.xxs,
    marginHorizontal: spacing.xs,
    pointerEvents: 'box-none',
  },
  toast: {
    justifyContent: 'center',
    minHeight: TOUCH + 2,
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colours.text,
    pointerEvents: 'none',
  },
  toastText: {color: colours.panel},
}));
