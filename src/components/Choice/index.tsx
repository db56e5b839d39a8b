import {View} from 'react-native';

import Text from 'components/Text';
import Touchable from 'components/Touchable';
import {usePalette} from 'context/palette';
import {layout, painted} from 'theme/layout';

import styles from './styles';

export interface ChoiceProps<Value> {
  /** Spoken, not shown. */
  label: string;
  options: readonly {value: Value; label: string; colour?: string}[];
  value: Value;
  onChange(value: Value): void;
  /** The most chips in a row, so that none is left alone on the last. */
  columns?: 2 | 3;
}

/** One of several, as chips that wrap. */
export default function Choice<Value>({
  label,
  options,
  value,
  onChange,
  columns,
}: ChoiceProps<Value>) {
  const {solids} = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const chosen = option.value === value;
        const solid = chosen ? solids.primary : solids.plain;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.chip,
              painted(solid),
              columns && {minWidth: `${96 / columns}%`},
            ]}>
            {option.colour !== undefined && (
              <View
                style={[
                  styles.dot,
                  {backgroundColor: option.colour, borderColor: solid.ink},
                ]}
              />
            )}
            <Text
              variant="label"
              centred
              style={[layout.shrink, {color: solid.ink}]}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
