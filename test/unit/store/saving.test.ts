import {deleteSession, updateSession} from 'data/redux/sagas/history';
import {timerActions} from 'data/redux/slices/timer';

import {fakeDevice} from '../../support/fakeDevice';
import {launchStore} from '../../support/launchStore';

jest.useFakeTimers();

const isSession = keys => keys[0].startsWith('session/');

/** Two repeats on two lanes, with one swim left out. */
async function readyToSave() {
  const device = await fakeDevice('lanes=2');
  const app = await launchStore(device);
  for (const kind of [
    'generalStart',
    'generalStop',
    'nextRepeat',
    'generalStart',
    'generalStop',
  ]) {
    await app.tap(kind, 0, 30_000);
  }
  const [leftOut, ...included] = app.swims();
  await app.dispatch(
    timerActions.judgeSwim({swimId: leftOut.id, leftOut: true}),
  );
  return {device, app, included};
}

function failOn(device, moment, matches) {
  device.disk[moment] = async keys => {
    if (matches(keys)) {
      throw new Error('Disk full');
    }
  };
}

async function expectSavedOnce(device, included) {
  const app = await launchStore(device);
  expect(app.sessions().map(session => session.swims)).toEqual([included]);
  expect(app.swims()).toEqual([]);
}

test('a kill before or after every write of a save neither loses nor doubles the session', async () => {
  const rehearsal = await readyToSave();
  const writesBefore = rehearsal.device.disk.writes.length;
  await rehearsal.app.save();
  const killPoints = 2 * (rehearsal.device.disk.writes.length - writesBefore);
  const whereFound = [];

  for (let point = 0; point < killPoints; point++) {
    const {device, app, included} = await readyToSave();
    let passed = 0;
    device.disk.beforeWrite = device.disk.afterWrite = async () =>
      passed++ === point && device.kill();
    await app.save();

    const reopened = await launchStore(device);
    whereFound.push([reopened.swims().length, reopened.sessions().length]);
    await reopened.save();
    await expectSavedOnce(device, included);
  }
  const [onBoard, inHistory] = [
    [4, 0],
    [0, 1],
  ];
  expect(whereFound).toEqual([
    onBoard,
    onBoard,
    onBoard,
    inHistory,
    inHistory,
    inHistory,
  ]);
});

test.each(['beforeWrite', 'afterWrite'])(
  'a save that fails at %s keeps the lanes, and saves once when retried',
  async moment => {
    const {device, app, included} = await readyToSave();
    failOn(device, moment, isSession);
    expect(await app.save()).toEqual({failure: 'saveFailed'});
    expect(app.swims()).toHaveLength(4);

    failOn(device, moment, () => false);
    await app.save();
    await expectSavedOnce(device, included);
  },
);

test('a failed save that landed and could not be withdrawn is not doubled by the retry', async () => {
  const {device, app, included} = await readyToSave();
  failOn(device, 'afterWrite', isSession);
  failOn(
    device,
    'beforeWrite',
    keys => isSession(keys) && device.disk.values.has(keys[0]),
  );
  await app.save();

  device.disk.beforeWrite = device.disk.afterWrite = () => {};
  await app.save();
  await expectSavedOnce(device, included);
});

test('a failed save that landed does not replace times corrected since', async () => {
  const {device, app} = await readyToSave();
  failOn(device, 'afterWrite', isSession);
  await app.save();
  await app.tap('undo');
  await app.tap('generalStop', 0, 5000);

  const reopened = await launchStore(device);
  expect(reopened.swims().at(-1).cumulativeMs).toEqual([35_000]);
  expect(reopened.sessions()).toEqual([]);
});

test('a double tap on Save saves once', async () => {
  const {device, app, included} = await readyToSave();
  await Promise.all([app.save(), app.save()]);
  await expectSavedOnce(device, included);
});

test('a lane started while the save is being written runs on', async () => {
  const device = await fakeDevice();
  const app = await launchStore(device);
  await app.tap('start', 1);
  await app.tap('stop', 1, 30_000);
  await Promise.all([app.save(), app.tap('start', 2)]);
  await app.tap('stop', 2, 9000);
  expect(app.swims()).toMatchObject([{laneNumber: 2, cumulativeMs: [9000]}]);
});

test('a board with one student in two lanes is not saved', async () => {
  const device = await fakeDevice();
  const app = await launchStore(device);
  await app.tap('generalStart');
  await app.tap('generalStop', 0, 30_000);
  const {values} = device.disk;
  values.set(
    'timer',
    values.get('timer').replaceAll('"studentId":null', '"studentId":"ana"'),
  );
  expect(await (await launchStore(device)).save()).toEqual({
    failure: 'studentTaken',
  });
});

test.each([updateSession, deleteSession])(
  '%s changes nothing when it can’t be stored',
  async request => {
    const device = await fakeDevice('sessions=1');
    const app = await launchStore(device);
    const [session] = app.sessions();
    failOn(device, 'beforeWrite', isSession);
    expect(await app.request(request, {...session, title: 'New'})).toBe(false);
    expect(app.sessions()).toEqual([session]);
  },
);

test('the largest set there can be stays far below 2 MB a value, reopens whole, and deletes whole', async () => {
  const device = await fakeDevice('lanes=12&students=12');
  let app = await launchStore(device);
  await app.tap('generalStart');
  await app.tap('generalStop', 0, 20_000_000);
  for (const lane of app.board().lanes) {
    const lapEpochMs = Array.from(
      {length: 199},
      (_, lap) => lane.run.startEpochMs + 100_000 * (lap + 1),
    );
    const data = Array.from({length: 199}, (_, repeat) => ({
      ...lane,
      run: {...lane.run, lapEpochMs, swimId: `${repeat}-${lane.laneNumber}`},
    }));
    device.disk.values.set(
      `repeats/${lane.laneNumber}`,
      JSON.stringify({version: 1, data}),
    );
  }
  const largestValue = () =>
    Math.max(...[...device.disk.values.values()].map(value => value.length));
  expect(largestValue()).toBeLessThan(700_000);

  app = await launchStore(device);
  const swims = JSON.stringify(
    app.swims().map(swim => [swim.id, swim.cumulativeMs]),
  );
  await app.save();
  expect(largestValue()).toBeLessThan(700_000);

  app = await launchStore(device);
  const [session] = app.sessions();
  expect(session.swims).toHaveLength(2400);
  expect(
    JSON.stringify(session.swims.map(swim => [swim.id, swim.cumulativeMs])) ===
      swims,
  ).toBe(true);

  await app.request(deleteSession, session);
  expect(
    [...device.disk.values.keys()].filter(key => isSession([key])),
  ).toEqual([]);
});
