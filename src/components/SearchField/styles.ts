import {themedStyles} from 'context/palette';
import {inputBox} from 'theme/layout';
import {spacing, TOUCH} from 'theme/tokens';

export default themedStyles(colours => ({
  field: {justifyContent: 'center'},
  input: {...inputBox(colours), paddingHorizontal: TOUCH},
  lens: {position: 'absolute', left: spacing.sm, pointerEvents: 'none'},
  clear: {position: 'absolute', right: 0},
}));
