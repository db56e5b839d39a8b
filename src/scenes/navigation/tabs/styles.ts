import {themedStyles} from 'context/palette';
import {fonts} from 'theme/tokens';

export default themedStyles(colours => ({
  bar: {backgroundColor: colours.panel, borderColor: colours.line},
  label: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 15,
    marginTop: -2,
    flexShrink: 0,
  },
}));
