import {themedStyles} from 'context/palette';
import {centred} from 'theme/layout';
import {radius, spacing, TOUCH} from 'theme/tokens';

export default themedStyles(colours => ({
  list: {padding: spacing.md},
  head: {gap: spacing.sm, paddingBottom: spacing.xs},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
  include: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH,
  },
  leftOut: {textDecorationLine: 'line-through'},
  toggle: {
    ...centred,
    minWidth: TOUCH + spacing.xxs,
    minHeight: TOUCH,
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
}));
