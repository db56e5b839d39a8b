import {FORM_ERROR, setIn} from 'final-form';
import {useState, type ReactNode} from 'react';
import {Form} from 'react-final-form';
import type {z} from 'zod';

import {useTranslator} from 'context/translator';
import type {MessageKey, Translate} from 'i18n';

export interface SchemaFormProps<Input, Output> {
  schema: z.ZodType<Output, Input>;
  initialValues: NoInfer<Input>;
  /** Returns a message if it failed; the form then keeps what was typed. */
  onSubmit(values: Output): string | void | Promise<string | void>;
}

interface FormControls {
  submit(): void;
  dirty: boolean;
  submitting: boolean;
  failure: string | undefined;
}

const errorsByField = (error: z.ZodError | undefined, t: Translate) =>
  error?.issues.reduce<object>((errors, issue) => {
    const message = t(
      `invalid.${issue.message}` as MessageKey,
      issue.code === 'custom' ? issue.params : undefined,
    );
    return setIn(errors, issue.path.join('.'), message) ?? errors;
  }, {});

/** A form whose rules, and their messages, come from the domain's schema. */
export default function SchemaForm<Input extends object, Output>({
  schema,
  initialValues,
  onSubmit,
  children,
}: SchemaFormProps<Input, Output> & {
  children(controls: FormControls): ReactNode;
}) {
  const {t} = useTranslator();
  // New initial values would wipe what has been typed.
  const [openedWith] = useState(initialValues);
  return (
    <Form<Input>
      initialValues={openedWith}
      subscription={{
        dirty: true,
        submitting: true,
        submitError: true,
        submitFailed: true,
        hasValidationErrors: true,
      }}
      validate={values => errorsByField(schema.safeParse(values).error, t)}
      onSubmit={async values => {
        const failure = await onSubmit(schema.parse(values));
        return failure ? {[FORM_ERROR]: failure} : undefined;
      }}>
      {({
        handleSubmit,
        dirty = false,
        submitting = false,
        submitError,
        submitFailed,
        hasValidationErrors,
      }) =>
        children({
          submit: () => handleSubmit(),
          dirty,
          submitting,
          // The field at fault may have scrolled out of sight.
          failure:
            submitFailed && hasValidationErrors
              ? t('invalid.form')
              : submitError,
        })
      }
    </Form>
  );
}
