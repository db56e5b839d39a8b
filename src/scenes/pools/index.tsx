import Plus from 'lucide-react-native/icons/plus';
import Ladder from 'lucide-react-native/icons/waves-ladder';
import {memo} from 'react';
import {FlatList} from 'react-native';

import Badge from 'components/Badge';
import Button from 'components/Button';
import ChoiceField from 'components/ChoiceField';
import DeleteButton from 'components/DeleteButton';
import FormSheet from 'components/FormSheet';
import ListRow from 'components/ListRow';
import ScrollBody from 'components/ScrollBody';
import Text from 'components/Text';
import TextField from 'components/TextField';
import {usePalette} from 'context/palette';
import {useTranslator} from 'context/translator';
import Screen from 'scenes/shared/screen';
import {useSwimLabels} from 'scenes/shared/useSwimLabels';
import {layout} from 'theme/layout';

import {usePoolsViewModel} from './usePoolsViewModel';

const STANDARD_LENGTHS_M = [25, 50];

function Pools() {
  const {t} = useTranslator();
  const colours = usePalette();
  const labels = useSwimLabels();
  const {pools, currentId, editor, open, form, undeletableBecause, remove} =
    usePoolsViewModel();
  const pool = editor.record;
  return (
    <Screen
      title={t('pools.title')}
      footer={
        <Button
          tone="primary"
          icon={Plus}
          label={t('pools.add')}
          onPress={editor.add}
        />
      }>
      <FlatList
        data={pools}
        contentContainerStyle={layout.list}
        renderItem={({item}) => (
          <ListRow
            title={item.name}
            detail={labels.poolSize(item)}
            leading={<Ladder size={24} color={colours.accent} />}
            trailing={
              item.id === currentId ? (
                <Badge label={t('pools.inUse')} />
              ) : undefined
            }
            onPress={() => open(item)}
          />
        )}
      />
      {editor.isOpen && (
        <FormSheet
          {...form}
          title={t(pool ? 'pools.edit' : 'pools.add')}
          onClose={editor.close}
          actions={
            pool &&
            !undeletableBecause && (
              <DeleteButton
                label={t('pools.delete')}
                question={t('pools.deleteQuestion')}
                consequence={t('pools.deleteConsequence', {name: pool.name})}
                onDelete={() => remove(pool)}
              />
            )
          }>
          <ScrollBody>
            <TextField name="name" label={t('common.name')} autoFocus={!pool} />
            <ChoiceField
              name="lengthM"
              label={t('pools.length')}
              options={STANDARD_LENGTHS_M.map(lengthM => ({
                value: String(lengthM),
                label: labels.distance(lengthM),
              }))}
            />
            <TextField
              name="lengthM"
              label={t('pools.customLength')}
              inputMode="numeric"
              selectTextOnFocus
            />
            <TextField
              name="laneCount"
              label={t('pools.laneCount')}
              inputMode="numeric"
              selectTextOnFocus
            />
            {pool && undeletableBecause && (
              <Text variant="caption" tone="muted">
                {t(undeletableBecause)}
              </Text>
            )}
          </ScrollBody>
        </FormSheet>
      )}
    </Screen>
  );
}

export default memo(Pools);
