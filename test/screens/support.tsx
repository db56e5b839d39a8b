import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import App from '../../App';
import {fakeDevice} from '../support/fakeDevice';

const frame = {x: 0, y: 0, width: 390, height: 844};
const insets = {top: 0, right: 0, bottom: 0, left: 0};

let device;

export const wait = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Launches the whole app on a device, or on a new one with the given scene. */
export async function openApp(deviceOrScene = '', overrides) {
  device =
    typeof deviceOrScene === 'string'
      ? await fakeDevice(deviceOrScene)
      : deviceOrScene;
  render(
    <SafeAreaProvider initialMetrics={{frame, insets}}>
      <App services={device.boot(overrides)} />
    </SafeAreaProvider>,
  );
  await wait();
  for (const testID of ['timer', 'board']) {
    const {onLayout} = screen.getByTestId(testID, {
      includeHiddenElements: true,
    }).props;
    act(() => onLayout({nativeEvent: {layout: frame}}));
  }
  await wait();
  return device;
}

export async function relaunch(overrides) {
  screen.unmount();
  await openApp(device, overrides);
}

async function activate(element) {
  fireEvent.press(element, {
    nativeEvent: {},
    timeStamp: device.clocks.uptimeMs(),
  });
  await wait();
}

/** Presses the topmost control of that name, as a screen reader would. */
export const press = (name, role = 'button') =>
  activate(screen.getAllByRole(role, {name}).at(-1));

export const pressId = (testID, index = 0) =>
  activate(screen.getAllByTestId(testID)[index]);

export async function tap(testID, afterMs = 1000) {
  device.clocks.pass(afterMs);
  const button = screen.getByTestId(testID);
  const finger = {
    nativeEvent: {pointerId: 1, button: 0, clientY: 0},
    timeStamp: device.clocks.uptimeMs(),
  };
  fireEvent(button, 'pointerDown', finger);
  fireEvent(button, 'pointerUp', finger);
  // A phone follows the same finger with a press, which must not count again.
  fireEvent.press(button, {
    nativeEvent: {changedTouches: []},
    timeStamp: finger.timeStamp + 900,
  });
  await wait();
}

export const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

export const see = text =>
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

export const dontSee = text => expect(screen.queryByText(text)).toBeNull();

const textOf = node =>
  typeof node === 'string'
    ? node
    : node.children.map(textOf).filter(Boolean).join(' ');

export const textsOf = testID => screen.queryAllByTestId(testID).map(textOf);

export async function save() {
  await pressId('save-session');
  await pressId('save-confirm');
}

export async function openSession(index = 0) {
  await pressId('tab-history');
  await pressId('session-row', index);
}
