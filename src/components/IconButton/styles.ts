import {StyleSheet} from 'react-native';

import {centred} from 'theme/layout';
import {TOUCH} from 'theme/tokens';

export default StyleSheet.create({
  button: {...centred, width: TOUCH, height: TOUCH},
  disabled: {opacity: 0.3},
});
