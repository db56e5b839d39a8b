import {memo} from 'react';

import TextField from 'components/TextField';
import {useTranslator} from 'context/translator';

function SessionTextFields({defaultTitle}: {defaultTitle: string}) {
  const {t} = useTranslator();
  return (
    <>
      <TextField
        name="title"
        label={t('session.title')}
        placeholder={defaultTitle}
        selectTextOnFocus
      />
      <TextField name="notes" label={t('session.notes')} multiline />
    </>
  );
}

export default memo(SessionTextFields);
