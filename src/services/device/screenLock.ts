import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type {ScreenLock} from 'services/screenLock';

export const deviceScreenLock: ScreenLock = {
  keepAwake: awake => (awake ? activateKeepAwake() : deactivateKeepAwake()),
};
