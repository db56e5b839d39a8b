import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import {memo} from 'react';

import Button from 'components/Button';
import ScrollBody from 'components/ScrollBody';
import Sheet from 'components/Sheet';
import Text from 'components/Text';
import {useServices} from 'context/services';
import {useTranslator} from 'context/translator';
import {useAppSelector, useToast} from 'data/redux/hooks';
import {selectGroups, selectStudents} from 'data/redux/selectors';
import {buildLink} from 'features/sharing';

interface Props {
  studentIds: ReadonlySet<string>;
  onShared(): void;
  onClose(): void;
}

function ShareLinkSheet({studentIds, onShared, onClose}: Props) {
  const {t} = useTranslator();
  const {shareSheet, clipboard} = useServices();
  const toast = useToast();
  const students = useAppSelector(selectStudents).filter(({id}) =>
    studentIds.has(id),
  );
  const groups = useAppSelector(selectGroups);

  function send(deliver: (link: string) => Promise<void>) {
    // First, because on iOS this sheet would cover the system's.
    onClose();
    deliver(buildLink(students, groups)).then(onShared, () =>
      toast('sharing.failed'),
    );
  }

  const copy = (link: string) =>
    clipboard.copy(link).then(() => toast('sharing.copied'));

  return (
    <Sheet
      title={t('sharing.shareCount', {count: students.length})}
      onClose={onClose}>
      <ScrollBody>
        <Text>{t('sharing.privacy')}</Text>

        <Button
          tone="primary"
          icon={Share}
          label={t('sharing.shareLink')}
          onPress={() => send(link => shareSheet.shareText(link))}
        />
        <Button
          icon={Copy}
          label={t('sharing.copyLink')}
          onPress={() => send(copy)}
        />
      </ScrollBody>
    </Sheet>
  );
}

export default memo(ShareLinkSheet);
