import type { AppLifecycle, AppLifecycleState } from '@windlayer/platform';
import { AppState, DeviceEventEmitter } from 'react-native';

/**
 * `AppState` reports `background` as soon as the activity pauses, also under a
 * permission prompt or the share sheet. That is `inactive` here. `background`
 * starts with the `activityDidStop` event of MainActivity.kt.
 */
export function createAndroidAppLifecycle(): AppLifecycle {
  const listeners = new Set<(state: AppLifecycleState) => void>();
  let state: AppLifecycleState =
    AppState.currentState === 'active' ? 'active' : 'background';

  function setState(nextState: AppLifecycleState): void {
    if (nextState !== state) {
      state = nextState;
      listeners.forEach((listener) => listener(nextState));
    }
  }

  AppState.addEventListener('change', (status) => {
    if (status === 'active') {
      setState('active');
    } else if (state === 'active') {
      setState('inactive');
    }
  });
  DeviceEventEmitter.addListener('activityDidStop', () => {
    // A finished activity can stop after its successor has resumed.
    if (state !== 'active') {
      setState('background');
    }
  });

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
