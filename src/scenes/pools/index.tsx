import Ladder from 'lucide-react-native/icons/waves-ladder';
import {memo} from 'react';

import Badge from 'components/Badge';
import ChoiceField from 'components/ChoiceField';
import ListRow from 'components/ListRow';
import Text from 'components/Text';
import TextField from 'components/TextField';
import {usePalette} from 'context/palette';
import {useTranslator} from 'context/translator';
import RecordsScreen from 'scenes/shared/records-screen';
import {useSwimLabels} from 'scenes/shared/useSwimLabels';

import {usePoolsViewModel} from './usePoolsViewModel';

const STANDARD_LENGTHS_M = [25, 50];

function Pools() {
  const {t} = useTranslator();
  const colours = usePalette();
  const labels = useSwimLabels();
  const {pools, currentId, editor, open, form, undeletableBecause, remove} =
    usePoolsViewModel();
  return (
    <RecordsScreen
      topic="pools"
      records={pools}
      editor={editor}
      form={form}
      onDelete={undeletableBecause ? undefined : remove}
      renderRow={pool => (
        <ListRow
          title={pool.name}
          detail={labels.poolSize(pool)}
          leading={<Ladder size={24} color={colours.accent} />}
          trailing={
            pool.id === currentId ? (
              <Badge label={t('pools.inUse')} />
            ) : undefined
          }
          onPress={() => open(pool)}
        />
      )}>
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
      {editor.record && undeletableBecause && (
        <Text variant="caption" tone="muted">
          {t(undeletableBecause)}
        </Text>
      )}
    </RecordsScreen>
  );
}

export default memo(Pools);
