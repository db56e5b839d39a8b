import {bootPhone} from './phone';

function setUpClick(system, loadError = null) {
  const native = {
    getDirectories: () => ({MainBundlePath: '/Lanetap.app'}),
    setCategory: jest.fn(),
    prepare: jest.fn((_file, _player, _options, done) => done(loadError)),
    play: jest.fn(),
  };
  bootPhone(system, {RNSound: native});
  return {native, click: require('services/device/click').createClick()};
}

test.each([
  ['android', 'click'],
  ['ios', '/Lanetap.app/click.wav'],
])('%s loads the bundled click before the first tap', (system, file) => {
  expect(setUpClick(system).native.prepare.mock.lastCall[0]).toBe(file);
});

test('taps in quick succession each get a player of their own', () => {
  const {native, click} = setUpClick('android');
  Array.from({length: 12}).forEach(click);
  const players = native.play.mock.calls.map(([player]) => player);
  expect(players).toHaveLength(12);
  expect(new Set(players.slice(-5)).size).toBe(5);
});

test("iOS mixes with the pool's music before any player takes the audio session", () => {
  const {setCategory, prepare} = setUpClick('ios').native;
  expect(setCategory.mock.lastCall[0]).toBe('Ambient');
  expect(setCategory.mock.invocationCallOrder[0]).toBeLessThan(
    prepare.mock.invocationCallOrder[0],
  );
});

test('Android gets no category, which would make it take the audio focus', () => {
  expect(setUpClick('android').native.setCategory).not.toHaveBeenCalled();
});

test("a click that didn't load is silent and doesn't fail the tap", () => {
  const {native, click} = setUpClick('android', {
    message: 'resource not found',
  });
  expect(click).not.toThrow();
  expect(native.play).not.toHaveBeenCalled();
});

test('start is long, lap is short and stop comes twice', () => {
  const triggerPattern = jest.fn();
  bootPhone('android', {RNHapticFeedback: {triggerPattern}});
  ['start', 'lap', 'stop'].forEach(
    require('services/device/vibration').vibrate,
  );
  const [start, lap, stop] = triggerPattern.mock.calls.map(
    ([pulses]) => pulses,
  );
  expect([start.length, lap.length, stop.length]).toEqual([1, 1, 2]);
  expect([start[0].type, lap[0].type]).toEqual(['continuous', 'transient']);
  expect(start[0].duration).toBeGreaterThan(4 * lap[0].duration);
});
