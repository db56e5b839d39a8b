import {memo} from 'react';
import {View} from 'react-native';

import ListRow from 'components/ListRow';

import useStyles from './styles';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, since the system's own is small for a wet thumb. */
function SwitchRow({label, value, onChange}: Props) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

export default memo(SwitchRow);
