import {memo} from 'react';
import {View} from 'react-native';

import Button from 'components/Button';
import ScrollBody from 'components/ScrollBody';
import Sheet from 'components/Sheet';
import Text from 'components/Text';
import {useTranslator} from 'context/translator';
import {layout} from 'theme/layout';

interface Props {
  title: string;
  /** Says what goes. */
  message: string;
  confirmLabel?: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: Props) {
  const {t} = useTranslator();
  return (
    <Sheet title={title} onClose={onCancel}>
      <ScrollBody>
        <Text>{message}</Text>
        <View style={layout.wrap}>
          <Button
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
            style={layout.grow}
          />
          <Button
            label={confirmLabel ?? t('common.delete')}
            tone="stop"
            onPress={onConfirm}
            style={layout.grow}
            testID="confirm"
          />
        </View>
      </ScrollBody>
    </Sheet>
  );
}

export default memo(ConfirmSheet);
