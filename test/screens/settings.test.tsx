import {screen} from '@testing-library/react-native';

import {PALETTES} from 'theme/palettes';

import {fakeDevice} from '../support/fakeDevice';
import {
  dontSee,
  openApp,
  openSession,
  press,
  pressId,
  relaunch,
  see,
  tap,
  textsOf,
  type,
} from './support';

jest.useFakeTimers();

test('each setting takes effect at once, and lasts', async () => {
  const {feedback} = await openApp();
  await press('Settings');
  await press('Dark', 'radio');
  expect(screen.getByText('Sound')).toHaveStyle({color: PALETTES.dark.text});
  await press('Vibration', 'switch');
  await press('Español', 'radio');

  await relaunch();
  await press('Salida general');
  expect([
    feedback.vibrate.mock.calls.length,
    feedback.click.mock.calls.length,
  ]).toEqual([0, 1]);
});

test('the language follows the device until one is chosen', async () => {
  await openApp(await fakeDevice('', {language: 'es'}));
  see('Salida general');
});

test('denied notifications leave a hint in Settings', async () => {
  const device = await fakeDevice();
  device.notifier.permission.mockResolvedValue('denied');
  device.notifier.requestPermission.mockResolvedValue('denied');
  await openApp(device);
  await press('Settings');
  see(/Notifications are off/);
});

describe('pools', () => {
  async function addLido() {
    await press('Settings');
    await press('Pools');
    await press('Add pool');
    type('Name', 'Lido');
    type(/Length in metres/, '33 m');
    type(/Lanes/, '13');
    await press('Save');
    see('Enter a whole number from 1 to 12.');
    type(/Lanes/, '2');
    await press('Save');
  }

  async function backToTimer() {
    await press('Back');
    await press('Back');
  }

  test('the chosen pool sets the lanes, and the board follows an edit', async () => {
    await openApp();
    await addLido();
    await backToTimer();
    await press(/Choose a pool/);
    await press(/Lido/, 'radio');
    expect(textsOf(/-setup$/)).toEqual([
      '1 Unassigned 66 Free',
      '2 Unassigned 66 Free',
    ]);

    await press(/Choose a pool/);
    await press('Manage pools');
    await press(/Lido/);
    type(/Lanes/, '3');
    await press('Save');
    await relaunch();
    expect(textsOf(/-setup$/)).toHaveLength(3);
  });

  test('a deleted pool lives on in its sessions, and the last can’t be deleted', async () => {
    await openApp('sessions=1');
    await addLido();
    await press(/Main pool/);
    await press('Delete pool');
    await pressId('confirm');
    await press(/Lido/);
    see('The last pool can’t be deleted.');
    expect(screen.queryByRole('button', {name: 'Delete pool'})).toBeNull();

    await press('Close');
    await backToTimer();
    see('Lido');
    await openSession();
    see(/Main pool · 25 m/);
  });

  test('while times are unsaved, theirs can’t be edited and none can be deleted', async () => {
    await openApp();
    await tap('lane-1-start');
    await addLido();
    await press(/Main pool/);
    see(/There are unsaved times/);
    dontSee('Edit pool');
    await press(/Lido/);
    expect(screen.queryByRole('button', {name: 'Delete pool'})).toBeNull();
  });
});
