import {memo} from 'react';
import {FlatList, View} from 'react-native';

import DeleteButton from 'components/DeleteButton';
import FormSheet from 'components/FormSheet';
import Notice from 'components/Notice';
import Text from 'components/Text';
import {useTranslator} from 'context/translator';
import {sessionTextInput} from 'domain/session';
import SessionTextFields from 'scenes/shared/SessionTextFields';

import PendingRow from './PendingRow';
import useStyles from './styles';
import {useSaveSheetViewModel} from './useSaveSheetViewModel';

function SaveSheet({onClose}: {onClose(): void}) {
  const styles = useStyles();
  const {t} = useTranslator();
  const model = useSaveSheetViewModel(onClose);
  const {pending} = model;
  return (
    <FormSheet
      title={t('timer.saveSession')}
      schema={sessionTextInput}
      initialValues={{title: model.defaultTitle, notes: ''}}
      onSubmit={model.save}
      onClose={onClose}
      submitTestID="save-confirm"
      actions={
        <DeleteButton
          label={t('session.discardTimes')}
          question={t('session.discardQuestion')}
          consequence={t('session.discardConsequence', {count: pending.length})}
          onDelete={model.discard}
        />
      }>
      <FlatList
        data={pending}
        keyExtractor={({swim}) => swim.id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.head}>
            <SessionTextFields defaultTitle={model.defaultTitle} />
            {model.anyStoppedTogether && (
              <Notice message={t('session.stoppedTogetherNote')} />
            )}
            <Text variant="label" tone="muted">
              {t('session.included', {
                included: model.includedCount,
                total: pending.length,
              })}
            </Text>
          </View>
        }
        renderItem={({item}) => (
          <PendingRow pending={item} showsRepeat={model.isSet} />
        )}
      />
    </FormSheet>
  );
}

export default memo(SaveSheet);
