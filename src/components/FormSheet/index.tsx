import {useState, type ReactNode} from 'react';

import Button from 'components/Button';
import DiscardSheet from 'components/DiscardSheet';
import Notice from 'components/Notice';
import SchemaForm, {type SchemaFormProps} from 'components/SchemaForm';
import Sheet from 'components/Sheet';
import {useTranslator} from 'context/translator';

interface Props<Input, Output> extends SchemaFormProps<Input, Output> {
  title: string;
  /** Called once the form is saved or given up. */
  onClose(): void;
  submitLabel?: string;
  submitTestID?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export default function FormSheet<Input extends object, Output>({
  title,
  onClose,
  onSubmit,
  submitLabel,
  submitTestID,
  actions,
  children,
  ...form
}: Props<Input, Output>) {
  const {t} = useTranslator();
  const [askingToDiscard, setAskingToDiscard] = useState(false);

  async function submitAndClose(values: Output) {
    return (await onSubmit(values)) || onClose();
  }

  return (
    <SchemaForm {...form} onSubmit={submitAndClose}>
      {({submit, dirty, submitting, failure}) => (
        <Sheet
          title={title}
          actions={actions}
          onClose={
            dirty && !submitting ? () => setAskingToDiscard(true) : onClose
          }
          footer={
            <>
              {failure !== undefined && <Notice message={failure} />}
              <Button
                tone="primary"
                label={submitLabel ?? t('common.save')}
                busy={submitting}
                onPress={submit}
                testID={submitTestID}
              />
            </>
          }>
          {children}
          {askingToDiscard && (
            <DiscardSheet
              onConfirm={onClose}
              onCancel={() => setAskingToDiscard(false)}
            />
          )}
        </Sheet>
      )}
    </SchemaForm>
  );
}
