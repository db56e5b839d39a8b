import {memo, useState} from 'react';

import ListRow from 'components/ListRow';
import {useSwimLabels} from 'scenes/shared/useSwimLabels';

import StudentPicker from './index';

interface Props {
  label: string;
  chosenId: string | null;
  takenIds: readonly (string | null)[];
  onChoose(studentId: string | null): void;
}

/** A place for one student, which opens the picker. */
function StudentSlot({label, ...choice}: Props) {
  const labels = useSwimLabels();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <ListRow
        title={labels.student(choice.chosenId)}
        detail={label}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <StudentPicker
          {...choice}
          title={label}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export default memo(StudentSlot);
