import {AppState, type AppStateStatus} from 'react-native';

import type {Lifecycle} from 'services/lifecycle';

const isForeground = (state: AppStateStatus) => state === 'active';

export const deviceLifecycle: Lifecycle = {
  isInForeground: () => isForeground(AppState.currentState),
  onChange(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(isForeground(state)),
    );
    return () => subscription.remove();
  },
};
