import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {ScrollView} from 'react-native';
import {useDispatch} from 'react-redux';

import Button from 'components/Button';
import ListRow from 'components/ListRow';
import Sheet from 'components/Sheet';
import Tick from 'components/Tick';
import {useTranslator} from 'context/translator';
import {useAppSelector} from 'data/redux/hooks';
import {selectPool, selectPools} from 'data/redux/selectors';
import {timerActions} from 'data/redux/slices/timer';
import type {Pool} from 'domain/pool';
import {useSwimLabels} from 'scenes/shared/useSwimLabels';
import {layout} from 'theme/layout';

function PoolSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslator();
  const labels = useSwimLabels();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const pools = useAppSelector(selectPools);
  const current = useAppSelector(selectPool);

  function choose(pool: Pool) {
    dispatch(timerActions.setPool(pool));
    onClose();
  }

  function manage() {
    onClose();
    navigation.navigate('Pools');
  }

  return (
    <Sheet
      title={t('pools.pool')}
      onClose={onClose}
      footer={<Button label={t('pools.manage')} onPress={manage} />}>
      <ScrollView
        role="radiogroup"
        aria-label={t('pools.pool')}
        contentContainerStyle={layout.list}>
        {pools.map(pool => (
          <ListRow
            key={pool.id}
            role="radio"
            aria-checked={pool.id === current.id}
            title={pool.name}
            detail={labels.poolSize(pool)}
            trailing={<Tick on={pool.id === current.id} />}
            onPress={() => choose(pool)}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

export default memo(PoolSheet);
