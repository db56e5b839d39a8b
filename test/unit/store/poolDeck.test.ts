import {settingsActions} from 'data/redux/slices/settings';

import {HOUR} from '../../support/fakeClocks';
import {fakeDevice} from '../../support/fakeDevice';
import {launchStore, settle} from '../../support/launchStore';

jest.useFakeTimers();

let device, app;

beforeEach(async () => {
  device = await fakeDevice();
  app = await launchStore(device);
});

const firstArguments = mock => mock.mock.calls.map(([first]) => first);

async function leaveAndReturn(asleepMs = 0) {
  device.setForeground(false);
  await settle();
  device.clocks.moveWallOnly(asleepMs);
  device.setForeground(true);
  await settle();
}

describe('the notification', () => {
  const shown = () =>
    firstArguments(device.notifier.show).map(({lanes, sinceWallMs}) => [
      lanes,
      sinceWallMs,
    ]);

  test('counts from the earliest running start, changes only with the lanes, and goes with the last', async () => {
    const start = device.clocks.wallMs();
    device.notifier.cancel.mockClear();
    await app.tap('start', 5);
    await app.tap('start', 2, 10_000);
    await app.tap('lap', 2, 10_000);
    await app.tap('stop', 5, 10_000);
    expect(shown()).toEqual([
      ['Lane 5', start],
      ['Lanes 2, 5', start],
      ['Lane 2', start + 10_000],
    ]);
    expect(device.notifier.cancel).not.toHaveBeenCalled();

    await app.tap('stop', 2);
    expect(device.notifier.cancel).toHaveBeenCalledTimes(1);
  });

  test('is posted again after a lock and a relaunch, and follows the language and the wall clock', async () => {
    const start = device.clocks.wallMs();
    await app.tap('start', 1);
    await leaveAndReturn(60_000);
    app = await launchStore(device);
    await app.dispatch(settingsActions.change({language: 'es'}));
    device.clocks.moveWallOnly(HOUR);
    await settle(1000);
    expect(shown()).toEqual([
      ...Array(3).fill(['Lane 1', start]),
      ['Carril 1', start],
      ['Carril 1', start + HOUR],
    ]);
  });

  test('is not left behind by a slow post', async () => {
    const order = [];
    device.notifier.show.mockImplementation(
      () =>
        new Promise(resolve =>
          setTimeout(() => resolve(order.push('show')), 100),
        ),
    );
    device.notifier.cancel.mockImplementation(async () => order.push('cancel'));
    await app.tap('start', 1);
    await app.tap('stop', 1);
    await settle(100);
    expect(order).toEqual(['show', 'cancel']);
  });

  test('asks for permission once, and never while there is a race on the board', async () => {
    await app.tap('start', 1);
    device.notifier.permission.mockResolvedValue('denied');
    device.notifier.requestPermission.mockResolvedValue('denied');
    app = await launchStore(device);
    await app.tap('stop', 1, 30_000);
    expect(device.notifier.requestPermission).not.toHaveBeenCalled();

    await app.save();
    await leaveAndReturn();
    await launchStore(device);
    expect(device.notifier.requestPermission).toHaveBeenCalledTimes(1);
  });
});

test('the screen stays awake from the first start until the set is saved', async () => {
  for (const kind of ['start', 'stop', 'nextRepeat']) {
    await app.tap(kind, 1, 1000);
  }
  expect(firstArguments(device.screenLock.keepAwake)).toEqual([true]);
  await app.save();
  expect(firstArguments(device.screenLock.keepAwake)).toEqual([true, false]);
});

describe('feedback', () => {
  test('differs for Start, Lap and Stop, and is silent for a bounce', async () => {
    await app.tap('start', 1);
    await app.tap('lap', 1, 1000);
    await app.tap('lap', 1, 100);
    await app.tap('stop', 1, 100);
    expect(firstArguments(device.feedback.vibrate)).toEqual([
      'start',
      'lap',
      'stop',
    ]);
    expect(device.feedback.click).toHaveBeenCalledTimes(3);
  });

  test.each([
    [{vibration: false}, [0, 1]],
    [{sound: false}, [1, 0]],
  ])('follows the setting %j', async (setting, counts) => {
    await app.dispatch(settingsActions.change(setting));
    await app.tap('generalStart');
    expect(
      [device.feedback.vibrate, device.feedback.click].map(
        ({mock}) => mock.calls.length,
      ),
    ).toEqual(counts);
  });
});

test('timing goes on when vibration, sound, the notification and the screen lock all fail', async () => {
  const warned = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const {feedback, notifier, screenLock} = device;
  for (const comfort of [
    feedback.vibrate,
    feedback.click,
    notifier.show,
    screenLock.keepAwake,
  ]) {
    comfort.mockImplementation(() => {
      throw new Error('No such hardware');
    });
  }
  await app.tap('start', 1);
  await app.tap('stop', 1, 30_000);
  await app.save();
  warned.mockRestore();
  expect(app.sessions()[0].swims[0].cumulativeMs).toEqual([30_000]);
  expect(feedback.click).toHaveBeenCalledTimes(2);
});
