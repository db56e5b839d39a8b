import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import useStyles from './styles';

interface Props {
  /** The tab bar already clears the home bar. */
  aboveTabs?: boolean;
  testID?: string;
  children: ReactNode;
}

/** A screen's ground, clear of the system bars and the notch. */
function Container({aboveTabs, testID, children}: Props) {
  const styles = useStyles();
  const {top, right, bottom, left} = useSafeAreaInsets();
  return (
    <View
      testID={testID}
      style={[
        styles.container,
        {paddingTop: top, paddingRight: right, paddingLeft: left},
        !aboveTabs && {paddingBottom: bottom},
      ]}>
      {children}
    </View>
  );
}

export default memo(Container);
