import {themedStyles} from 'context/palette';
import {panelRow} from 'theme/layout';
import {spacing} from 'theme/tokens';

export default themedStyles(colours => ({
  row: {...panelRow(colours), gap: spacing.xs},
}));
