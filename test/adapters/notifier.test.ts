import {bootPhone} from './phone';

const NOTICE = {
  channelName: 'Running lanes',
  title: 'Timing',
  lanes: 'Lanes 2, 5',
  startedAt: 'Started at 09:41:07',
  sinceWallMs: 1_799_000_000_000,
};
const FOREGROUND_EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';
const [DISMISSED, PRESS, DELIVERED] = [0, 1, 3];

function setUp(system, authorizationStatus = 1) {
  const native = {
    ANDROID_API_LEVEL: 36,
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    cancelDisplayedNotification: jest.fn(async () => {}),
    getNotificationSettings: async () => ({authorizationStatus}),
    requestPermission: jest.fn(async () => ({authorizationStatus})),
  };
  const {DeviceEventEmitter} = bootPhone(system, {NotifeeApiModule: native});
  return {
    native,
    notifier: require('services/device/notifier').createDeviceNotifier(),
    posted: () => native.displayNotification.mock.calls.map(([sent]) => sent),
    emit: (event, type) => DeviceEventEmitter.emit(event, {type, detail: {}}),
  };
}

test('Android shows the lanes under an ongoing chronometer that opens the app', async () => {
  const {notifier, posted} = setUp('android');
  await notifier.show(NOTICE);
  expect(posted()).toMatchObject([
    {
      body: 'Lanes 2, 5',
      android: {
        showChronometer: true,
        timestamp: NOTICE.sinceWallMs,
        ongoing: true,
        autoCancel: false,
        pressAction: {launchActivity: 'default'},
      },
    },
  ]);
});

test("Android's channel is quiet and follows the app's language", async () => {
  const {notifier, native, posted} = setUp('android');
  await notifier.show(NOTICE);
  await notifier.show({...NOTICE, channelName: 'Carriles en marcha'});
  const [channel] = native.createChannel.mock.lastCall;
  expect(channel).toMatchObject({
    id: posted()[0].android.channelId,
    name: 'Carriles en marcha',
    vibration: false,
  });
  expect(channel.sound).toBeUndefined();
});

test('iOS lists the lanes and start time, with no banner over the board', async () => {
  const {notifier, posted} = setUp('ios');
  await notifier.show(NOTICE);
  expect(posted()).toMatchObject([
    {
      body: 'Lanes 2, 5\nStarted at 09:41:07',
      ios: {
        interruptionLevel: 'passive',
        foregroundPresentationOptions: {
          list: true,
          banner: false,
          sound: false,
        },
      },
    },
  ]);
});

test('updating and cancelling address the one notification', async () => {
  const {notifier, native, posted} = setUp('ios');
  await notifier.show(NOTICE);
  await notifier.show({...NOTICE, lanes: 'Lane 5'});
  await notifier.cancel();
  const [cancelled] = native.cancelDisplayedNotification.mock.lastCall;
  expect(posted().map(({id}) => id)).toEqual([cancelled, cancelled]);
});

test.each([
  ['not yet asked', 'denied', -1],
  ['refused', 'denied', 0],
  ['authorised', 'granted', 1],
  ['provisional', 'granted', 2],
])(
  '%s counts as %s, and only a request prompts',
  async (_, expected, status) => {
    const {notifier, native} = setUp('ios', status);
    expect(await notifier.permission()).toBe(expected);
    expect(native.requestPermission).not.toHaveBeenCalled();
    expect(await notifier.requestPermission()).toBe(expected);
    expect(native.requestPermission).toHaveBeenCalledTimes(1);
  },
);

test.each([FOREGROUND_EVENT, BACKGROUND_EVENT])(
  'only a tap in %s opens, until unsubscribed',
  event => {
    const {notifier, emit} = setUp('ios');
    const onOpen = jest.fn();
    const unsubscribe = notifier.onOpen(onOpen);
    [DELIVERED, DISMISSED, PRESS].forEach(type => emit(event, type));
    unsubscribe();
    emit(event, PRESS);
    expect(onOpen).toHaveBeenCalledTimes(1);
  },
);
