import ChartLine from 'lucide-react-native/icons/chart-line';
import Pencil from 'lucide-react-native/icons/pencil';
import {memo} from 'react';
import {FlatList, View} from 'react-native';

import Badge from 'components/Badge';
import DeleteButton from 'components/DeleteButton';
import EmptyState from 'components/EmptyState';
import FilterRow from 'components/FilterRow';
import IconButton from 'components/IconButton';
import Loading from 'components/Loading';
import Text from 'components/Text';
import {useTranslator} from 'context/translator';
import {fullName} from 'domain/roster';
import type {ScreenProps} from 'scenes/navigation/routes';
import GroupBadge from 'scenes/shared/GroupBadge';
import Screen from 'scenes/shared/screen';
import StudentForm from 'scenes/shared/student-form';
import {layout} from 'theme/layout';

import Bests from './Bests';
import PastSwimRow from './PastSwimRow';
import {useProfileViewModel} from './useProfileViewModel';

function Profile({route}: ScreenProps<'Profile'>) {
  const {t} = useTranslator();
  const model = useProfileViewModel(route.params.studentId);
  const {student, swims} = model;
  if (!student) {
    return null;
  }
  return (
    <Screen
      testID="profile"
      title={t('swim.student')}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('students.edit')}
            onPress={() => model.setEditing(true)}
          />
          <DeleteButton
            label={t('students.delete')}
            question={t('students.deleteQuestion')}
            consequence={t('students.deleteConsequence', {
              name: fullName(student),
            })}
            onDelete={model.remove}
          />
        </>
      }>
      <FlatList
        data={swims}
        keyExtractor={({swim}) => swim.id}
        initialNumToRender={5}
        contentContainerStyle={layout.list}
        ListHeaderComponent={
          <View style={layout.sections}>
            <Text variant="title">{fullName(student)}</Text>
            <View style={layout.wrap}>
              <Badge label={t(`students.${student.level}`)} />
              <GroupBadge group={model.group} />
            </View>
            {model.poolLengths.length > 1 && (
              <FilterRow
                label={t('pools.length')}
                allLabel={t('history.allPools')}
                options={model.poolLengths.map(value => ({
                  value,
                  label: t('profile.poolOfLength', {lengthM: value}),
                }))}
                value={model.poolLength}
                onChange={model.setPoolLength}
              />
            )}
            <Bests swims={swims} />
            {swims.length > 0 && (
              <Text role="heading" variant="heading">
                {t('swim.swims', {count: swims.length})}
              </Text>
            )}
          </View>
        }
        ListEmptyComponent={
          model.loaded ? (
            <EmptyState
              icon={ChartLine}
              title={t('profile.noSwims')}
              message={t('profile.noSwimsHint')}
            />
          ) : (
            <Loading />
          )
        }
        renderItem={({item}) => (
          <PastSwimRow {...item} studentId={student.id} />
        )}
      />
      {model.editing && (
        <StudentForm
          student={student}
          onClose={() => model.setEditing(false)}
        />
      )}
    </Screen>
  );
}

export default memo(Profile);
