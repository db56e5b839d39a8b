import {poolsActions} from 'data/redux/slices/pools';
import {rosterActions} from 'data/redux/slices/roster';
import {settingsActions} from 'data/redux/slices/settings';

import {aStudent} from '../../fixtures/builders';
import FORMAT_1 from '../../fixtures/storageFormat1.json';
import {fakeDevice} from '../../support/fakeDevice';
import {launchStore, settle} from '../../support/launchStore';

jest.useFakeTimers();

const problemsOf = app => app.state().status.storageProblems;

const hang = () => new Promise(() => {});

async function changeEverything(app) {
  await app.dispatch(rosterActions.saveStudent(aStudent()));
  await app.dispatch(settingsActions.change({theme: 'dark'}));
  await app.dispatch(poolsActions.save({...app.board().pool, name: 'Renamed'}));
  await app.tap('generalStart');
}

test('first launch has a 25 m pool of six lanes, named in the device’s language', async () => {
  const app = await launchStore(await fakeDevice('', {language: 'es'}));
  expect(app.board().pool).toMatchObject({
    name: 'Mi piscina',
    lengthM: 25,
    laneCount: 6,
  });
  expect(app.board().lanes.map(lane => lane.distanceM)).toEqual(
    Array(6).fill(50),
  );
});

test('data in format 1 opens whole', async () => {
  const device = await fakeDevice();
  Object.entries(FORMAT_1).forEach(([key, value]) =>
    device.disk.values.set(key, JSON.stringify(value)),
  );
  const app = await launchStore(device, {billing: undefined});
  const stored = key => FORMAT_1[key].data;
  const keysLike = prefix =>
    Object.keys(FORMAT_1).filter(key => key.startsWith(prefix));

  expect(problemsOf(app)).toEqual([]);
  expect(app.state()).toMatchObject({
    timer: {
      board: {...stored('timer').board, kept: keysLike('repeats/').map(stored)},
    },
    roster: {students: stored('students'), groups: stored('groups')},
    pools: {pools: stored('pools')},
    settings: stored('settings'),
    entitlement: stored('entitlement'),
    history: {sessions: keysLike('session/').sort().reverse().map(stored)},
  });
});

test('a launch does not write back the lists that it has just read', async () => {
  const device = await fakeDevice('students=6');
  device.disk.writes.length = 0;
  await launchStore(device);
  expect(new Set(device.disk.writes.flatMap(Object.keys))).toEqual(
    new Set(['timer', 'settings', 'entitlement']),
  );
});

test('a tap is written without waiting for any timer, and costs the same with any history', async () => {
  const written = [];
  for (const scene of ['students=6', 'students=500&sessions=1000']) {
    const device = await fakeDevice(scene);
    const app = await launchStore(device);
    await app.tap('start', 1);
    device.disk.writes.length = 0;
    jest.spyOn(global, 'setInterval').mockImplementation(() => 0);
    await app.tap('lap', 1, 30_000);
    setInterval.mockRestore();
    written.push(
      device.disk.writes
        .flatMap(Object.entries)
        .map(([key, value]) => [key, value.length]),
    );
  }
  expect(written[0]).toEqual([['timer', expect.any(Number)]]);
  expect(written[1]).toEqual(written[0]);
});

test('the timer times and saves before history has loaded, which then joins in order', async () => {
  const device = await fakeDevice('sessions=250');
  let finishLoading;
  const loading = new Promise(resolve => (finishLoading = resolve));
  device.disk.beforeRead = keys => keys.length > 20 && loading;
  const app = await launchStore(device);
  await app.tap('start', 1);
  await app.tap('stop', 1, 30_000);
  const {sessionId} = await app.save();
  expect(app.state().history.loaded).toBe(false);

  finishLoading();
  await settle();
  const dates = app.sessions().map(session => session.startedAt);
  expect([app.sessions()[0].id, dates.length]).toEqual([sessionId, 251]);
  expect(dates).toEqual([...dates].sort().reverse());
});

test('a read that takes a minute is waited for, with nothing written meanwhile', async () => {
  const device = await fakeDevice('students=3');
  const before = device.disk.values.get('students');
  device.disk.beforeRead = keys => keys.includes('students') && hang();
  const app = await launchStore(device);
  await settle(60_000);
  expect(app.state().status.ready).toBe(false);
  expect(device.disk.values.get('students')).toBe(before);
});

describe.each([
  ['timer', 'timer'],
  ['repeats/3', 'timer'],
  ['students', 'roster'],
  ['pools', 'pools'],
  ['settings', 'settings'],
  ['session/', 'history'],
])('%s', (prefix, area) => {
  test.each([
    ['damaged', '{"version":1,"da'],
    ['damaged', '{"version":1,"data":7}'],
    ['newer', '{"version":2,"data":{}}'],
    ['unreadable', undefined],
  ])(
    'is reported as %s and never overwritten, holding %s',
    async (fault, value) => {
      const device = await fakeDevice('students=3&sessions=3');
      const {values} = device.disk;
      const key = [...values.keys()].find(candidate =>
        candidate.startsWith(prefix),
      );
      values.set(key, value ?? values.get(key));
      const before = values.get(key);
      device.disk.beforeRead = keys =>
        !value && keys.includes(key) && Promise.reject(new Error('I/O'));

      const app = await launchStore(device);
      await changeEverything(app);
      expect(problemsOf(app)).toEqual([{area, fault}]);
      expect(values.get(key)).toBe(before);
      expect(app.sessions()).toHaveLength(area === 'history' ? 2 : 3);
    },
  );
});

test('taps are stored again after damaged lanes have been set aside', async () => {
  const device = await fakeDevice();
  device.disk.values.set('timer', 'garbage');
  const app = await launchStore(device);
  await app.tap('generalStart');

  const reopened = await launchStore(device);
  expect(reopened.board()).toEqual(app.board());
  expect(problemsOf(reopened)).toEqual([]);
});

test('a failed write is reported, and tried again until it lands', async () => {
  const device = await fakeDevice();
  const app = await launchStore(device);
  device.disk.beforeWrite = () => Promise.reject(new Error('Disk full'));
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await app.tap('generalStart');
  await settle(5000);
  logged.mockRestore();
  expect(problemsOf(app)).toEqual([{area: 'timer', fault: 'unwritable'}]);

  device.disk.beforeWrite = () => {};
  await settle(2000);
  expect(problemsOf(app)).toEqual([]);
  expect((await launchStore(device)).board()).toEqual(app.board());
});

test('a slow write can’t land on top of a later one', async () => {
  const device = await fakeDevice();
  const app = await launchStore(device);
  device.disk.beforeWrite = jest
    .fn()
    .mockImplementationOnce(
      () => new Promise(resolve => setTimeout(resolve, 500)),
    );
  await app.tap('start', 1);
  await app.tap('stop', 1, 400);
  await settle(500);
  expect((await launchStore(device)).swims()).toMatchObject([
    {cumulativeMs: [400]},
  ]);
});
