import {memo} from 'react';

import ConfirmSheet from 'components/ConfirmSheet';
import {useTranslator} from 'context/translator';

/** The question asked before a form's changes are thrown away. */
function DiscardSheet(props: {onConfirm(): void; onCancel(): void}) {
  const {t} = useTranslator();
  return (
    <ConfirmSheet
      {...props}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
    />
  );
}

export default memo(DiscardSheet);
