import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useDispatch} from 'react-redux';

import {useAppSelector} from 'data/redux/hooks';
import {
  selectGroups,
  selectHistoryLoaded,
  selectSessions,
  selectStudentsById,
} from 'data/redux/selectors';
import {rosterActions} from 'data/redux/slices/roster';
import {swimsOfStudent} from 'domain/bests';

export function useProfileViewModel(studentId: string) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const student = useAppSelector(selectStudentsById).get(studentId);
  const groups = useAppSelector(selectGroups);
  const sessions = useAppSelector(selectSessions);
  const loaded = useAppSelector(selectHistoryLoaded);
  const [chosenLength, setPoolLength] = useState<number | null>(null);
  const [editing, setEditing] = useState(false);

  // Part of the history would give a wrong best.
  const all = useMemo(
    () => (loaded ? swimsOfStudent(sessions, studentId) : []),
    [loaded, sessions, studentId],
  );
  const poolLengths = [
    ...new Set(all.map(({session}) => session.pool.lengthM)),
  ].sort((a, b) => a - b);
  const poolLength =
    poolLengths.find(lengthM => lengthM === chosenLength) ?? null;

  return {
    student,
    group: groups.find(({id}) => id === student?.groupId),
    loaded,
    swims: useMemo(
      () =>
        all.filter(
          ({session}) => !poolLength || session.pool.lengthM === poolLength,
        ),
      [all, poolLength],
    ),
    poolLengths,
    poolLength,
    setPoolLength,
    editing,
    setEditing,
    remove() {
      navigation.goBack();
      dispatch(rosterActions.removeStudent(studentId));
    },
  };
}
