import {StyleSheet} from 'react-native';

import type {Palette, Solid} from './palettes';
import {radius, spacing, TOUCH, typography} from './tokens';

export const layout = StyleSheet.create({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  shrink: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  stack: {gap: spacing.xs},
  sections: {gap: spacing.sm},
  list: {gap: spacing.xs, padding: spacing.sm, flexGrow: 1},
  form: {gap: spacing.md, padding: spacing.md},
});

export const centred = {
  alignItems: 'center',
  justifyContent: 'center',
} as const;

export const panel = (colours: Palette) => ({
  backgroundColor: colours.panel,
  borderColor: colours.line,
  borderWidth: 1,
  borderRadius: radius.lg,
});

export const panelRow = (colours: Palette) =>
  ({
    ...panel(colours),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH + spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
  }) as const;

export const headerBar = (colours: Palette) =>
  ({
    ...panel(colours),
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH + 2,
    marginTop: spacing.xxs,
    marginHorizontal: spacing.xs,
    borderColor: colours.glow,
    boxShadow: `0 1px 12px ${colours.glow}`,
  }) as const;

export const inputBox = (colours: Palette) => ({
  ...typography.body,
  minHeight: TOUCH + spacing.xxs,
  paddingHorizontal: spacing.sm,
  color: colours.text,
  backgroundColor: colours.panel,
  borderColor: colours.outline,
  borderWidth: 1,
  borderRadius: radius.md,
});

export const painted = ({fill, rim}: Solid) => ({
  backgroundColor: fill,
  borderColor: rim,
});
