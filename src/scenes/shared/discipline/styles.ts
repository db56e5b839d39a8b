import {themedStyles} from 'context/palette';
import {radius} from 'theme/tokens';

export default themedStyles(colours => ({
  stepper: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 2,
    borderRadius: radius.md,
    backgroundColor: colours.raised,
  },
}));
