import Tags from 'lucide-react-native/icons/tags';
import {memo} from 'react';
import {View} from 'react-native';

import EmptyState from 'components/EmptyState';
import ListRow from 'components/ListRow';
import {useTranslator} from 'context/translator';
import RecordsScreen from 'scenes/shared/records-screen';
import {groupSolid} from 'theme/groupColour';
import {painted} from 'theme/layout';

import ColourField from './ColourField';
import styles from './styles';
import {useGroupsViewModel} from './useGroupsViewModel';

function Groups() {
  const {t} = useTranslator();
  const {groups, sizeOf, editor, form, remove} = useGroupsViewModel();
  return (
    <RecordsScreen
      topic="groups"
      records={groups}
      editor={editor}
      form={form}
      onDelete={remove}
      whenEmpty={
        <EmptyState
          icon={Tags}
          title={t('groups.empty')}
          message={t('groups.emptyHint')}
        />
      }
      renderRow={group => (
        <ListRow
          title={group.name}
          detail={t('students.total', {count: sizeOf(group)})}
          leading={
            <View
              style={[styles.swatch, painted(groupSolid(group.colorHex))]}
            />
          }
          onPress={() => editor.edit(group)}
        />
      )}>
      <ColourField />
    </RecordsScreen>
  );
}

export default memo(Groups);
