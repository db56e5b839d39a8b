import {useNavigation} from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import {memo, useState} from 'react';
import {useForm} from 'react-final-form';

import Button from 'components/Button';
import FormSheet from 'components/FormSheet';
import Notice from 'components/Notice';
import ScrollBody from 'components/ScrollBody';
import TextField from 'components/TextField';
import {useServices} from 'context/services';
import {useTranslator} from 'context/translator';
import {pastedLinkInput} from 'features/sharing';

function PasteButton() {
  const {t} = useTranslator();
  const {clipboard} = useServices();
  const form = useForm();
  const [foundNothing, setFoundNothing] = useState(false);

  async function paste() {
    const text = await clipboard.read().catch(() => '');
    setFoundNothing(text === '');
    if (text !== '') {
      form.change('link', text);
    }
  }

  return (
    <>
      <Button
        icon={ClipboardPaste}
        label={t('sharing.fromClipboard')}
        onPress={paste}
      />
      {foundNothing && <Notice message={t('sharing.clipboardEmpty')} />}
    </>
  );
}

function PasteLinkSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslator();
  const navigation = useNavigation();
  return (
    <FormSheet
      title={t('sharing.pasteLink')}
      schema={pastedLinkInput}
      initialValues={{link: ''}}
      submitLabel={t('sharing.preview')}
      onSubmit={({link: students}) => navigation.navigate('Import', {students})}
      onClose={onClose}>
      <ScrollBody>
        <TextField
          name="link"
          label={t('sharing.linkLabel')}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
        />
        <PasteButton />
      </ScrollBody>
    </FormSheet>
  );
}

export default memo(PasteLinkSheet);
