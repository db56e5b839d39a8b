import X from 'lucide-react-native/icons/x';
import {memo} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import IconButton from 'components/IconButton';
import Notice from 'components/Notice';
import Text from 'components/Text';
import {useTranslator} from 'context/translator';

import useStyles from './styles';
import {useMessagesViewModel} from './useMessagesViewModel';

/** Floats over the header, so that it neither moves nor covers a lane. */
function Messages() {
  const styles = useStyles();
  const {t} = useTranslator();
  const {top, left, right} = useSafeAreaInsets();
  const {toast, warning, dismissWarning} = useMessagesViewModel();
  return (
    <View style={[styles.overlay, {top, left, right}]}>
      {warning !== undefined && (
        <Notice
          message={warning}
          action={
            <IconButton
              icon={X}
              tone="warning"
              label={t('common.close')}
              onPress={dismissWarning}
            />
          }
        />
      )}
      {toast !== null && (
        <View role="status" style={styles.toast}>
          <Text variant="label" centred style={styles.toastText}>
            {toast}
          </Text>
        </View>
      )}
    </View>
  );
}

export default memo(Messages);
