import {act, screen} from '@testing-library/react-native';

import * as history from 'scenes/history/useHistoryViewModel';
import * as laneRow from 'scenes/timer/lane-row/useLaneRowViewModel';

import {fakeDevice} from '../support/fakeDevice';
import {
  dontSee,
  openApp,
  press,
  pressId,
  relaunch,
  save,
  see,
  tap,
  textsOf,
  type,
  wait,
} from './support';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

test('Undo names each step as it walks back, and Redo rescues one undone by mistake', async () => {
  await openApp('lanes=3');
  for (const button of [
    'lane-1-start',
    'general-start',
    'lane-2-lap',
    'lane-3-stop',
    'lane-3-reset',
    'general-stop',
    'next-repeat',
  ]) {
    await tap(button);
  }
  const named = [];
  for (let step = 0; step < 7; step++) {
    named.push(...textsOf('undo'));
    await tap('undo');
  }
  expect(named).toEqual([
    'Undo next repeat',
    'Undo general stop',
    'Undo reset, lane 3',
    'Undo stop, lane 3',
    'Undo lap, lane 2',
    'Undo general start',
    'Undo start, lane 1',
  ]);
  expect(screen.getByTestId('undo')).toBeDisabled();

  await tap('redo');
  await tap('lane-1-stop');
  expect(textsOf('lane-1-time')).toEqual(['00:15.00']);
});

test('the lap list removes a stray split and ends the swim at a lap', async () => {
  await openApp('lanes=1');
  await tap('lane-1-start');
  for (const afterMs of [15_000, 1000, 15_000]) {
    await tap('lane-1-lap', afterMs);
  }
  await pressId('lane-1-laps');
  await press('Remove split 2');
  expect(textsOf(/^split-/)).toEqual([
    '2 16.00 00:31.00 End here',
    '1 15.00 00:15.00 End here',
  ]);
  await press('End here');
  expect(textsOf('lane-1-time')).toEqual(['00:15.00']);
});

test('a lane can be named and changed while it runs, and shows its repeat and previous time', async () => {
  await openApp('lanes=2');
  await tap('lane-1-start');
  await pressId('lane-1-setup');
  await press('Backstroke', 'radio');
  await press('Longer distance');
  await press('All lanes');
  type('Search students', ' Ana  de la Vega');
  await press('Add student');
  await press('Save');
  await tap('lane-1-stop', 72_300);
  await tap('next-repeat');

  expect(textsOf(/^lane-\d-setup/)).toEqual([
    '1 Ana V. 75 Back',
    '2 Unassigned 75 Back',
  ]);
  see('R2 last 1:12.30');
});

test('a tick redraws only the digits, and the ticker rests out of sight and with nothing running', async () => {
  const {clocks, setForeground} = await openApp('lanes=12');
  const reads = jest.spyOn(clocks, 'wallMs');
  async function clockReadsInASecond() {
    reads.mockClear();
    await wait(1000);
    return reads.mock.calls.length;
  }
  expect(await clockReadsInASecond()).toBe(0);

  await tap('general-start');
  const rowRenders = jest.spyOn(laneRow, 'useLaneRowViewModel');
  clocks.pass(5000);
  expect(await clockReadsInASecond()).toBeCloseTo(24, -1);
  expect(textsOf(/-time$/)).toEqual(Array(12).fill('00:05.00'));
  expect(rowRenders).not.toHaveBeenCalled();
  await tap('lane-7-lap');
  expect(rowRenders.mock.calls.map(([lane]) => lane)).toEqual([7]);

  // The one read that remains watches for a stepped wall clock.
  act(() => setForeground(false));
  expect(await clockReadsInASecond()).toBe(1);
  act(() => setForeground(true));
  await pressId('tab-history');
  expect(await clockReadsInASecond()).toBe(1);
});

