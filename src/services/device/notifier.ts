import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import type {
  NotificationPermission,
  Notifier,
  RunningNotice,
} from 'services/notifier';

const CHANNEL_ID = 'timing';
const NOTIFICATION_ID = 'running-lanes';

const toPermission = ({
  authorizationStatus,
}: NotificationSettings): NotificationPermission =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';

const toNotification = (notice: RunningNotice): Notification => ({
  id: NOTIFICATION_ID,
  title: notice.title,
  body:
    Platform.OS === 'ios'
      ? `${notice.lanes}\n${notice.startedAt}`
      : notice.lanes,
  android: {
    channelId: CHANNEL_ID,
    smallIcon: 'ic_notification',
    showChronometer: true,
    timestamp: notice.sinceWallMs,
    ongoing: true,
    onlyAlertOnce: true,
    autoCancel: false,
    visibility: AndroidVisibility.PUBLIC,
    pressAction: {id: 'default'},
  },
  ios: {
    interruptionLevel: 'passive',
    // A banner would cover the board's top buttons just as the race starts.
    foregroundPresentationOptions: {
      list: true,
      banner: false,
      sound: false,
      badge: false,
    },
  },
});

/** Create it as the bundle loads: notifee needs its background handler by then. */
export function createDeviceNotifier(): Notifier {
  const openListeners = new Set<() => void>();

  async function handleEvent({type}: Event) {
    if (type === EventType.PRESS) {
      openListeners.forEach(listener => listener());
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    permission: async () =>
      toPermission(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      toPermission(
        await notifee.requestPermission({
          sound: false,
          badge: false,
          carPlay: false,
        }),
      ),
    async show(notice) {
      // Creating the channel again renames it, so it follows the app's language.
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: notice.channelName,
        // Lock screens hide anything lower. With no sound named, it stays quiet.
        importance: AndroidImportance.DEFAULT,
        vibration: false,
        lights: false,
        badge: false,
      });
      await notifee.displayNotification(toNotification(notice));
    },
    cancel: () => notifee.cancelDisplayedNotification(NOTIFICATION_ID),
    onOpen(listener) {
      openListeners.add(listener);
      return () => {
        openListeners.delete(listener);
      };
    },
  };
}
