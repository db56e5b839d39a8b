import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import {memo} from 'react';
import {FlatList, View} from 'react-native';

import Badge from 'components/Badge';
import Button from 'components/Button';
import EmptyState from 'components/EmptyState';
import IconButton from 'components/IconButton';
import Sheet from 'components/Sheet';
import Text from 'components/Text';
import {useTranslator} from 'context/translator';
import {formatShortTime, formatTime} from 'domain/time';
import {layout} from 'theme/layout';

import useStyles from './styles';
import {useLapsSheetViewModel} from './useLapsSheetViewModel';

function LapsSheet({
  laneNumber,
  onClose,
}: {
  laneNumber: number;
  onClose(): void;
}) {
  const styles = useStyles();
  const {t} = useTranslator();
  const {rows, mark, remove, endAt} = useLapsSheetViewModel(
    laneNumber,
    onClose,
  );
  return (
    <Sheet title={t('timer.lapsOfLane', {lane: laneNumber})} onClose={onClose}>
      <FlatList
        data={rows}
        keyExtractor={({lapEpochMs}) => String(lapEpochMs)}
        contentContainerStyle={layout.list}
        ListEmptyComponent={
          <EmptyState
            icon={Flag}
            title={t('timer.noLaps')}
            message={t('timer.noLapsHint')}
          />
        }
        renderItem={({item: {number, cumulativeMs, lapMs, lapEpochMs}}) => (
          <View style={styles.row} testID={`split-${number}`}>
            <Badge label={String(number)} />
            <View style={layout.fill}>
              <Text variant="heading">{formatShortTime(lapMs)}</Text>
              <Text variant="caption" tone="muted">
                {mark + formatTime(cumulativeMs)}
              </Text>
            </View>
            {lapEpochMs === undefined ? (
              <Text variant="label" tone="muted">
                {t('timer.finish')}
              </Text>
            ) : (
              <>
                <Button
                  label={t('timer.endHere')}
                  onPress={() => endAt(lapEpochMs)}
                />
                <IconButton
                  icon={Trash}
                  tone="danger"
                  label={t('timer.removeSplit', {number})}
                  onPress={() => remove(lapEpochMs)}
                />
              </>
            )}
          </View>
        )}
      />
    </Sheet>
  );
}

export default memo(LapsSheet);
