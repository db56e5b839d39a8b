import {themedStyles} from 'context/palette';
import {centred} from 'theme/layout';
import {radius, spacing} from 'theme/tokens';

export default themedStyles(colours => ({
  state: {...centred, flexGrow: 1, gap: spacing.sm, padding: spacing.lg},
  halo: {
    padding: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colours.accentSoft,
  },
  message: {maxWidth: 360},
}));
