import {themedStyles} from 'context/palette';
import {radius} from 'theme/tokens';

export default themedStyles(colours => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colours.outline,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: colours.accent},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colours.panel,
  },
}));
