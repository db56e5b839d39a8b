/**
 * Starts a fresh module registry with stand-ins for native modules, so that
 * adapters required afterwards run through their libraries' real JavaScript.
 */
export function bootPhone(system, nativeModules = {}) {
  jest.resetModules();
  const reactNative = require('react-native');
  reactNative.Platform.OS = system;
  for (const [name, methods] of Object.entries(nativeModules)) {
    reactNative.NativeModules[name] = {
      addListener() {},
      removeListeners() {},
      ...methods,
    };
  }
  return reactNative;
}
