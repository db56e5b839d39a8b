import {useNavigation} from '@react-navigation/native';
import Stopwatch from 'lucide-react-native/icons/timer';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';

import Button from 'components/Button';
import {useTranslator} from 'context/translator';
import {useAppSelector} from 'data/redux/hooks';
import {selectRunningLanes} from 'data/redux/selectors';
import {openTab} from 'scenes/navigation/routes';

import styles from './styles';

/** A screen's main action and the way back to running lanes, side by side where they fit. */
function Footer({children}: {children: ReactNode}) {
  const {t} = useTranslator();
  const navigation = useNavigation();
  const running = useAppSelector(selectRunningLanes, shallowEqual);
  if (!children && running.count === 0) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {children && <View style={styles.footerPart}>{children}</View>}
      {running.count > 0 && (
        <Button
          style={styles.footerPart}
          testID="running-bar"
          tone="start"
          icon={Stopwatch}
          label={t('timer.running', running)}
          onPress={() => navigation.dispatch(openTab('Timer'))}
        />
      )}
    </View>
  );
}

export default memo(Footer);
