import {bootPhone} from './phone';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('%s gives in the foreground: %s', (state, inForeground) => {
  const {AppState} = bootPhone('ios');
  const {deviceLifecycle} = require('services/device/lifecycle');
  const listener = jest.fn();
  deviceLifecycle.onChange(listener);

  AppState.currentState = state;
  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  onAppState(state);

  expect(listener.mock.calls).toEqual([[inForeground]]);
  expect(deviceLifecycle.isInForeground()).toBe(inForeground);
});
