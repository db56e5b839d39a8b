import {themedStyles} from 'context/palette';
import {headerBar} from 'theme/layout';
import {radius, spacing, TOUCH} from 'theme/tokens';

export default themedStyles(colours => ({
  bar: headerBar(colours),
  pool: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH,
    paddingLeft: spacing.sm,
  },
  poolLength: {flexDirection: 'row', alignItems: 'center', gap: 2},
  types: {flexDirection: 'row'},
  type: {justifyContent: 'center', minHeight: TOUCH},
  typeFace: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colours.panel,
  },
  chosenFace: {
    backgroundColor: colours.accentSoft,
    borderColor: colours.accent,
  },
  typeLabel: {fontSize: 13},
}));
