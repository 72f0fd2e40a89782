import { AppState } from 'react-native';
import { createIosAppLifecycle } from './app-lifecycle';

it.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'inactive'],
])('reads AppState %s as %s', (status, expectedState) => {
  AppState.currentState = status;
  expect(createIosAppLifecycle().getState()).toBe(expectedState);
});

it('passes AppState changes to the listener', () => {
  const listener = jest.fn();
  createIosAppLifecycle().subscribe(listener);
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  handleAppStateChange('background');
  expect(listener).toHaveBeenCalledWith('background');
});
