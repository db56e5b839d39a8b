import {bootPhone} from './phone';

afterEach(() => jest.restoreAllMocks());

test.each([
  [{type: 'wifi', isConnected: true}, false],
  [{type: 'none', isConnected: false}, true],
  [{type: 'unknown', isConnected: null}, false],
])('%j gives offline: %s without a request', async (state, offline) => {
  const fetch = jest.spyOn(global, 'fetch').mockResolvedValue({status: 204});
  bootPhone('ios', {
    RNCNetInfo: {configure() {}, getCurrentState: async () => state},
  });
  const network = require('services/device/network').createDeviceNetwork();
  expect(await network.isOffline()).toBe(offline);
  expect(fetch).not.toHaveBeenCalled();
});
