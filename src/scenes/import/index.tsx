import Unlink from 'lucide-react-native/icons/unlink';
import {memo} from 'react';
import {FlatList, View} from 'react-native';

import Badge from 'components/Badge';
import Button from 'components/Button';
import EmptyState from 'components/EmptyState';
import Text from 'components/Text';
import {useTranslator} from 'context/translator';
import {fullName} from 'domain/roster';
import {MAX_LINK_STUDENTS} from 'features/sharing';
import {dotted} from 'i18n/swimLabels';
import type {ScreenProps} from 'scenes/navigation/routes';
import Screen from 'scenes/shared/screen';
import {layout} from 'theme/layout';

import useStyles from './styles';
import {useImportViewModel} from './useImportViewModel';

function Import({route: {params}}: ScreenProps<'Import'>) {
  const styles = useStyles();
  const {t} = useTranslator();
  const {rows, newCount, confirm, leave} = useImportViewModel(params.students);

  if (params.students === null) {
    return (
      <Screen title={t('sharing.import')}>
        <EmptyState
          icon={Unlink}
          title={t('invalid.link')}
          message={t('sharing.invalidHint', {limit: MAX_LINK_STUDENTS})}>
          <Button label={t('sharing.openStudents')} onPress={leave} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('sharing.import')}
      footer={
        <Button
          testID="import-confirm"
          tone="primary"
          label={t('sharing.importCount', {count: newCount})}
          onPress={confirm}
        />
      }>
      <FlatList
        data={rows}
        contentContainerStyle={layout.list}
        ListHeaderComponent={
          <Text tone="muted">
            {dotted(
              t('sharing.inLink', {count: rows.length}),
              newCount < rows.length &&
                t('sharing.skipped', {count: rows.length - newCount}),
            )}
          </Text>
        }
        renderItem={({item: {shared, isDuplicate}}) => (
          <View style={styles.row} testID="import-row" focusable accessible>
            <View style={layout.fill}>
              <Text variant="strong" tone={isDuplicate ? 'muted' : 'text'}>
                {fullName(shared)}
              </Text>
              <Text variant="caption" tone="muted">
                {dotted(t(`students.${shared.level}`), shared.groupName)}
              </Text>
            </View>
            {isDuplicate && <Badge label={t('sharing.duplicate')} />}
          </View>
        )}
      />
    </Screen>
  );
}

export default memo(Import);
