import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useDispatch} from 'react-redux';

import {useAppSelector, useToast} from 'data/redux/hooks';
import {selectGroups, selectStudents} from 'data/redux/selectors';
import {rosterActions} from 'data/redux/slices/roster';
import {MAX_GROUPS, MAX_STUDENTS} from 'domain/roster';
import {planImport, type SharedStudent} from 'features/sharing';
import {openTab} from 'scenes/navigation/routes';

export function useImportViewModel(incoming: SharedStudent[] | null) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const toast = useToast();
  const students = useAppSelector(selectStudents);
  const groups = useAppSelector(selectGroups);
  const {rows, additions} = useMemo(
    () => planImport(incoming ?? [], {students, groups}),
    [incoming, students, groups],
  );
  const newCount = additions.students.length;
  const leave = () => navigation.dispatch(openTab('Students'));

  function confirm() {
    if (students.length + newCount > MAX_STUDENTS) {
      toast('students.full', {limit: MAX_STUDENTS});
    } else if (groups.length + additions.groups.length > MAX_GROUPS) {
      toast('groups.full', {limit: MAX_GROUPS});
    } else {
      dispatch(rosterActions.addAll(additions));
      toast('sharing.imported', {count: newCount});
      leave();
    }
  }

  return {rows, newCount, confirm, leave};
}
