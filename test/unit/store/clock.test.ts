import {fakeDevice} from '../../support/fakeDevice';
import {HOUR} from '../../support/fakeClocks';
import {launchStore, settle} from '../../support/launchStore';

jest.useFakeTimers();

let device, clocks, app;

// Every case begins ten seconds into a swim, just after its first lap.
beforeEach(async () => {
  device = await fakeDevice();
  clocks = device.clocks;
  app = await launchStore(device);
  await app.tap('start', 1, 90_000);
  await app.tap('lap', 1, 10_000);
});

async function lock() {
  device.setForeground(false);
  await settle(0);
}

async function relaunch() {
  app = await launchStore(device);
}

async function expectFinish(ms, approximate = false) {
  await app.tap('stop', 1);
  expect(app.swims()[0]).toMatchObject({
    cumulativeMs: [10_000, ms],
    approximate,
  });
}

describe('locked for 60 s in deep sleep', () => {
  beforeEach(async () => {
    await lock();
    clocks.moveWallOnly(60_000);
  });

  test('counts the sleep', async () => {
    device.setForeground(true);
    await expectFinish(70_000);
  });

  test('counts it for a tap that beats the "active" event, and only once', async () => {
    await expectFinish(70_000);
    device.setForeground(true);
    await app.tap('undo', 1, 5000);
    await expectFinish(75_000);
  });

  test('counts it when the app is killed meanwhile', async () => {
    await relaunch();
    await expectFinish(70_000);
  });
});

test('a kill keeps laps, kept repeats, stopped lanes and Undo', async () => {
  for (const kind of ['start', 'stop', 'nextRepeat', 'start', 'stop']) {
    await app.tap(kind, 2, 1000);
  }
  const before = app.board();
  clocks.pass(20_000);
  await relaunch();

  expect(app.board()).toEqual(before);
  await expectFinish(35_000);
});

describe.each([HOUR, -HOUR])(
  'the wall clock stepped by %i ms in the foreground',
  step => {
    beforeEach(() => {
      clocks.moveWallOnly(step);
      clocks.pass(5000);
    });

    test('changes nothing', () => expectFinish(15_000));

    test('nor after a later lock', async () => {
      await lock();
      clocks.moveWallOnly(60_000);
      device.setForeground(true);
      await expectFinish(75_000);
    });

    test('nor after a later crash, with the board out of sight', async () => {
      await settle(1000);
      await relaunch();
      await expectFinish(15_000);
    });

    test('and the session is dated by the clock as it now is', async () => {
      await app.tap('stop', 1);
      await app.save();
      expect(Date.parse(app.sessions()[0].startedAt)).toBe(
        clocks.wallMs() - 15_000,
      );
    });
  },
);

describe('a reboot', () => {
  test.each([
    ['lower', 20_000],
    ['higher', 60 * HOUR],
  ])(
    'with a %s uptime after it continues from the wall clock, as approximate',
    async (_, onMs) => {
      clocks.reboot({offMs: 30_000, onMs});
      await relaunch();
      await relaunch();
      await expectFinish(40_000 + onMs, true);
    },
  );

  test('leaves swims before and after it exact, until a Stop is undone across it', async () => {
    await app.tap('stop', 1, 1000);
    clocks.reboot({offMs: 30_000, onMs: 20_000});
    await relaunch();
    expect(app.swims()[0].approximate).toBe(false);

    await app.tap('undo');
    await app.tap('start', 2, 1000);
    await app.tap('generalStop', 0, 1000);
    expect(app.swims().map(swim => swim.approximate)).toEqual([true, false]);
  });

  test('that also sets the wall clock back never runs backwards', async () => {
    clocks.reboot({offMs: -HOUR, onMs: 20_000});
    await relaunch();
    await expectFinish(30_000, true);
  });
});

test.each([
  ['returning', () => device.setForeground(true)],
  ['a relaunch', relaunch],
])(
  'a wall clock set back while away gives the time awake, as approximate, on %s',
  async (_, comeBack) => {
    await lock();
    clocks.pass(5000);
    clocks.moveWallOnly(-HOUR);
    await comeBack();
    await expectFinish(15_000, true);
  },
);
