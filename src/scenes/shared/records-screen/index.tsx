import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement, ReactNode} from 'react';
import {FlatList} from 'react-native';

import Button from 'components/Button';
import DeleteButton from 'components/DeleteButton';
import FormSheet from 'components/FormSheet';
import type {SchemaFormProps} from 'components/SchemaForm';
import ScrollBody from 'components/ScrollBody';
import TextField from 'components/TextField';
import {useTranslator} from 'context/translator';
import Screen from 'scenes/shared/screen';
import {layout} from 'theme/layout';

import type {useEditor} from './useEditor';

interface Props<Item, Input, Output> {
  topic: 'groups' | 'pools';
  records: Item[];
  renderRow(record: Item): ReactElement;
  whenEmpty?: ReactElement;
  editor: ReturnType<typeof useEditor<Item>>;
  form: SchemaFormProps<Input, Output>;
  /** Without it, the form has no bin. */
  onDelete?(record: Item): void;
  /** The form's fields after the name. */
  children: ReactNode;
}

/** A list of named records, with the form that adds, edits and deletes one. */
export default function RecordsScreen<
  Item extends {id: string; name: string},
  Input extends object,
  Output,
>({
  topic,
  records,
  renderRow,
  whenEmpty,
  editor,
  form,
  onDelete,
  children,
}: Props<Item, Input, Output>) {
  const {t} = useTranslator();
  const {record} = editor;
  const bin = record && onDelete && (
    <DeleteButton
      label={t(`${topic}.delete`)}
      question={t(`${topic}.deleteQuestion`)}
      consequence={t(`${topic}.deleteConsequence`, {name: record.name})}
      onDelete={() => {
        onDelete(record);
        editor.close();
      }}
    />
  );
  return (
    <Screen
      title={t(`${topic}.title`)}
      footer={
        <Button
          tone="primary"
          icon={Plus}
          label={t(`${topic}.add`)}
          onPress={editor.add}
        />
      }>
      <FlatList
        data={records}
        contentContainerStyle={layout.list}
        ListEmptyComponent={whenEmpty}
        renderItem={({item}) => renderRow(item)}
      />
      {editor.isOpen && (
        <FormSheet
          {...form}
          title={t(record ? `${topic}.edit` : `${topic}.add`)}
          onClose={editor.close}
          actions={bin}>
          <ScrollBody>
            <TextField
              name="name"
              label={t('common.name')}
              autoFocus={!record}
            />
            {children}
          </ScrollBody>
        </FormSheet>
      )}
    </Screen>
  );
}
