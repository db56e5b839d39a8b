import {themedStyles} from 'context/palette';
import {typography} from 'theme/tokens';

export default themedStyles(colours => ({
  ...typography,
  text: {color: colours.text},
  muted: {color: colours.muted},
  accent: {color: colours.accent},
  good: {color: colours.good},
  warning: {color: colours.warning},
  danger: {color: colours.danger},
  centred: {textAlign: 'center'},
}));