test('other screens show the running lanes, and one tap there or on the notification leads back', async () => {
  const device = await openApp();
  await tap('lane-2-start');
  await tap('lane-5-start');
  await pressId('tab-students');
  await press('Lanes 2, 5 running');
  see('General Stop');

  await pressId('tab-history');
  await press('Settings');
  dontSee('General Stop');
  act(() => device.tapNotification());
  await wait();
  see('General Stop');
});

test('the Save sheet leaves out a swim, marks another and points out General Stop', async () => {
  await openApp('lanes=3&students=3');
  await tap('general-start');
  await tap('lane-1-stop', 30_000);
  expect(screen.getByTestId('save-session')).toBeDisabled();
  await tap('general-stop', 5000);
  await pressId('save-session');
  expect(screen.getAllByText('Ended by General Stop')).toHaveLength(2);

  await press(/Noah Bennett/, 'checkbox');
  await press('DNF: Did not finish, lane 3', 'checkbox');
  await pressId('save-confirm');
  see('7 January 2027');
  expect(textsOf(/^swim-/)).toEqual([
    'Lucía Fernández Lane 1 · 50 m Freestyle 00:30.00',
    'DNF Amara Okafor Lane 3 · 50 m Freestyle 00:35.00',
  ]);
});

test('a failed save says so, keeps the title, and can be tried again', async () => {
  const {disk} = await openApp('lanes=1');
  await tap('general-start');
  await tap('general-stop', 30_000);
  await pressId('save-session');
  type('Title', 'Sprints');
  disk.beforeWrite = keys =>
    keys[0].startsWith('session/') && Promise.reject(new Error('Disk full'));
  await pressId('save-confirm');
  see(/could not store the session/);

  disk.beforeWrite = () => {};
  await pressId('save-confirm');
  expect(screen.getByTestId('session-detail')).toHaveTextContent(
    /Sprints.*00:30\.00/,
  );
});

test('unsaved times hold the pool and the session type until they are discarded', async () => {
  await openApp('pro=1');
  await tap('general-start');
  await tap('general-stop');
  await press(/Choose a pool/);
  await press('Competition', 'radio');
  see(/There are unsaved times/);
  dontSee(/Manage pools|Event name/);

  await pressId('save-session');
  await press('Discard times');
  see(/All 6 unsaved swims/);
  await pressId('confirm');
  await press(/Choose a pool/);
  see('Manage pools');
});

test('a swim across a reboot is marked on the board, the Save sheet, the session and the profile', async () => {
  const {clocks} = await openApp('lanes=1&students=1');
  await tap('general-start');
  clocks.reboot({offMs: 20_000, onMs: 19_000});
  await relaunch();
  await tap('general-stop');
  see('≈00:40.00');
  await pressId('save-session');
  expect(textsOf('pending-1-1')[0]).toContain('≈00:40.00');
  await pressId('save-confirm');
  expect(textsOf('final-time')).toEqual(['≈00:40.00']);
  await press('Back');
  await pressId('tab-students');
  await pressId('student-row');
  expect(screen.getAllByText('≈00:40.00')).toHaveLength(2);
});

test('the coach is told of data from a newer version, and can still time and save', async () => {
  const device = await fakeDevice('students=2');
  device.disk.values.set('students', '{"version":2}');
  await openApp(device);
  see(/A newer Lanetap stored students and groups.*won’t be stored/);
  await tap('lane-6-start');
  await tap('lane-6-stop');
  await save();
  expect(textsOf('final-time')).toEqual(['00:01.00']);
});

test('a crash in one screen shows a way back, and the lanes run on', async () => {
  await openApp();
  await tap('lane-1-start');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(history, 'useHistoryViewModel').mockImplementation(() => {
    throw new Error('Broken screen');
  });
  await pressId('tab-history');
  see('This screen stopped working');

  await press('Back to the timer');
  await tap('lane-1-stop', 42_000);
  expect(textsOf('lane-1-time')).toEqual(['00:42.00']);
});
