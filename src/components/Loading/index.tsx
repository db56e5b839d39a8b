import {memo} from 'react';
import {ActivityIndicator} from 'react-native';

import {usePalette} from 'context/palette';
import {useTranslator} from 'context/translator';
import {layout} from 'theme/layout';

function Loading() {
  const {t} = useTranslator();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={usePalette().accent}
      style={layout.form}
    />
  );
}

export default memo(Loading);
