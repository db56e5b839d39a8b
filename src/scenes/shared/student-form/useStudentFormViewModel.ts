import {useDispatch} from 'react-redux';
import type {z} from 'zod';

import {useTranslator} from 'context/translator';
import {useAppSelector} from 'data/redux/hooks';
import {editedOrNew, touched} from 'data/redux/records';
import {selectGroups, selectStudents} from 'data/redux/selectors';
import {rosterActions} from 'data/redux/slices/roster';
import {MAX_STUDENTS, type Student, type studentInput} from 'domain/roster';
import {tidy} from 'domain/text';

type Values = z.output<typeof studentInput>;

export interface StudentFormOptions {
  /** The student to edit; without one, the form adds. */
  student?: Student;
  /** A name that was searched for in vain, to start the new student with. */
  typedName?: string;
  onSaved?(studentId: string): void;
}

export function useStudentFormViewModel({
  student,
  typedName = '',
  onSaved,
}: StudentFormOptions) {
  const {t} = useTranslator();
  const dispatch = useDispatch();
  const groups = useAppSelector(selectGroups);
  const isFull = useAppSelector(selectStudents).length >= MAX_STUDENTS;
  const [firstName = '', ...lastNames] = tidy(typedName).split(' ');
  const initialValues: Values = student ?? {
    firstName,
    lastName: lastNames.join(' '),
    level: 'beginner',
    groupId: null,
  };

  function save(values: Values) {
    if (!student && isFull) {
      return t('students.full', {limit: MAX_STUDENTS});
    }
    const saved = touched(editedOrNew(student, values));
    dispatch(rosterActions.saveStudent(saved));
    onSaved?.(saved.id);
  }

  return {groups, initialValues, save};
}
