import type { AppLifecycle, AppLifecycleState } from '@windlayer/platform';
import { AppState, type AppStateStatus } from 'react-native';

/** `AppState` is `unknown` for a moment during launch. */
function toLifecycleState(status: AppStateStatus): AppLifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createIosAppLifecycle(): AppLifecycle {
  return {
    getState: () => toLifecycleState(AppState.currentState),
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(toLifecycleState(status)),
      );
      return () => subscription.remove();
    },
  };
}
