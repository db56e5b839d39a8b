import Check from 'lucide-react-native/icons/check';
import {memo} from 'react';
import {useField} from 'react-final-form';
import {View} from 'react-native';

import Labelled from 'components/Labelled';
import TextField from 'components/TextField';
import Touchable from 'components/Touchable';
import {useTranslator} from 'context/translator';
import {hexColour} from 'domain/roster';
import {groupSolid} from 'theme/groupColour';
import {layout, painted} from 'theme/layout';
import {GROUP_COLOURS} from 'theme/palettes';

import styles from './styles';

const COLOUR_NAMES = Object.keys(
  GROUP_COLOURS,
) as (keyof typeof GROUP_COLOURS)[];

function ColourField() {
  const {t} = useTranslator();
  const {input} = useField<string>('colorHex');
  const current = hexColour.safeParse(input.value).data;
  return (
    <>
      <Labelled label={t('groups.colour')}>
        <View
          role="radiogroup"
          aria-label={t('groups.colour')}
          style={layout.wrap}>
          {COLOUR_NAMES.map(name => {
            const solid = groupSolid(GROUP_COLOURS[name]);
            const chosen = solid.fill === current;
            return (
              <Touchable
                key={name}
                role="radio"
                aria-checked={chosen}
                aria-label={t(`groups.${name}`)}
                onPress={() => input.onChange(solid.fill)}
                style={[styles.swatch, styles.preset, painted(solid)]}>
                {chosen && (
                  <Check size={24} color={solid.ink} strokeWidth={3} />
                )}
              </Touchable>
            );
          })}
        </View>
      </Labelled>
      <View style={styles.hex}>
        <View style={layout.fill}>
          <TextField
            name="colorHex"
            label={t('groups.hex')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </View>
        {current !== undefined && (
          <View style={[styles.swatch, painted(groupSolid(current))]} />
        )}
      </View>
    </>
  );
}

export default memo(ColourField);
