import {themedStyles} from 'context/palette';
import {panel} from 'theme/layout';
import {breakpoints, radius, spacing} from 'theme/tokens';

export default themedStyles(colours => ({
  // Reversed, so that the sheet comes before the space above it in focus order.
  stage: {
    flex: 1,
    flexDirection: 'column-reverse',
    backgroundColor: colours.scrim,
  },
  outside: {minHeight: spacing.md},
  sheet: {
    ...panel(colours),
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: breakpoints.medium,
    borderRadius: 0,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xxs,
  },
  footer: {
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
}));
