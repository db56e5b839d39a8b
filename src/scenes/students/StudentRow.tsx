import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';

import ListRow from 'components/ListRow';
import Tick from 'components/Tick';
import {usePalette} from 'context/palette';
import {useTranslator} from 'context/translator';
import {fullName, type Student} from 'domain/roster';

import styles from './styles';

interface Props {
  student: Student;
  colorHex?: string;
  /** Undefined outside multi-select. */
  selected?: boolean;
  onToggle(studentId: string): void;
}

function StudentRow({student, colorHex, selected, onToggle}: Props) {
  const {t} = useTranslator();
  const colours = usePalette();
  const navigation = useNavigation();
  const toggle = () => onToggle(student.id);
  const browsing = selected === undefined;
  return (
    <ListRow
      testID="student-row"
      role={browsing ? 'link' : 'checkbox'}
      aria-checked={selected}
      title={fullName(student)}
      detail={t(`students.${student.level}`)}
      leading={
        <View
          style={[styles.stripe, {backgroundColor: colorHex ?? colours.line}]}
        />
      }
      trailing={browsing ? undefined : <Tick on={selected} />}
      onPress={
        browsing
          ? () => navigation.navigate('Profile', {studentId: student.id})
          : toggle
      }
      onLongPress={toggle}
    />
  );
}

export default memo(StudentRow);
