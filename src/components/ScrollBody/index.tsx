import {memo, type ReactNode} from 'react';
import {ScrollView} from 'react-native';

import {layout} from 'theme/layout';

/** Spaced content that scrolls, and takes taps while the keyboard is up. */
function ScrollBody({children}: {children: ReactNode}) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.form}>
      {children}
    </ScrollView>
  );
}

export default memo(ScrollBody);
