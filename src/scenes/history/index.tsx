import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {memo} from 'react';
import {FlatList, View} from 'react-native';

import Button from 'components/Button';
import EmptyState from 'components/EmptyState';
import FilterRow from 'components/FilterRow';
import Loading from 'components/Loading';
import {useTranslator} from 'context/translator';
import {SESSION_TYPES} from 'domain/session';
import Screen from 'scenes/shared/screen';
import SettingsButton from 'scenes/shared/SettingsButton';
import {layout} from 'theme/layout';

import SessionRow from './SessionRow';
import {useHistoryViewModel} from './useHistoryViewModel';

function History() {
  const {t} = useTranslator();
  const model = useHistoryViewModel();

  const whenEmpty = model.hasSessions ? (
    <EmptyState
      icon={ClipboardList}
      title={t('history.noMatch')}
      message={t('history.noMatchHint')}
    />
  ) : (
    <EmptyState
      icon={ClipboardList}
      title={t('history.empty')}
      message={t('history.emptyHint')}>
      <Button
        tone="primary"
        label={t('history.openTimer')}
        onPress={model.openTimer}
      />
    </EmptyState>
  );

  const filters = (
    <View style={layout.stack}>
      <FilterRow
        label={t('timer.sessionType')}
        allLabel={t('history.allTypes')}
        options={SESSION_TYPES.map(value => ({
          value,
          label: t(`swim.${value}`),
        }))}
        value={model.type}
        onChange={model.setType}
      />
      {model.poolOptions.length > 1 && (
        <FilterRow
          label={t('pools.pool')}
          allLabel={t('history.allPools')}
          options={model.poolOptions}
          value={model.poolId}
          onChange={model.setPoolId}
        />
      )}
    </View>
  );

  return (
    <Screen title={t('common.history')} actions={<SettingsButton />}>
      <FlatList
        data={model.sessions}
        contentContainerStyle={layout.list}
        ListHeaderComponent={model.hasSessions ? filters : null}
        ListEmptyComponent={model.loaded ? whenEmpty : null}
        ListFooterComponent={model.loaded ? null : <Loading />}
        renderItem={({item}) => <SessionRow session={item} />}
      />
    </Screen>
  );
}

export default memo(History);
