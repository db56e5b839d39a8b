import {ScrollView, View} from 'react-native';

import Choice, {type ChoiceProps} from 'components/Choice';
import {layout} from 'theme/layout';

interface Props<Value> extends ChoiceProps<Value | null> {
  /** The option that turns the filter off. */
  allLabel: string;
}

/** A choice on one line, which scrolls sideways if it must. */
export default function FilterRow<Value>({
  allLabel,
  options,
  ...choice
}: Props<Value>) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.grow}>
        <View style={layout.grow}>
          <Choice
            {...choice}
            options={[{value: null, label: allLabel}, ...options]}
          />
        </View>
      </ScrollView>
    </View>
  );
}
