import {useMemo, useState} from 'react';

import {useAppSelector} from 'data/redux/hooks';
import {
  selectGroups,
  selectStudents,
  selectStudentSearch,
} from 'data/redux/selectors';
import type {Group, Level, Student} from 'domain/roster';

import {useSelection} from './useSelection';

type Row = {id: string; group: Group | null} & (
  {size: number} | {student: Student}
);

/** Each group's heading and students, with those in no group last. */
const rowsOf = (students: Student[], groups: Group[]) =>
  [...groups, null].flatMap((group): Row[] => {
    const members = students.filter(
      ({groupId}) => groupId === (group?.id ?? null),
    );
    return members.length === 0
      ? []
      : [
          {id: group?.id ?? 'no group', group, size: members.length},
          ...members.map(student => ({id: student.id, group, student})),
        ];
  });

export function useStudentsViewModel() {
  const search = useAppSelector(selectStudentSearch);
  const groups = useAppSelector(selectGroups);
  const selection = useSelection();
  const [query, setQuery] = useState('');
  const [level, setLevel] = useState<Level | null>(null);
  const [sheet, openSheet] = useState<'add' | 'paste' | 'share' | null>(null);

  const shown = useMemo(
    () => search(query).filter(student => !level || student.level === level),
    [search, query, level],
  );

  return {
    hasStudents: useAppSelector(selectStudents).length > 0,
    rows: useMemo(() => rowsOf(shown, groups), [shown, groups]),
    query,
    setQuery,
    level,
    setLevel,
    clearFilters() {
      setQuery('');
      setLevel(null);
    },
    selection,
    selectShown: () => selection.add(shown.map(({id}) => id)),
    sheet,
    openSheet,
    closeSheet: () => openSheet(null),
  };
}
