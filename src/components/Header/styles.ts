import {themedStyles} from 'context/palette';
import {headerBar} from 'theme/layout';
import {TOUCH} from 'theme/tokens';

export default themedStyles(colours => ({
  header: headerBar(colours),
  title: {flex: 1},
  // Both sides are as wide as two buttons, which keeps the title centred.
  side: {width: 2 * TOUCH, flexDirection: 'row', alignItems: 'center'},
  trailing: {justifyContent: 'flex-end'},
}));
