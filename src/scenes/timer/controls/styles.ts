import {StyleSheet} from 'react-native';

import {spacing} from 'theme/tokens';

export const TOOL_FONT_SIZE = 12;

export default StyleSheet.create({
  general: {flexDirection: 'row', gap: spacing.sm},
  generalSideways: {flex: 1, flexDirection: 'column'},
  tools: {flexDirection: 'row', gap: spacing.xxs},
  toolsSideways: {flexDirection: 'column'},
  sessionTools: {width: '44%'},
  results: {paddingHorizontal: spacing.xs},
  tool: {flex: 1, paddingHorizontal: spacing.xxs},
});
