import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import {memo} from 'react';
import {FlatList, View} from 'react-native';

import Button from 'components/Button';
import DeleteButton from 'components/DeleteButton';
import EmptyState from 'components/EmptyState';
import FormSheet from 'components/FormSheet';
import ListRow from 'components/ListRow';
import ScrollBody from 'components/ScrollBody';
import TextField from 'components/TextField';
import {useTranslator} from 'context/translator';
import Screen from 'scenes/shared/screen';
import {groupSolid} from 'theme/groupColour';
import {layout, painted} from 'theme/layout';

import ColourField from './ColourField';
import styles from './styles';
import {useGroupsViewModel} from './useGroupsViewModel';

function Groups() {
  const {t} = useTranslator();
  const {groups, sizeOf, editor, form, remove} = useGroupsViewModel();
  const group = editor.record;
  return (
    <Screen
      title={t('groups.title')}
      footer={
        <Button
          tone="primary"
          icon={Plus}
          label={t('groups.add')}
          onPress={editor.add}
        />
      }>
      <FlatList
        data={groups}
        contentContainerStyle={layout.list}
        ListEmptyComponent={
          <EmptyState
            icon={Tags}
            title={t('groups.empty')}
            message={t('groups.emptyHint')}
          />
        }
        renderItem={({item}) => (
          <ListRow
            title={item.name}
            detail={t('students.total', {count: sizeOf(item)})}
            leading={
              <View
                style={[styles.swatch, painted(groupSolid(item.colorHex))]}
              />
            }
            onPress={() => editor.edit(item)}
          />
        )}
      />
      {editor.isOpen && (
        <FormSheet
          {...form}
          title={t(group ? 'groups.edit' : 'groups.add')}
          onClose={editor.close}
          actions={
            group && (
              <DeleteButton
                label={t('groups.delete')}
                question={t('groups.deleteQuestion')}
                consequence={t('groups.deleteConsequence', {name: group.name})}
                onDelete={() => remove(group)}
              />
            )
          }>
          <ScrollBody>
            <TextField
              name="name"
              label={t('common.name')}
              autoFocus={!group}
            />
            <ColourField />
          </ScrollBody>
        </FormSheet>
      )}
    </Screen>
  );
}

export default memo(Groups);
