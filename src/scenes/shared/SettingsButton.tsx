import {useNavigation} from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import {memo} from 'react';

import IconButton from 'components/IconButton';
import {useTranslator} from 'context/translator';

function SettingsButton() {
  const {t} = useTranslator();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Settings}
      label={t('common.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

export default memo(SettingsButton);
