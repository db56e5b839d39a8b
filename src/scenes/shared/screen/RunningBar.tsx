import {useNavigation} from '@react-navigation/native';
import Stopwatch from 'lucide-react-native/icons/timer';
import {memo} from 'react';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';

import Button from 'components/Button';
import {useTranslator} from 'context/translator';
import {useAppSelector} from 'data/redux/hooks';
import {selectRunningLanes} from 'data/redux/selectors';
import {openTab} from 'scenes/navigation/routes';

import styles from './styles';

function RunningBar() {
  const {t} = useTranslator();
  const navigation = useNavigation();
  const running = useAppSelector(selectRunningLanes, shallowEqual);
  if (running.count === 0) {
    return null;
  }
  return (
    <View style={styles.footer}>
      <Button
        testID="running-bar"
        tone="start"
        icon={Stopwatch}
        label={t('timer.running', running)}
        onPress={() => navigation.dispatch(openTab('Timer'))}
      />
    </View>
  );
}

export default memo(RunningBar);
