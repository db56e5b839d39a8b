import Trash from 'lucide-react-native/icons/trash';
import {memo, useState} from 'react';

import ConfirmSheet from 'components/ConfirmSheet';
import IconButton from 'components/IconButton';

interface Props {
  label: string;
  question: string;
  consequence: string;
  onDelete(): void;
}

/** A bin that asks first, and says what goes. */
function DeleteButton({label, question, consequence, onDelete}: Props) {
  const [asking, setAsking] = useState(false);

  function confirm() {
    setAsking(false);
    onDelete();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        tone="danger"
        label={label}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={question}
          message={consequence}
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

export default memo(DeleteButton);
