import {themedStyles} from 'context/palette';
import {centred, panel} from 'theme/layout';
import {radius, spacing, typography} from 'theme/tokens';

export default themedStyles(colours => ({
  card: {
    ...panel(colours),
    gap: spacing.xs,
    padding: spacing.xs,
    paddingLeft: spacing.sm,
  },
  // The time drops below the name when the two don't fit side by side.
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  entrant: {flexGrow: 1, flexBasis: 120},
  details: {
    gap: spacing.xs,
    paddingTop: spacing.xs,
    marginRight: spacing.xxs,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  split: {...typography.label, minWidth: 70, color: colours.text},
  splitLabel: {...typography.caption, color: colours.accent},
  splitLap: {...typography.caption, color: colours.muted},
  figures: {alignItems: 'flex-end'},
  set: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xxs,
  },
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  podiumColumn: {flex: 1, maxWidth: 180, gap: spacing.xxs},
  step: {
    ...centred,
    borderWidth: 2,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
  },
}));
