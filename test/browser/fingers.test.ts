import {SMALL} from './support/phone';
import {eventually, expectTexts, phones} from './support/suite';

const open = phones();

async function running(address, options) {
  const phone = await open(address, options);
  const start = phone.now();
  await phone.tapAt('general-start', start);
  await phone.skipAhead(20_000);
  return {phone, start};
}

const expectLapCounts = (phone, counts) =>
  expectTexts(
    phone.id('board').getByText(/^#\d+$/),
    counts.map(count => `#${count}`),
  );

const expectOrder = (phone, lanes) =>
  expectTexts(phone.id('board').getByText(/^\d+$/), lanes.map(String));

describe('a time is the instant the finger landed', () => {
  test('however long it stays down', async () => {
    const {phone, start} = await running('/?lanes=2');
    await phone.landAt('lane-1-stop', start + 30_005);
    await phone.skipAhead(400);
    await phone.lift();
    await expectTexts(phone.id('lane-1-time'), ['00:30.00']);
  });

  test('however late JavaScript hears of it', async () => {
    const {phone, start} = await running('/?lanes=2');
    await phone.stallNextTouch(200);
    await phone.tapAt('lane-1-stop', start + 30_005);
    await expectTexts(phone.id('lane-1-time'), ['00:30.00']);
  });

  test('and General Stop gives one instant to the lanes still running', async () => {
    const {phone, start} = await running('/?lanes=3');
    await phone.tapAt('lane-2-stop', start + 30_005);
    await phone.tapAt('general-stop', start + 41_005);
    await expectTexts(phone.id(/-time$/), ['00:41.00', '00:30.00', '00:41.00']);
  });
});

describe('every finger counts', () => {
  test('three at once', async () => {
    const {phone} = await running('/?lanes=8');
    await phone.land(
      await Promise.all(
        [2, 4, 7].map(lane => phone.centreOf(`lane-${lane}-lap`)),
      ),
    );
    await phone.lift();
    await expectLapCounts(phone, [1, 1, 1]);
  });

  test.each([
    ['lap', {dx: -200}],
    ['lap', {dy: 200}],
    ['stop', {dx: -200}],
  ])('while another slides from %s by %j', async (button, by) => {
    const {phone} = await running('/?lanes=8');
    const from = await phone.centreOf(`lane-1-${button}`);
    await phone.land([from]);
    await phone.slide(from, by);
    const resting = {x: from.x + (by.dx ?? 0), y: from.y + (by.dy ?? 0)};
    await phone.land([resting, await phone.centreOf('lane-8-lap')]);
    await phone.lift();

    await expectLapCounts(phone, [1, 1]);
    await expectOrder(phone, [1, 2, 3, 4, 5, 6, 7, 8]);
    expect(await phone.role('status').count()).toBe(0);
  });

  test('Undo works while another finger rests on Lap', async () => {
    const {phone} = await running('/?lanes=2');
    const resting = await phone.centreOf('lane-1-lap');
    await phone.land([resting]);
    await expectLapCounts(phone, [1]);
    await phone.land([resting, await phone.centreOf('undo')]);
    await phone.lift();
    await expectTexts(phone.id('undo'), ['Undo general start']);
  });

  test('a mouse, a keyboard and a screen reader each press once', async () => {
    const {phone} = await running('/?lanes=1');
    const lap = phone.id('lane-1-lap');
    const presses = [
      () => lap.click({delay: 400}),
      () => lap.press('Enter'),
      () => lap.press('Space'),
      () => lap.dispatchEvent('click'),
    ];
    for (const [index, press] of presses.entries()) {
      await press();
      await expectLapCounts(phone, [index + 1]);
      await phone.skipAhead(1000);
    }
  });
});

test('a double tap on Stop keeps the time, and a later tap resets', async () => {
  const {phone, start} = await running('/?lanes=1');
  await phone.tapAt('lane-1-stop', start + 30_005);
  await phone.tapAt('lane-1-reset', start + 30_400);
  expect(await phone.clockOf(1)).toBe('00:30.00');
  await phone.tapAt('lane-1-reset', start + 33_000);
  await expectTexts(phone.id('lane-1-time'), ['00:00.00']);
});

describe('swiping', () => {
  test.each([8, 12])(
    'from Start hides the lane without starting it, with %i lanes',
    async lanes => {
      const phone = await open(`/?lanes=${lanes}`, {viewport: SMALL});
      await phone.swipe('lane-2-start', {dx: -200});
      await phone.press('Hidden lanes (1)');
      await expectTexts(phone.id('lane-2-start'), ['Start']);
      await expectTexts(phone.id('undo'), ['Undo']);
    },
  );

  test('a finger that only slips on Start still starts the lane', async () => {
    const phone = await open('/');
    await phone.swipe('lane-2-start', {dx: -30});
    await expectTexts(phone.id('undo'), ['Undo start, lane 2']);
  });

  test('a running lane is refused', async () => {
    const {phone} = await running('/?lanes=3');
    await phone.swipe('lane-2', {dx: -150});
    await phone
      .text('A running lane can’t be hidden. Stop it first.')
      .waitFor();
    await expectOrder(phone, [1, 2, 3]);
  });
});

describe('where the lanes do not fit', () => {
  test('scrolling from a button records nothing', async () => {
    const {phone} = await running('/?lanes=12', {viewport: SMALL});
    const {y} = await phone.centreOf('lane-8-lap');
    await phone.swipe('lane-8-lap', {dy: -150});
    await eventually(async () =>
      expect((await phone.centreOf('lane-8-lap')).y).toBeLessThan(y - 100),
    );
    await expectTexts(phone.id('undo'), ['Undo general start']);
  });

  test('three fingers still record three laps', async () => {
    const {phone} = await running('/?lanes=12', {viewport: SMALL});
    await phone.land(
      await Promise.all(
        [1, 3, 5].map(lane => phone.centreOf(`lane-${lane}-lap`)),
      ),
    );
    await phone.lift();
    await expectLapCounts(phone, [1, 1, 1]);
  });

  test('a tap still takes the instant of landing', async () => {
    const {phone, start} = await running('/?lanes=12', {viewport: SMALL});
    await phone.landAt('lane-1-stop', start + 30_005);
    await phone.page.waitForTimeout(400);
    await phone.lift();
    await expectTexts(phone.id('lane-1-time'), ['00:30.00']);
  });
});

describe('a long press and a drag reorder the lanes', () => {
  const lifted = phone =>
    phone.page.locator('[style*="z-index: 999;"]').waitFor();

  async function twoRowsDown(phone) {
    const from = await phone.centreOf('lane-1-time');
    return {from, dy: (await phone.centreOf('lane-3-time')).y - from.y};
  }

  test.each([4, 12])('by touch, with %i lanes, and for good', async lanes => {
    const phone = await open(`/?lanes=${lanes}`, {viewport: SMALL});
    const {from, dy} = await twoRowsDown(phone);
    await phone.land([from]);
    await lifted(phone);
    await phone.slide(from, {dy}, 24);
    await phone.lift();

    const order = [
      2,
      3,
      1,
      ...Array.from({length: lanes - 3}, (_, index) => index + 4),
    ];
    await expectOrder(phone, order);
    await phone.relaunch();
    await expectOrder(phone, order);
  });

  test.each([0, 9])(
    'by mouse, dropped %i px from the new place',
    async offset => {
      const phone = await open('/?lanes=4', {hasTouch: false});
      const {mouse} = phone.page;
      const {from, dy} = await twoRowsDown(phone);
      const y = Math.round(from.y);
      await mouse.move(from.x, y);
      await mouse.down();
      await lifted(phone);
      // The drag is measured from its first move.
      await mouse.move(from.x, y + 1);
      await mouse.move(from.x, y + 1 + dy + offset, {steps: 24});
      await mouse.up();

      await expectOrder(phone, [2, 3, 1, 4]);
      expect((await phone.centreOf('lane-1-time')).y).toBeCloseTo(
        from.y + dy,
        0,
      );
    },
  );
});
