import {memo} from 'react';
import {useField} from 'react-final-form';
import {TextInput, type TextInputProps} from 'react-native';

import Labelled from 'components/Labelled';
import {usePalette} from 'context/palette';

import useStyles from './styles';

interface Props extends TextInputProps {
  name: string;
  label: string;
}

const asTyped = (text: string) => text;

function TextField({name, label, ...rest}: Props) {
  const styles = useStyles();
  const colours = usePalette();
  const {input, meta} = useField<string>(name, {parse: asTyped});
  // Not on blur: an error appearing then would move what the finger is about to press.
  const error: string | undefined = meta.submitFailed ? meta.error : undefined;
  return (
    <Labelled label={label} error={error}>
      <TextInput
        {...rest}
        aria-label={label}
        value={input.value}
        onChangeText={input.onChange}
        placeholderTextColor={colours.muted}
        style={[
          styles.input,
          rest.multiline && styles.multiline,
          error !== undefined && styles.invalid,
        ]}
      />
    </Labelled>
  );
}

export default memo(TextField);
