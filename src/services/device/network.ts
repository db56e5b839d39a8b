import NetInfo from '@react-native-community/netinfo';

import type {Network} from 'services/network';

export function createDeviceNetwork(): Network {
  // Left alone, netinfo polls a Google address every minute on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    // `null` means unknown, and then the store is worth a try.
    isOffline: async () => (await NetInfo.fetch()).isConnected === false,
  };
}
