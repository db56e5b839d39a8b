import {Linking} from 'react-native';

import type {Links} from 'services/links';

export const deviceLinks: Links = {
  initial: () => Linking.getInitialURL(),
  onOpen(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
