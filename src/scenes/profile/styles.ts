import {themedStyles} from 'context/palette';
import {panel} from 'theme/layout';
import {spacing} from 'theme/tokens';

export default themedStyles(colours => ({
  table: {...panel(colours), overflow: 'hidden'},
  ruled: {borderTopWidth: 1, borderColor: colours.line},
  best: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  chosen: {backgroundColor: colours.accentSoft},
}));
