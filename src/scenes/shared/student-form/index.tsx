import {memo} from 'react';

import ChoiceField from 'components/ChoiceField';
import FormSheet from 'components/FormSheet';
import ScrollBody from 'components/ScrollBody';
import TextField from 'components/TextField';
import {useTranslator} from 'context/translator';
import {LEVELS, studentInput} from 'domain/roster';

import {
  useStudentFormViewModel,
  type StudentFormOptions,
} from './useStudentFormViewModel';

const NAME_INPUT = {autoCapitalize: 'words', autoCorrect: false} as const;

function StudentForm({
  onClose,
  ...options
}: StudentFormOptions & {onClose(): void}) {
  const {t} = useTranslator();
  const {groups, initialValues, save} = useStudentFormViewModel(options);
  return (
    <FormSheet
      title={t(options.student ? 'students.edit' : 'students.add')}
      schema={studentInput}
      initialValues={initialValues}
      onSubmit={save}
      onClose={onClose}>
      <ScrollBody>
        <TextField
          {...NAME_INPUT}
          name="firstName"
          label={t('students.firstName')}
          autoFocus={!options.student}
        />
        <TextField
          {...NAME_INPUT}
          name="lastName"
          label={t('students.lastName')}
        />
        <ChoiceField
          name="level"
          columns={2}
          label={t('students.level')}
          options={LEVELS.map(value => ({
            value,
            label: t(`students.${value}`),
          }))}
        />
        <ChoiceField<string | null>
          name="groupId"
          columns={3}
          label={t('groups.group')}
          options={[
            {value: null, label: t('groups.none')},
            ...groups.map(({id, name, colorHex}) => ({
              value: id,
              label: name,
              colour: colorHex,
            })),
          ]}
        />
      </ScrollBody>
    </FormSheet>
  );
}

export default memo(StudentForm);
