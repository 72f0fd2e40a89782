import type { AppLifecycle, AppLifecycleState } from '@windlayer/platform';
import { AppState, type AppStateStatus } from 'react-native';

/** `AppState` is `unknown` for a moment during launch. */
function convertToLifecycleState(status: AppStateStatus): AppLifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createIosAppLifecycle(): AppLifecycle {
  return {
    getState: () => convertToLifecycleState(AppState.currentState),
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(convertToLifecycleState(status)),
      );
      return () => subscription.remove();
    },
  };
}
