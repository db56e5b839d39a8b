import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {memo} from 'react';
import {TextInput, View} from 'react-native';

import IconButton from 'components/IconButton';
import {usePalette} from 'context/palette';
import {useTranslator} from 'context/translator';

import useStyles from './styles';

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
}

function SearchField({label, value, onChange}: Props) {
  const styles = useStyles();
  const colours = usePalette();
  const {t} = useTranslator();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.muted}
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      <View style={styles.lens}>
        <Search size={20} color={colours.muted} />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon={X}
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

export default memo(SearchField);
