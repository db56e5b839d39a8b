import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import {memo, useState, type ReactNode} from 'react';
import {FlatList, View} from 'react-native';

import Button from 'components/Button';
import ListRow from 'components/ListRow';
import SearchField from 'components/SearchField';
import Sheet from 'components/Sheet';
import Text from 'components/Text';
import Tick from 'components/Tick';
import {useTranslator} from 'context/translator';
import {useAppSelector} from 'data/redux/hooks';
import {selectStudentSearch} from 'data/redux/selectors';
import {fullName} from 'domain/roster';
import StudentForm from 'scenes/shared/student-form';
import {layout} from 'theme/layout';

interface Props {
  title: string;
  chosenId: string | null;
  /** Left off the list, unless already chosen here. */
  takenIds: readonly (string | null)[];
  onChoose(studentId: string | null): void;
  onClose(): void;
  actions?: ReactNode;
  /** Shown above the search, and put away while searching. */
  children?: ReactNode;
}

function StudentPicker({
  chosenId,
  takenIds,
  onChoose,
  onClose,
  children,
  ...sheet
}: Props) {
  const {t} = useTranslator();
  const search = useAppSelector(selectStudentSearch);
  const [query, setQuery] = useState('');
  const [adding, setAdding] = useState(false);
  const found = search(query);
  const chosenFirst = [
    ...found.filter(({id}) => id === chosenId),
    ...found.filter(({id}) => id !== chosenId && !takenIds.includes(id)),
  ];

  function choose(studentId: string | null) {
    onChoose(studentId);
    onClose();
  }

  return (
    <Sheet {...sheet} fullHeight onClose={onClose}>
      <FlatList
        data={chosenFirst}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.list}
        ListHeaderComponent={
          <View style={layout.stack}>
            {query === '' && children}
            <SearchField
              label={t('students.search')}
              value={query}
              onChange={setQuery}
            />
            <View style={layout.wrap}>
              <Button
                icon={UserPlus}
                label={t('students.add')}
                onPress={() => setAdding(true)}
                style={layout.grow}
              />
              {chosenId !== null && (
                <Button
                  icon={UserX}
                  label={t('students.nobody')}
                  onPress={() => choose(null)}
                  style={layout.grow}
                />
              )}
            </View>
          </View>
        }
        ListEmptyComponent={
          <Text tone="muted" centred style={layout.form}>
            {t(query === '' ? 'students.noneFree' : 'students.noMatch')}
          </Text>
        }
        renderItem={({item}) => (
          <ListRow
            role="radio"
            aria-checked={item.id === chosenId}
            title={fullName(item)}
            detail={t(`students.${item.level}`)}
            trailing={<Tick on={item.id === chosenId} />}
            onPress={() => choose(item.id)}
          />
        )}
      />
      {adding && (
        <StudentForm
          typedName={query}
          onSaved={choose}
          onClose={() => setAdding(false)}
        />
      )}
    </Sheet>
  );
}

export default memo(StudentPicker);
