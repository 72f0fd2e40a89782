import { AppState, DeviceEventEmitter } from 'react-native';
import { createAndroidAppLifecycle } from './app-lifecycle';

function launchApp(initialStatus = 'active') {
  AppState.currentState = initialStatus;
  const lifecycle = createAndroidAppLifecycle();
  const states = [];
  const unsubscribe = lifecycle.subscribe((state) => states.push(state));
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  const activity = {
    onResume: () => handleAppStateChange('active'),
    onPause: () => handleAppStateChange('background'),
    onStop: () => DeviceEventEmitter.emit('activityDidStop', null),
  };
  return { activity, lifecycle, states, unsubscribe };
}

it('stays in the foreground under a permission prompt or the share sheet', () => {
  const { activity, states } = launchApp();
  activity.onPause();
  activity.onResume();
  expect(states).toEqual(['inactive', 'active']);
});

it('enters the background when the activity stops', () => {
  const { activity, lifecycle, states } = launchApp();
  activity.onPause();
  activity.onStop();
  expect(states).toEqual(['inactive', 'background']);
  expect(lifecycle.getState()).toBe('background');
});

it('stays active when a finished activity stops after its successor resumed', () => {
  const { activity, lifecycle } = launchApp();
  activity.onPause();
  activity.onResume();
  activity.onStop();
  expect(lifecycle.getState()).toBe('active');
});

it('is in the background until the activity first resumes', () => {
  const { activity, lifecycle } = launchApp('background');
  activity.onPause();
  expect(lifecycle.getState()).toBe('background');
  activity.onResume();
  expect(lifecycle.getState()).toBe('active');
});

it('does not call a listener that has unsubscribed', () => {
  const { activity, states, unsubscribe } = launchApp();
  unsubscribe();
  activity.onPause();
  expect(states).toEqual([]);
});
