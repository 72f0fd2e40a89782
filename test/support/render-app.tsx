import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App, getRuntime } from '@windlayer/app-shell';
import { createRelaunchedServices } from '@windlayer/stand-ins';
import { GesturePager } from '@windlayer/stand-ins/pager';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { createLegPlayer } from './phone';

/** Runs `action`, then lets promises, animations and renders finish. */
export async function runAndSettle(action = () => undefined) {
  await act(async () => {
    await action();
  });
  await act(() => jest.advanceTimersByTimeAsync(600));
}

/** Renders the whole app on `phone`. `overrides` replaces platform services. */
export async function renderApp(phone, overrides = {}) {
  const services = {
    ...phone,
    appVersion: '1.2.3',
    hideSplashScreen: () => undefined,
    PagerView: GesturePager,
    setSystemAppearance: () => undefined,
    TrackMapView: null,
    ...overrides,
  };
  render(<App services={services} />);
  // The safe area provider renders nothing until the native side reports its insets.
  fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: {
      insets: { top: 47, right: 0, bottom: 34, left: 0 },
      frame: { x: 0, y: 0, width: 390, height: 844 },
    },
  });
  await runAndSettle();
  const playLegs = createLegPlayer(phone);
  return {
    phone,
    services,
    runtime: await getRuntime(services).catch(() => null),
    playLegs: (...legs) => runAndSettle(() => playLegs(...legs)),
    advanceClock: (durationMs) =>
      runAndSettle(() => phone.clock.advanceBy(durationMs)),
    setAppState: (state) =>
      runAndSettle(() => phone.appLifecycle.setState(state)),
  };
}

/** Kills the app's process and launches it again on the same storage. */
export async function relaunchApp(phone, overrides = {}) {
  screen.unmount();
  return renderApp(await createRelaunchedServices(phone), overrides);
}

/** Presses the control whose accessible name is `name`. */
export function pressControl(name, role = 'button') {
  return runAndSettle(() => fireEvent.press(screen.getByRole(role, { name })));
}

/** Drags the pan gesture with the test ID `testId` and releases it. */
export function dragGesture(testId, { x = 0, y = 0, velocityY = 0 }) {
  const start = { translationX: 0, translationY: 0, velocityY: 0 };
  const end = { translationX: x, translationY: y, velocityY };
  return runAndSettle(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: State.END, ...end },
    ]),
  );
}

/** Swiping right reveals the page on the left. */
export function swipePager(direction) {
  return dragGesture('pager', { x: direction === 'right' ? 200 : -200 });
}
