import {LARGE, sideways, SMALL, TABLET} from './support/phone';
import {swim} from './support/races';
import {phones} from './support/suite';

const open = phones();

const boxOf = (phone, testID) => phone.id(testID).boundingBox();

test.each([
  [12, LARGE],
  [8, SMALL],
  // What is left of the two once their status and home bars are taken off.
  [12, {...LARGE, height: LARGE.height - 47 - 34}],
  [8, {...SMALL, height: SMALL.height - 24 - 48}],
  [6, sideways(LARGE)],
  [12, sideways(TABLET)],
])(
  '%i lanes fit at %j, with buttons made for a thumb',
  async (lanes, viewport) => {
    const phone = await open(`/?lanes=${lanes}&frame=0`, {viewport});
    const board = await boxOf(phone, 'board');
    const stop = await boxOf(phone, `lane-${lanes}-stop`);
    const lap = await boxOf(phone, `lane-${lanes}-start`);

    expect(lap.y + lap.height).toBeLessThanOrEqual(board.y + board.height);
    expect(
      Math.min(stop.width, stop.height, lap.height),
    ).toBeGreaterThanOrEqual(44);
    expect(lap.width).toBeGreaterThan(1.5 * stop.width);
    expect(lap.x - (stop.x + stop.width)).toBeGreaterThanOrEqual(10);
  },
);

test('digits and buttons grow with the room', async () => {
  let before = {digits: 0, button: 0};
  for (const [lanes, viewport] of [
    [12, LARGE],
    [8, LARGE],
    [4, LARGE],
    [4, TABLET],
  ]) {
    const phone = await open(`/?lanes=${lanes}`, {viewport});
    const {width, height} = await boxOf(phone, 'lane-1-start');
    const now = {
      digits: (await boxOf(phone, 'lane-1-time')).height,
      button: width * height,
    };
    expect(now.digits).toBeGreaterThan(before.digits);
    expect(now.button).toBeGreaterThan(before.button);
    before = now;
  }
});

test('nothing moves as laps come, lanes stop and repeats begin', async () => {
  const phone = await open('/?lanes=8&students=8&lang=es', {viewport: SMALL});
  const places = () =>
    Promise.all(
      [
        'undo',
        'general-stop',
        'lane-8',
        /^lane-1-(start|lap)$/,
        /^lane-1-(stop|reset)$/,
      ].map(testID => boxOf(phone, testID)),
    );
  const idle = await places();

  await swim(phone, [
    {lane: 1, cumulativeMs: [1, 2, 3, 4, 5, 6, 7, 8].map(lap => lap * 500_000)},
  ]);
  expect(await phone.clockOf(1)).toBe('1:06:40.00');
  expect(await places()).toEqual(idle);
  await phone.id('next-repeat').tap();
  await phone.text('R2 · 1:06:40.00').waitFor();
  expect(await places()).toEqual(idle);
});
