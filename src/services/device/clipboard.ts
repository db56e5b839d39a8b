import SystemClipboard from '@react-native-clipboard/clipboard';

import type {Clipboard} from 'services/clipboard';

export const deviceClipboard: Clipboard = {
  copy: async text => SystemClipboard.setString(text),
  read: () => SystemClipboard.getString(),
};
