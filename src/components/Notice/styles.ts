import {themedStyles} from 'context/palette';
import {radius, spacing} from 'theme/tokens';

export default themedStyles(colours => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colours.warningSoft,
  },
  message: {flex: 1, padding: spacing.xs},
}));
