import type {Services} from 'services';

import {createClick} from './click';
import {deviceClipboard} from './clipboard';
import {deviceClocks} from './clocks';
import {deviceDocuments} from './documents';
import {deviceLifecycle} from './lifecycle';
import {deviceLinks} from './links';
import {readDeviceLocale} from './locale';
import {createDeviceNetwork} from './network';
import {createDeviceNotifier} from './notifier';
import {deviceScreenLock} from './screenLock';
import {deviceShareSheet} from './shareSheet';
import {deviceStorage} from './storage';
import {vibrate} from './vibration';

/** Call it once, as the bundle loads. */
export const createDeviceServices = (): Services => ({
  clipboard: deviceClipboard,
  clocks: deviceClocks,
  documents: deviceDocuments,
  feedback: {vibrate, click: createClick()},
  lifecycle: deviceLifecycle,
  links: deviceLinks,
  locale: readDeviceLocale(),
  network: createDeviceNetwork(),
  notifier: createDeviceNotifier(),
  screenLock: deviceScreenLock,
  shareSheet: deviceShareSheet,
  storage: deviceStorage,
});
