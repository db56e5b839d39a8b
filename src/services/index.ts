import type {SystemClocks} from 'domain/clock';

import type {Billing} from './billing';
import type {Clipboard} from './clipboard';
import type {Documents} from './documents';
import type {Feedback} from './feedback';
import type {Lifecycle} from './lifecycle';
import type {Links} from './links';
import type {DeviceLocale} from './locale';
import type {Network} from './network';
import type {Notifier} from './notifier';
import type {ScreenLock} from './screenLock';
import type {ShareSheet} from './shareSheet';
import type {KeyValueStorage} from './storage';

/** Everything the app needs from the device. An entry point hands these in. */
export interface Services {
  /** Absent where there is no store to buy from. */
  billing?: Billing;
  clipboard: Clipboard;
  clocks: SystemClocks;
  documents: Documents;
  feedback: Feedback;
  lifecycle: Lifecycle;
  links: Links;
  locale: DeviceLocale;
  network: Network;
  notifier: Notifier;
  screenLock: ScreenLock;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
}
