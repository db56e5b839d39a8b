import {lruMemoize} from '@reduxjs/toolkit';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import {ClockProvider, ServicesProvider} from 'context/services';
import {createAppStore} from 'data/redux';
import {exportSaga} from 'features/export';
import {subscriptionSaga} from 'features/subscription';
import Scenes from 'scenes';
import type {Services} from 'services';

// Android can mount the app again in a living process. A second store would
// write over the first one's taps.
const launch = lruMemoize((services: Services) =>
  createAppStore(services, [subscriptionSaga, exportSaga]),
);

export default function App({services}: {services: Services}) {
  const {store, clock} = launch(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          <ServicesProvider value={services}>
            <ClockProvider value={clock}>
              <Scenes />
            </ClockProvider>
          </ServicesProvider>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
