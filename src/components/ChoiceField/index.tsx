import {useField, useForm} from 'react-final-form';

import Choice, {type ChoiceProps} from 'components/Choice';
import Labelled from 'components/Labelled';

type Props<Value> = Pick<
  ChoiceProps<Value>,
  'label' | 'options' | 'columns'
> & {
  name: string;
};

export default function ChoiceField<Value>({name, ...choice}: Props<Value>) {
  const form = useForm();
  const {input} = useField<Value>(name, {allowNull: true});
  return (
    <Labelled label={choice.label}>
      <Choice
        {...choice}
        value={input.value}
        onChange={value => form.change(name, value)}
      />
    </Labelled>
  );
}
