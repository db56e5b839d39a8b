import {themedStyles} from 'context/palette';
import {inputBox} from 'theme/layout';
import {spacing} from 'theme/tokens';

export default themedStyles(colours => ({
  input: inputBox(colours),
  multiline: {
    minHeight: 72,
    maxHeight: 140,
    paddingVertical: spacing.sm,
    verticalAlign: 'top',
  },
  invalid: {borderColor: colours.danger},
}));
