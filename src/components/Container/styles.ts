import {themedStyles} from 'context/palette';

export default themedStyles(colours => ({
  container: {flex: 1, backgroundColor: colours.ground},
}));
