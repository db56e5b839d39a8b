import {memo, type ReactNode} from 'react';
import {View} from 'react-native';

import Text from 'components/Text';
import {layout} from 'theme/layout';

interface Props {
  label: string;
  error?: string;
  children: ReactNode;
}

function Labelled({label, error, children}: Props) {
  return (
    <View style={layout.stack}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="label" tone="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

export default memo(Labelled);
