import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import {memo} from 'react';
import {FlatList, View} from 'react-native';

import Button from 'components/Button';
import EmptyState from 'components/EmptyState';
import FilterRow from 'components/FilterRow';
import IconButton from 'components/IconButton';
import SearchField from 'components/SearchField';
import {useTranslator} from 'context/translator';
import {LEVELS} from 'domain/roster';
import Screen from 'scenes/shared/screen';
import SettingsButton from 'scenes/shared/SettingsButton';
import StudentForm from 'scenes/shared/student-form';
import {layout} from 'theme/layout';

import GroupHeading from './GroupHeading';
import PasteLinkSheet from './PasteLinkSheet';
import ShareLinkSheet from './ShareLinkSheet';
import StudentRow from './StudentRow';
import {useStudentsViewModel} from './useStudentsViewModel';

function Students() {
  const {t} = useTranslator();
  const model = useStudentsViewModel();
  const {selection, sheet, openSheet, closeSheet} = model;

  const frame = selection.ids
    ? {
        title: t('sharing.selected', {count: selection.ids.size}),
        leading: (
          <IconButton
            icon={X}
            label={t('common.cancel')}
            onPress={selection.leave}
          />
        ),
        actions: (
          <IconButton
            icon={ListChecks}
            label={t('sharing.selectAll')}
            onPress={model.selectShown}
          />
        ),
        footer: (
          <Button
            tone="primary"
            icon={Share}
            label={t('sharing.share')}
            disabled={selection.ids.size === 0}
            onPress={() => openSheet('share')}
          />
        ),
      }
    : {
        title: t('common.students'),
        actions: (
          <>
            {model.hasStudents && (
              <IconButton
                icon={Share}
                label={t('sharing.selectToShare')}
                onPress={() => selection.add([])}
              />
            )}
            <SettingsButton />
          </>
        ),
        footer: (
          <View style={layout.wrap}>
            <Button
              icon={ClipboardPaste}
              label={t('sharing.pasteLink')}
              onPress={() => openSheet('paste')}
              style={layout.grow}
            />
            <Button
              tone="primary"
              icon={UserPlus}
              label={t('students.add')}
              onPress={() => openSheet('add')}
              style={layout.grow}
            />
          </View>
        ),
      };

  return (
    <Screen {...frame}>
      <FlatList
        data={model.rows}
        extraData={selection.ids}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={layout.list}
        ListHeaderComponent={
          model.hasStudents ? (
            <View style={layout.stack}>
              <SearchField
                label={t('students.search')}
                value={model.query}
                onChange={model.setQuery}
              />
              <FilterRow
                label={t('students.level')}
                allLabel={t('students.allLevels')}
                options={LEVELS.map(value => ({
                  value,
                  label: t(`students.${value}`),
                }))}
                value={model.level}
                onChange={model.setLevel}
              />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={Users}
            title={t(model.hasStudents ? 'students.noMatch' : 'students.empty')}
            message={t(
              model.hasStudents ? 'students.noMatchHint' : 'students.emptyHint',
            )}
          />
        }
        renderItem={({item}) =>
          'student' in item ? (
            <StudentRow
              student={item.student}
              colorHex={item.group?.colorHex}
              selected={selection.ids?.has(item.id)}
              onToggle={selection.toggle}
            />
          ) : (
            <GroupHeading group={item.group} size={item.size} />
          )
        }
      />
      {sheet === 'add' && (
        <StudentForm onSaved={model.clearFilters} onClose={closeSheet} />
      )}
      {sheet === 'paste' && <PasteLinkSheet onClose={closeSheet} />}
      {sheet === 'share' && selection.ids && (
        <ShareLinkSheet
          studentIds={selection.ids}
          onShared={selection.leave}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export default memo(Students);
